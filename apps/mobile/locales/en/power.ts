export const power = {
  tab: "Power",
  slider: { decrease: "Decrease: {{label}}", increase: "Increase: {{label}}" },
};

export const power = {
  tab: "Potencia",
  slider: { decrease: "Bajar: {{label}}", increase: "Subir: {{label}}" },
};

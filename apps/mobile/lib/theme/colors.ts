const fixed = {
  brand: "#0B4F5C",
  "brand-light": "#127080",
  "brand-dark": "#093843",
  "brand-foreground": "#FFFFFF",
  "brand-muted": "#C3DEE2",
  accent: "#F6B93B",
  "accent-foreground": "#0E2429",
  "period-p1": "#C8442F",
  "period-p2": "#E0A020",
  "period-p3": "#2E9A6B",
  scrim: "#000000",
};

export const lightColors = {
  ...fixed,
  background: "#EAF3F3",
  card: "#FFFFFF",
  foreground: "#0E2429",
  "muted-foreground": "#4F676C",
  primary: "#0B4F5C",
  "primary-foreground": "#FFFFFF",
  secondary: "#D5E8E9",
  input: "#7A9599",
  "chart-muted": "#A9C8CC",
  success: "#0F7446",
  destructive: "#9C2A18",
  "destructive-surface": "#FCE4DF",
  warning: "#6E4A00",
  "warning-surface": "#FDEECB",
};

export const darkColors: typeof lightColors = {
  ...fixed,
  background: "#08171A",
  card: "#12272C",
  foreground: "#EAF3F3",
  "muted-foreground": "#9DB5B9",
  primary: "#7CCBD8",
  "primary-foreground": "#08171A",
  secondary: "#1C3A41",
  input: "#5E7E84",
  "chart-muted": "#3F626A",
  success: "#5FD39A",
  destructive: "#FF9C8A",
  "destructive-surface": "#3F1D17",
  warning: "#F8D488",
  "warning-surface": "#382C10",
};

export type ColorToken = keyof typeof lightColors;

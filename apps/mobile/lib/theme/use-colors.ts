import { useColorScheme } from "react-native";

import { type ColorToken, darkColors, lightColors } from "./colors";

/** Token values for props that take no class name, such as SVG fills. */
export function useColors(): Record<ColorToken, string> {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

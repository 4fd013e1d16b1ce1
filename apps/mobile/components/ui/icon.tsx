import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; color?: ColorToken; size?: number };

export function Icon({ name, color = "primary", size = 22 }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}

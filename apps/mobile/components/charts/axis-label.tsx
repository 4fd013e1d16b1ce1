import { Text as SvgText } from "react-native-svg";

import { useColors } from "@/lib/theme/use-colors";

type AxisLabelProps = {
  x: number;
  y: number;
  anchor: "start" | "middle" | "end";
  text: string;
};

export function AxisLabel({ x, y, anchor, text }: AxisLabelProps) {
  const colors = useColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={11}
      fontFamily="Inter_400Regular"
      fill={colors["muted-foreground"]}
    >
      {text}
    </SvgText>
  );
}

import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/lib/theme/use-colors";

const CORNERS_PATH =
  "M16 30V20q0-4 4-4h10M70 16h10q4 0 4 4v10M84 70v10q0 4-4 4H70M30 84H20q-4 0-4-4V70";

export function ScanFrame() {
  const { accent } = useColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={accent}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

import { useEffect } from "react";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

const RADIUS = 53;
const STROKE_WIDTH = 12;
const CENTER = RADIUS + STROKE_WIDTH / 2;
// Three quarters of a circle, open at the bottom.
const END_OFFSET = RADIUS * Math.SQRT1_2;
const ARC_PATH = `M ${CENTER - END_OFFSET} ${CENTER + END_OFFSET} a ${RADIUS} ${RADIUS} 0 1 1 ${2 * END_OFFSET} 0`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const ANIMATION_DURATION_MS = 700;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type GaugeArcProps = {
  /** From 0 to 1. */ fraction: number;
  color: ColorToken;
};

export function GaugeArc({ fraction, color }: GaugeArcProps) {
  const colors = useColors();
  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(
      withTiming(fraction, { duration: ANIMATION_DURATION_MS }),
    );
  }, [drawnFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - drawnFraction.get()),
    // A dash of length zero would still draw its round cap.
    strokeOpacity: drawnFraction.get() > 0 ? 1 : 0,
  }));
  return (
    <Svg width={2 * CENTER} height={CENTER + END_OFFSET + STROKE_WIDTH / 2}>
      <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
        <Path d={ARC_PATH} stroke={colors.secondary} />
        <AnimatedPath
          d={ARC_PATH}
          stroke={colors[color]}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}

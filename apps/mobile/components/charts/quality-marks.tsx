import { useId } from "react";
import { Defs, Path, Pattern } from "react-native-svg";

import { useColors } from "@/lib/theme/use-colors";

import { type Box, traceBoxes, traceCenterDots } from "./shapes";

type QualityMarksProps = { estimated: Box[]; missing: Box[] };

/** Hatches estimated values and dots missing ones, so that neither relies on colour. */
export function QualityMarks({ estimated, missing }: QualityMarksProps) {
  const colors = useColors();
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={5}
          height={5}
          patternUnits="userSpaceOnUse"
        >
          <Path d="M0 5L5 0" stroke={colors.foreground} strokeOpacity={0.55} />
        </Pattern>
      </Defs>
      {estimated.length > 0 && (
        <Path d={traceBoxes(estimated)} fill={`url(#${patternId})`} />
      )}
      {missing.length > 0 && (
        <Path
          d={traceCenterDots(missing)}
          stroke={colors.input}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

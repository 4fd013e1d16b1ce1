import { area, curveMonotoneX, line } from "d3-shape";
import { Path } from "react-native-svg";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

/** A null `y` leaves a gap in the line. */
export type LinePoint = { x: number; y: number | null };

type LinePathProps = {
  /** In canvas coordinates, by ascending `x`. */
  points: LinePoint[];
  color: ColorToken;
  /** Fills the area between the line and this canvas `y`. */
  baselineY?: number;
};

const isDefined = (point: LinePoint): boolean => point.y !== null;
const getX = (point: LinePoint): number => point.x;
const getY = (point: LinePoint): number => point.y ?? 0;

export function LinePath({ points, color, baselineY }: LinePathProps) {
  const colors = useColors();
  const buildLine = line(getX, getY).defined(isDefined).curve(curveMonotoneX);
  const buildArea = area(getX, baselineY ?? 0, getY)
    .defined(isDefined)
    .curve(curveMonotoneX);
  return (
    <>
      {baselineY !== undefined && (
        <Path d={buildArea(points) ?? ""} fill={colors[color]} opacity={0.6} />
      )}
      <Path
        d={buildLine(points) ?? ""}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

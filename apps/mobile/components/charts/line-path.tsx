import { area, curveMonotoneX, line } from "d3-shape";
import { Path } from "react-native-svg";

import type { ColorToken } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/use-colors";

import { traceCenterDots } from "./shapes";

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
  const isolatedPoints = points.filter(
    (point, index) =>
      isDefined(point) &&
      ![points[index - 1], points[index + 1]].some(
        neighbor => neighbor && isDefined(neighbor),
      ),
  );
  const dots = isolatedPoints.map(point => ({
    x: point.x,
    y: getY(point),
    width: 0,
    height: 0,
  }));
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
      {dots.length > 0 && (
        <Path
          d={traceCenterDots(dots)}
          stroke={colors[color]}
          strokeWidth={6}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

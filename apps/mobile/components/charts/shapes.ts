/** Many shapes of one style share one Path, because each SVG element is a native view. */

export const BAR_FILL_RATIO = 0.76;
export const MAX_BAR_WIDTH = 32;

export type Box = { x: number; y: number; width: number; height: number };

export function traceBoxes(boxes: Box[]): string {
  return boxes
    .map(
      ({ x, y, width, height }) =>
        `M${x.toFixed(1)} ${y.toFixed(1)}h${width.toFixed(1)}v${height.toFixed(1)}H${x.toFixed(1)}z`,
    )
    .join("");
}

/** Traces a short line at the centre of each box, which a round cap turns into a dot. */
export function traceCenterDots(boxes: Box[]): string {
  return boxes
    .map(
      ({ x, y, width, height }) =>
        `M${(x + width / 2).toFixed(1)} ${(y + height / 2).toFixed(1)}h0.1`,
    )
    .join("");
}

/** Returns the index of the column under `x`, for equal columns from `left` to `right`. */
export function findColumnIndex(
  x: number,
  left: number,
  right: number,
  columnCount: number,
): number {
  const index = Math.floor(((x - left) / (right - left)) * columnCount);
  return Math.min(Math.max(index, 0), columnCount - 1);
}

import type { Schemas } from "@/lib/api/types";

export const LEVEL_COUNT = 16;
// One exceptional hour would otherwise leave every other cell pale.
const SCALE_QUANTILE = 0.98;
const MIN_SCALE_KWH = 0.1;

export type HeatCell = {
  columnIndex: number;
  clockHour: number;
  kwh: number | null;
  isEstimated: boolean;
};

export function listHeatCells(
  buckets: Schemas["ConsumptionBucket"][],
): HeatCell[] {
  return buckets.flatMap((bucket, columnIndex) =>
    bucket.hourly_kwh.map((kwh, clockHour) => ({
      columnIndex,
      clockHour,
      kwh,
      isEstimated: bucket.estimated_clock_hours.includes(clockHour),
    })),
  );
}

/** Returns the kWh of the darkest colour, rounded up to a tenth. */
export function findScaleMaximum(cells: HeatCell[]): number {
  const values = cells.flatMap(cell => cell.kwh ?? []).sort((a, b) => a - b);
  const quantileKwh = values[Math.floor(values.length * SCALE_QUANTILE)] ?? 0;
  return Math.max(Math.ceil(quantileKwh * 10) / 10, MIN_SCALE_KWH);
}

/** Groups the cells that have a reading by colour level, from the palest. */
export function groupByLevel(
  cells: HeatCell[],
  maximumKwh: number,
): HeatCell[][] {
  const levels = Array.from({ length: LEVEL_COUNT }, (): HeatCell[] => []);
  for (const cell of cells) {
    if (cell.kwh === null) continue;
    levels[
      Math.round(Math.min(cell.kwh / maximumKwh, 1) * (LEVEL_COUNT - 1))
    ]?.push(cell);
  }
  return levels;
}

/** Returns null without a metered hour: an estimate has the standard profile's shape, not the home's. */
export function findPeakClockHour(cells: HeatCell[]): number | null {
  const meteredCells = cells.filter(
    cell => cell.kwh !== null && !cell.isEstimated,
  );
  if (meteredCells.length === 0) return null;
  const sums = new Array<number>(24).fill(0);
  for (const { clockHour, kwh } of meteredCells) {
    sums[clockHour] = (sums[clockHour] ?? 0) + (kwh ?? 0);
  }
  return sums.indexOf(Math.max(...sums));
}

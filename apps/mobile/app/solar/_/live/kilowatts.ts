export function convertToKw(powerW: number | null | undefined): number | null {
  return powerW === null || powerW === undefined ? null : powerW / 1000;
}

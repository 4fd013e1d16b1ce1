/**
 * Returns the saving in whole euros as the difference between the two costs in whole euros,
 * so that the three figures on screen agree. An unknown saving gives 0.
 */
export function roundSaving(
  savingEur: number | null,
  currentEur: number | null,
): number {
  if (savingEur === null || currentEur === null) return 0;
  return roundEuros(currentEur) - roundEuros(currentEur - savingEur);
}

function roundEuros(amountEur: number): number {
  // Rounding to cents first removes the floating-point error of a difference.
  return Math.round(Math.round(amountEur * 100) / 100);
}

/** Tells whether an amount is still a saving once it is shown in whole euros. */
export function isSaving(savingEur: number | null): boolean {
  return savingEur !== null && Math.round(savingEur) > 0;
}

/** Returns the phone's calendar date, `dayOffset` days from today, as YYYY-MM-DD. */
export function getLocalIsoDate(dayOffset: number): string {
  const now = new Date();
  return new Date(
    Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset),
  )
    .toISOString()
    .slice(0, 10);
}

export function addDays(isoDate: string, dayCount: number): string {
  const date = new Date(isoDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

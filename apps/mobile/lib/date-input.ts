const DATE_PATTERNS = [
  /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/,
  // A numeric keypad has no slash to type again after deleting one.
  /^(\d\d)\/?(\d\d)\/?(\d{4})$/,
];

/** Converts day/month/year to YYYY-MM-DD. Returns null if there is no such date. */
export function parseDateInput(text: string): string | null {
  const [, day = "", month = "", year = ""] =
    DATE_PATTERNS.map(pattern => pattern.exec(text.trim())).find(Boolean) ?? [];
  const isoDate = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return date.toISOString().startsWith(isoDate) ? isoDate : null;
}

export function formatDateInput(isoDate: string | null | undefined): string {
  return isoDate?.split("-").reverse().join("/") ?? "";
}

/** Adds the slash before the first digit of the month and of the year. */
export function insertDateSlashes(text: string): string {
  return text.replace(/^((?:\d\d?\/)?\d\d)(\d)$/, "$1/$2");
}

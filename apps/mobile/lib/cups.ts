const CUPS_PATTERN = /^ES(\d{16})([A-Z]{2})(\d[FPRCXYZ])?$/;
const CHECK_LETTERS = "TRWAGMYFPDXBNJZSQVHLCKE";
const BASE_LENGTH = 20;

export function normalizeCups(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

/** Tells whether `text` is long enough to be judged while the user is still typing. */
export function isCupsComplete(text: string): boolean {
  const { length } = normalizeCups(text);
  return length >= BASE_LENGTH && length !== BASE_LENGTH + 1;
}

export function hasCupsFormat(text: string): boolean {
  return CUPS_PATTERN.test(normalizeCups(text));
}

export function hasCupsCheckLetters(text: string): boolean {
  const [, digits = "0", letters] =
    CUPS_PATTERN.exec(normalizeCups(text)) ?? [];
  // 16 digits can exceed Number.MAX_SAFE_INTEGER.
  const remainder = Number(BigInt(digits) % 529n);
  return (
    letters ===
    `${CHECK_LETTERS[Math.floor(remainder / 23)]}${CHECK_LETTERS[remainder % 23]}`
  );
}

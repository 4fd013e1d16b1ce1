import { hasCupsCheckLetters } from "@/lib/cups";
import { parseDecimal } from "@/lib/decimal";

test.each([
  ["ES1234123456789012JY", true],
  ["es 0291 0000 0000 0001 dn 0f", true],
  ["ES0291000000000001DX0F", false],
  ["ES0021", false],
])("CUPS %s has valid check letters: %s", (cups, expected) => {
  expect(hasCupsCheckLetters(cups)).toBe(expected);
});

test.each([
  ["4,6", 4.6],
  [" 4.6 ", 4.6],
  [",15", 0.15],
  ["", NaN],
  ["1.234,5", NaN],
  ["1e3", NaN],
])("decimal text %j parses to %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

const GLYPHS_BY_FRACTION = new Map([
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
]);
const EPSILON = 1e-9;

export const HALVES = [1 / 2];
export const QUARTERS = [1 / 4, 1 / 2, 3 / 4];
export const TEASPOON_FRACTIONS = [1 / 8, ...QUARTERS];
export const CUP_FRACTIONS = [1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4];
export const ALL_FRACTIONS = [...GLYPHS_BY_FRACTION.keys()];

/** Rounds to the nearest integer, or integer plus one of `fractions`. Never returns 0. */
export function roundToFraction(value: number, fractions: number[]): number {
  const integerPart = Math.floor(value);
  return [0, ...fractions, 1]
    .map((fraction) => integerPart + fraction)
    .filter((candidate) => candidate > 0)
    .reduce((nearest, candidate) =>
      Math.abs(candidate - value) <= Math.abs(nearest - value) + EPSILON ? candidate : nearest,
    );
}

/** Formats a result of `roundToFraction`: 5.25 becomes "5¼". */
export function formatMixedNumber(value: number): string {
  const integerPart = Math.floor(value);
  for (const [fraction, glyph] of GLYPHS_BY_FRACTION) {
    if (Math.abs(value - integerPart - fraction) < EPSILON) {
      return integerPart === 0 ? glyph : `${integerPart}${glyph}`;
    }
  }
  return String(integerPart);
}

/** Regular expression source that matches "2", "1.5", "1/2", "1 1/2", "½" and "1½". */
export const MIXED_NUMBER_PATTERN = String.raw`(?:(?:\d+ )?\d+/[1-9]\d*|(?:\d+ ?)?[⅛¼⅓⅜½⅝⅔¾⅞]|\d+(?:\.\d+)?)`;

/** Parses text that matches `MIXED_NUMBER_PATTERN`. */
export function parseMixedNumber(text: string): number {
  // NFKC expands "½" to "1⁄2", so the glyph is first separated from its integer part.
  const terms = text
    .replace(/(\d)([^\d\s./])/u, '$1 $2')
    .normalize('NFKC')
    .split(' ');
  return terms.reduce((sum, term) => {
    const [numerator, denominator = 1] = term.split(/[/⁄]/u);
    return sum + Number(numerator) / Number(denominator);
  }, 0);
}

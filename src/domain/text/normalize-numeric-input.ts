/** A comma before three digits may be a thousands separator, so it is left to the caller. */
const DECIMAL_COMMA_REGEX = /,(?=\d{1,2}(?!\d))/g;
const LEADING_DECIMAL_POINT_REGEX = /(?:^|\s)\.(?=\d)/g;
const DEGREE_SIGN_VARIANTS_REGEX = /[º˚]/g;

/** Rewrites typed numbers in one notation, so that "1½ H" becomes "1 1/2 h". */
export function normalizeNumericInput(text: string): string {
  return text
    .replace(DEGREE_SIGN_VARIANTS_REGEX, '°')
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('⁄', '/')
    .replace(/[–—−]/g, '-')
    .replace(DECIMAL_COMMA_REGEX, '.')
    .replace(LEADING_DECIMAL_POINT_REGEX, ' 0.')
    .replace(/\s+/g, ' ')
    .trim();
}

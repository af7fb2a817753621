/** `message` is shown to the user beside the field. */
export type ParseResult<Value> =
  { status: 'empty' } | { status: 'invalid'; message: string } | { status: 'valid'; value: Value };

/** A comma before three digits is a thousands separator. */
const DECIMAL_COMMA_REGEX = /(\d),(\d{1,2})(?!\d)/g;
const LEADING_DECIMAL_POINT_REGEX = /(?:^|\s)\.(?=\d)/g;
const DEGREE_SIGN_VARIANTS_REGEX = /[º˚]/g;

/** Rewrites typed figures in one notation, so that "1½ H" becomes "1 1/2 h". */
export function normalizeTypedFigures(text: string): string {
  return text
    .replace(DEGREE_SIGN_VARIANTS_REGEX, '°')
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('⁄', '/')
    .replace(/[–—−]/g, '-')
    .replace(DECIMAL_COMMA_REGEX, '$1.$2')
    .replace(LEADING_DECIMAL_POINT_REGEX, ' 0.')
    .replace(/\s+/g, ' ')
    .trim();
}

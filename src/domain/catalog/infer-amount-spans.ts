import { MIXED_NUMBER_PATTERN, parseMixedNumber } from '../amounts/fractions';
import { normalizeUnit, UNIT_SPELLINGS } from '../amounts/normalize-unit';
import type { AmountSpan, RecipeIngredient } from './recipe';

const AMOUNT_REGEX = new RegExp(
  `(${MIXED_NUMBER_PATTERN})(?: ?(${UNIT_SPELLINGS.join('|')})\\b)?`,
  'gi',
);

/** Matches the name of a counted ingredient, such as " eggs", at the start of `text`. */
function matchCountedIngredient(text: string, lines: readonly RecipeIngredient[]) {
  for (const { ingredientId, name, unit } of lines) {
    const prefix = ` ${name.toLowerCase()}`;
    if (unit !== '' || !text.toLowerCase().startsWith(prefix)) continue;
    const suffix = /^(?:es|s)?(?!\p{L})/u.exec(text.slice(prefix.length));
    if (suffix) return { ingredientId, length: prefix.length + suffix[0].length };
  }
  return null;
}

/** Finds "1 tbsp" and "2 eggs" in the step text of a record that has no `amounts` field. */
export function inferAmountSpans(text: string, lines: readonly RecipeIngredient[]): AmountSpan[] {
  return [...text.matchAll(AMOUNT_REGEX)].flatMap((match): AmountSpan[] => {
    const [matchedText, numberText = '', unitText] = match;
    const qty = parseMixedNumber(numberText);
    const start = match.index;
    const end = start + matchedText.length;
    if (qty === 0) return [];
    if (unitText) return [{ start, end, ingredientId: null, qty, unit: normalizeUnit(unitText) }];

    const counted = matchCountedIngredient(text.slice(end), lines);
    if (!counted) return [];
    return [
      { start, end: end + counted.length, ingredientId: counted.ingredientId, qty, unit: '' },
    ];
  });
}

import { MIXED_NUMBER_PATTERN, parseMixedNumber } from '../amounts/fractions';
import { normalizeUnit, UNIT_SPELLINGS } from '../amounts/normalize-unit';
import type { AmountSpan, RecipeIngredient } from './recipe';

const AMOUNT_REGEX = new RegExp(
  `(${MIXED_NUMBER_PATTERN})(?: ?(${UNIT_SPELLINGS.join('|')})\\b)?`,
  'gi',
);

const RANGE_END_REGEX = new RegExp(
  `^(?: to | or |[-–])${MIXED_NUMBER_PATTERN} ?(${UNIT_SPELLINGS.join('|')})\\b`,
  'i',
);
const PER_ITEM_REGEX = /^[^.,;]*\b(?:each|per)\b/i;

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
    const [matchedText, numberText = '', ownUnitText] = match;
    const qty = parseMixedNumber(numberText);
    const start = match.index;
    const end = start + matchedText.length;
    const followingText = text.slice(end);
    if (qty === 0 || PER_ITEM_REGEX.test(followingText)) return [];

    const unitText = ownUnitText ?? RANGE_END_REGEX.exec(followingText)?.[1];
    if (unitText) return [{ start, end, ingredientId: null, qty, unit: normalizeUnit(unitText) }];

    const counted = matchCountedIngredient(followingText, lines);
    if (!counted) return [];
    return [
      { start, end: end + counted.length, ingredientId: counted.ingredientId, qty, unit: '' },
    ];
  });
}

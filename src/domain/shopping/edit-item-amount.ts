import { MIXED_NUMBER_PATTERN, parseMixedNumber } from '../amounts/fractions';
import { normalizeUnit } from '../amounts/normalize-unit';
import type { Amount } from '../amounts/units';
import type { Ingredient } from '../catalog/ingredient';
import { normalizeNumericInput } from '../text/normalize-numeric-input';
import type { ParseResult } from '../text/parse-result';
import type { ShoppingItem } from './shopping-item';
import { convertQty, sumAmounts } from './sum-amounts';

const MAX_TEXT_LENGTH = 24;
const MAX_QTY = 99_999;
const THOUSANDS_SEPARATOR_REGEX = /([1-9]\d*),(?=\d{3})/g;
const TERM_PATTERN = new RegExp(`(${MIXED_NUMBER_PATTERN}) ?(?:([a-z]+)[.]?)?`, 'gi');

/** Parses text such as "3", "a pinch", "1½ cups" or "1 lb 4 oz". */
function parseAmount(text: string): Amount | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeNumericInput(text)
    .replace(/^an? /, '1 ')
    .replace(THOUSANDS_SEPARATOR_REGEX, '$1');
  if (normalizedText.replace(TERM_PATTERN, '').trim() !== '') return null;

  const terms = [...normalizedText.matchAll(TERM_PATTERN)].map(([, number = '', unit = '']) => ({
    qty: parseMixedNumber(number),
    unit: normalizeUnit(unit),
  }));
  const [amount, inconvertibleAmount] = sumAmounts(terms);
  return amount && !inconvertibleAmount ? amount : null;
}

/** Empty `text` clears the amount. The item keeps its unit if it can, so later additions sum. */
export function editItemAmount(
  item: ShoppingItem,
  text: string,
  ingredient?: Ingredient,
): ParseResult<ShoppingItem> {
  if (text.trim() === '') return { status: 'valid', value: { ...item, qty: null } };

  const amount = parseAmount(text.trim());
  if (!amount) return { status: 'invalid', message: 'Type an amount such as 3, 1½ cups or 500 g.' };
  if (amount.qty <= 0 || amount.qty > MAX_QTY) {
    return { status: 'invalid', message: `An amount must be above 0 and at most ${MAX_QTY}.` };
  }
  const qty = convertQty(amount, item.unit ?? '', ingredient);
  return { status: 'valid', value: qty === null ? { ...item, ...amount } : { ...item, qty } };
}

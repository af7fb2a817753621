import { parseDecimal } from '../text/parse-decimal';
import type { ParseResult } from '../text/parse-result';
import { MAX_BASKET_SIZE, MIN_BASKET_SIZE } from './fryer-profile';

export function parseBasketSize(text: string): ParseResult<number> {
  const value = parseDecimal(text);
  if (value === null || value < MIN_BASKET_SIZE || value > MAX_BASKET_SIZE) {
    return {
      status: 'invalid',
      message: `Enter a number from ${MIN_BASKET_SIZE} to ${MAX_BASKET_SIZE}.`,
    };
  }
  return { status: 'valid', value };
}

import { parseDecimal } from './parse-decimal';

test.each([
  ['4', 4],
  [' 5,5 ', 5.5],
  ['5.8', 5.8],
  ['', null],
  ['big', null],
  ['-2', null],
  ['1e3', null],
])('parseDecimal(%p) is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

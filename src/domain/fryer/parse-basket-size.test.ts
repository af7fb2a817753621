import { parseBasketSize } from './parse-basket-size';

test.each([
  ['1', 1],
  [' 5.5 ', 5.5],
  ['4,75', 4.75],
  ['30', 30],
])('parses %j as %d', (text, value) => {
  expect(parseBasketSize(text)).toEqual({ status: 'valid', value });
});

test.each(['', 'large', '0.9', '31'])('refuses %j and names the range', (text) => {
  expect(parseBasketSize(text)).toEqual({
    status: 'invalid',
    message: 'Enter a number from 1 to 30.',
  });
});

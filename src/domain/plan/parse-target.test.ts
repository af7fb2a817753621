import { parseTarget } from './parse-target';

test.each([
  '1200',
  '1,200',
  '1.200',
  ' 1 200 ',
  '1200 KCAL',
  '1,200 calories',
  '1199,6',
  '１２００',
])('"%s" is 1200 kcal', (text) => {
  expect(parseTarget('kcal', text)).toEqual({ status: 'valid', value: 1200 });
});

test.each(['80', '80g', '80,0'])('"%s" is 80 g of protein', (text) => {
  expect(parseTarget('proteinG', text)).toEqual({ status: 'valid', value: 80 });
});

test('blank text means no target', () => {
  expect(parseTarget('kcal', '  ')).toEqual({ status: 'valid', value: null });
});

test.each(['0', '299', '5001', '-900', '1,2', '1e3', 'kcal', 'lots'])(
  '"%s" is refused with the valid range',
  (text) => {
    expect(parseTarget('kcal', text)).toEqual({
      status: 'invalid',
      message: 'Enter a number from 300 to 5000 kcal, or leave it empty.',
    });
  },
);

import { parseUsda } from './parse-usda';

const BUTTER_ROW =
  '~01001~^~BUTTER,WITH SALT~^15.87^717^0.85^81.11^2.11^0.06^0.0^0.06^24^0.02^2^24^24^643' +
  '^'.repeat(29) +
  '51.368^21.021^3.043^215^5.0^~1 pat,  (1" sq, 1/3" high)~^14.2^~1 tbsp~^0\r\n';

test('reads each nutrient from its field', () => {
  expect(parseUsda(BUTTER_ROW)).toEqual({
    'usda:01001': {
      name: 'BUTTER,WITH SALT',
      kcal: 717,
      proteinG: 0.85,
      carbsG: 0.06,
      fatG: 81.11,
      saturatedFatG: 51.368,
      fiberG: 0,
      sugarG: 0.06,
      sodiumMg: 643,
    },
  });
});

test('reads an empty field as unknown', () => {
  const table = parseUsda(BUTTER_ROW.replace('^643^', '^^'));
  expect(table['usda:01001']).toMatchObject({ sodiumMg: null });
});

test('reads a quoted field that ends with an inch mark', () => {
  const table = parseUsda(BUTTER_ROW.replace('WITH SALT', '1/8"'));
  expect(table['usda:01001']).toMatchObject({ name: 'BUTTER,1/8"' });
});

test('names a missing field', () => {
  expect(() => parseUsda('~01001~^~BUTTER~')).toThrow('no field 4 (kcal)');
});

import { parseRamp } from '../engine/color';
import { PALETTES } from '../foods/general/palettes';
import { parseDescription } from './schema';

const parseWings = (overrides) =>
  parseDescription({ vessel: 'plate', foods: [{ shape: 'wing' }], ...overrides }, 'wings.cook');

test.each([
  [
    'an unknown shape',
    { foods: [{ shape: 'wign' }] },
    /^wings\.cook: picture\.foods\.0\.shape: invalid value "wign"; valid values: .*\bwing\b/,
  ],
  [
    'an inherited property name',
    { vessel: 'constructor' },
    /picture\.vessel: invalid value "constructor"/,
  ],
  [
    'an unknown field',
    { sauce: 'ranch' },
    /picture\.sauce: unknown field; valid fields: .*\bdip\b/,
  ],
  [
    'a missing field',
    { foods: [{ count: 2 }] },
    /picture\.foods\.0\.shape: required field is missing/,
  ],
  [
    'a count out of range',
    { foods: [{ shape: 'wing', count: 0 }] },
    /count: expected a number from 1 to 400/,
  ],
  ['a malformed hex ramp', { dip: 'fff 000' }, /picture\.dip: invalid value .* or hex colors/],
  ['an empty vessel', { foods: [] }, /picture: expected foods, filling or both/],
  [
    'a dip in small ramekins',
    { vessel: 'ramekins', dip: 'ranch' },
    /has no room for side, dip or citrus/,
  ],
])('%s gives one error that names the cause', (_label, overrides, expectedMessage) => {
  expect(parseWings(overrides).errors).toEqual([expect.stringMatching(expectedMessage)]);
});

test('a hex ramp is accepted in place of a palette name', () => {
  expect(parseWings({ dip: 'ffffff 000000' }).description.dip).toEqual(parseRamp('ffffff 000000'));
});

test("a topping's color overrides its default", () => {
  const { description } = parseWings({
    foods: [{ shape: 'doughnut', toppings: ['icing', { name: 'icing', color: 'pink' }] }],
  });
  expect(description.foods[0].toppings.map(({ color }) => color)).toEqual([
    PALETTES.white,
    PALETTES.pink,
  ]);
});

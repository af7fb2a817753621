import { parseOvenTemperature } from './oven-temperature';

test.each([
  ['400', 'F', 400, false],
  ['200', 'C', 392, false],
  ['180', 'fan-C', 356, true],
  ['350 degrees', 'fan-F', 350, true],
  ['6', 'gas', 400, false],
  ['0,5', 'gas', 250, false],
])('reads "%s" on the selected scale %s', (text, scale, tempF, isFan) => {
  expect(parseOvenTemperature(text, scale).value).toEqual({ tempF, isFan });
});

test.each([
  ['180°C', 'F', 356, false],
  [' 180 ºc ', 'F', 356, false],
  ['180℃', 'gas', 356, false],
  ['350 degrees F.', 'C', 350, false],
  ['180 fan', 'F', 356, true],
  ['180°C (Fan)', 'F', 356, true],
  ['350 convection', 'C', 350, true],
  ['gas ½', 'F', 250, false],
  ['Gas Mark 1/4', 'fan-C', 225, false],
])('the unit in "%s" overrides the selected scale %s', (text, scale, tempF, isFan) => {
  expect(parseOvenTemperature(text, scale).value).toEqual({ tempF, isFan });
});

test('a typed degree unit keeps the fan selection', () => {
  expect(parseOvenTemperature('180°C', 'fan-C').value.isFan).toBe(true);
});

test('blank text is empty, not invalid', () => {
  expect(parseOvenTemperature(' ', 'F')).toEqual({ status: 'empty' });
});

test.each([
  ['220', 'F', 'Enter 225 to 475 °F, or choose another oven scale.'],
  ['476', 'F', 'Enter 225 to 475 °F, or choose another oven scale.'],
  ['350', 'C', 'Enter 110 to 245 °C, or choose another oven scale.'],
  ['240 fan', 'C', 'Enter 90 to 230 °C, or choose another oven scale.'],
  ['250 fan', 'C', 'Enter 90 to 230 °C, or choose another oven scale.'],
  ['10', 'gas', 'Enter gas mark ¼, ½ or a whole number from 1 to 9.'],
])('"%s" is out of range on scale %s', (text, scale, expectedMessage) => {
  expect(parseOvenTemperature(text, scale).message).toBe(expectedMessage);
});

test.each(['hot', '°C', '-180', '180-200', '200C/180C fan', '450 K'])(
  '"%s" is malformed',
  (text) => {
    expect(parseOvenTemperature(text, 'C').message).toBe(
      'Enter one temperature, such as 400 °F, 180 °C or gas 6.',
    );
  },
);

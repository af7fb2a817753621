import { convertToFryerCelsius } from '../amounts/temperature';
import { convertOvenRecipe } from './oven-conversion';
import { parseOvenTemperature } from './oven-temperature';
import { parseOvenTime } from './oven-time';

function convertRecipe({ temperature = '400 F', time = '25', rawProtein = null, shakeCount = 0 }) {
  return convertOvenRecipe({
    temperature: parseOvenTemperature(temperature, 'F').value,
    time: parseOvenTime(time).value,
    rawProtein,
    shakeCount,
  });
}

test.each([
  ['400 F', 375, 190],
  ['180 C', 330, 165],
  ['gas 6', 375, 190],
])('a conventional %s is reduced to %i °F, %i °C', (temperature, expectedF, expectedC) => {
  const { tempF } = convertRecipe({ temperature }).cook;

  expect([tempF, convertToFryerCelsius(tempF)]).toEqual([expectedF, expectedC]);
});

test.each([90, 140, 160, 175, 180, 200, 230])(
  'a fan temperature of %i °C is unchanged',
  (tempC) => {
    const { tempF } = convertRecipe({ temperature: `${tempC} C fan` }).cook;

    expect(convertToFryerCelsius(tempF)).toBe(tempC);
  },
);

test.each([
  ['25-30', 20, 24],
  ['1h 15', 60, 60],
  ['14', 12, 12],
])('"%s" is reduced by a fifth and rounded up', (time, minMinutes, maxMinutes) => {
  expect(convertRecipe({ time }).cook).toMatchObject({ minMinutes, maxMinutes });
});

test.each([
  [null, null, 0],
  ['poultry', 165, 0],
  ['whole-meat', 145, 3],
])('raw protein %s sets doneTempF %s and restMin %i', (rawProtein, doneTempF, restMin) => {
  expect(convertRecipe({ rawProtein }).cook).toMatchObject({ doneTempF, restMin });
});

test.each([
  ['gas ½', 'poultry', 'unsafe-temperature'],
  ['gas 1', 'poultry', 'converted'],
  ['gas ½', null, 'converted'],
])('%s with raw protein %s has status %s', (temperature, rawProtein, expectedStatus) => {
  expect(convertRecipe({ temperature, rawProtein }).status).toBe(expectedStatus);
});

test('shakeCount becomes the number of turns', () => {
  expect(convertRecipe({ shakeCount: 2 }).cook).toMatchObject({
    turnAction: 'shake',
    turnCount: 2,
  });
});

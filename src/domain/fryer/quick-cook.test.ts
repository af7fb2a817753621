import { buildChartFood } from '../../../test/support/build-chart-food';
import { readBuiltJson } from '../../../test/support/built-catalog';
import { DEFAULT_FRYER_PROFILE } from './fryer-profile';
import { planQuickCook } from './quick-cook';

function planCook(food, fryerOverrides = {}) {
  return planQuickCook(food, { ...DEFAULT_FRYER_PROFILE, ...fryerOverrides });
}

test('the default fryer uses the figures of the row', () => {
  expect(planCook(buildChartFood())).toMatchObject({
    tempF: 385,
    durationSec: 660,
    isAdjusted: false,
  });
});

test('a cold start adds two minutes', () => {
  expect(planCook(buildChartFood(), { usesPreheat: false }).durationSec).toBe(780);
});

test('a dial limit lowers the temperature and extends the duration', () => {
  const food = buildChartFood({ tempF: 400, minMinutes: 20, maxMinutes: 20 });

  expect(planCook(food, { maxTempF: 390 })).toMatchObject({ tempF: 390, durationSec: 21 * 60 });
});

test('turns are spaced over the adjusted duration', () => {
  const food = buildChartFood({ minMinutes: 20, maxMinutes: 20 });

  expect(planCook(food, { speed: 'slow' }).turns).toEqual([{ action: 'shake', atSec: 11 * 60 }]);
});

test('a fast fryer gives every raw chart food at least 90% of its longest time', () => {
  const rawFoods = readBuiltJson('bundled/chart.json').filter((food) => food.rawProtein);

  const timeRatios = rawFoods.map(
    (food) => planCook(food, { speed: 'fast' }).durationSec / (food.maxMinutes * 60),
  );

  expect(Math.min(...timeRatios)).toBe(0.9);
});

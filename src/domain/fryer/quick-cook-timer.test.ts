import { buildChartFood } from '../../../test/support/build-chart-food';
import { readBuiltJson } from '../../../test/support/built-catalog';
import { DEFAULT_SETTINGS } from '../settings';
import { planQuickCook } from './quick-cook';
import { createQuickCookTimerRequest } from './quick-cook-timer';

function createRequest(food, fryerOverrides = {}) {
  const plan = planQuickCook(food, { ...DEFAULT_SETTINGS.fryer, ...fryerOverrides });
  return createQuickCookTimerRequest(plan, DEFAULT_SETTINGS);
}

test('the label is the adjusted temperature', () => {
  expect(createRequest(buildChartFood({ tempF: 400 }), { maxTempF: 390 }).label).toBe(
    '390 °F · 200 °C',
  );
});

test('each turn becomes a cue', () => {
  expect(createRequest(buildChartFood()).cues).toMatchObject([{ action: 'Shake', atSec: 360 }]);
});

test('the end message gives the doneness temperature, the cue and the rest', () => {
  const food = buildChartFood({ doneTempF: 145, doneCue: 'Browned', restMin: 5 });

  expect(createRequest(food).endMessage).toBe(
    'Time is up. Check for 145 °F · 63 °C inside. Look for: Browned. Then rest 5 min.',
  );
});

test('the end message of a food without a doneness temperature gives only the cue', () => {
  expect(createRequest(buildChartFood({ doneTempF: null })).endMessage).toBe(
    'Time is up. Look for: Crisp.',
  );
});

test('every raw or reheated chart food ends with its doneness temperature', () => {
  const foods = readBuiltJson('bundled/chart.json').filter(
    (food) => food.rawProtein || food.state === 'reheated',
  );

  expect.hasAssertions();
  for (const food of foods) {
    expect(createRequest(food).endMessage).toContain(`Check for ${food.doneTempF} °F`);
  }
});

import { buildChartFood } from '../../../test/support/build-chart-food';
import {
  formatPreheatAdvice,
  formatQuickCookAdjustment,
  formatTimeRange,
} from './format-quick-cook';
import { DEFAULT_FRYER_PROFILE } from './fryer-profile';
import { planQuickCook } from './quick-cook';

const COLD_START_FRYER = { ...DEFAULT_FRYER_PROFILE, usesPreheat: false };

test.each([
  [9, 12, '9–12 min'],
  [20, 20, '20 min'],
])('formats %i to %i minutes as %s', (minMinutes, maxMinutes, expected) => {
  expect(formatTimeRange(buildChartFood({ minMinutes, maxMinutes }))).toBe(expected);
});

test('an unadjusted plan has no adjustment text', () => {
  const plan = planQuickCook(buildChartFood(), DEFAULT_FRYER_PROFILE);

  expect(formatQuickCookAdjustment(plan, 'F')).toBeNull();
});

test('an adjusted plan is labeled as an estimate', () => {
  const plan = planQuickCook(buildChartFood(), COLD_START_FRYER);

  expect(formatQuickCookAdjustment(plan, 'C')).toBe(
    'On your fryer: 195 °C · 385 °F for 13 min (estimate)',
  );
});

test.each([
  ['Preheat 3 min before you start', DEFAULT_FRYER_PROFILE],
  ['No preheat, so the timer adds 2 min', COLD_START_FRYER],
])('preheat advice follows the fryer profile: %s', (expected, fryer) => {
  expect(formatPreheatAdvice(fryer)).toBe(expected);
});

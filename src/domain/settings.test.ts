import { DEFAULT_FRYER_PROFILE, formatFryerSize, getDrawerCapacity } from './fryer/fryer-profile';
import { DEFAULT_SETTINGS, switchUnitSystem } from './settings';

const METRIC_SETTINGS = switchUnitSystem(DEFAULT_SETTINGS, 'metric');

test('metric shows °C first', () => {
  expect(METRIC_SETTINGS.tempFirst).toBe('C');
});

test('metric states the default basket as 3.8 L', () => {
  expect(formatFryerSize(METRIC_SETTINGS.fryer)).toBe('3.8 L');
});

test('the default basket holds the same servings in both systems', () => {
  expect(getDrawerCapacity(2, METRIC_SETTINGS.fryer)).toBe(
    getDrawerCapacity(2, DEFAULT_FRYER_PROFILE),
  );
});

test('a basket size that the user entered is kept', () => {
  const fryer = { ...DEFAULT_FRYER_PROFILE, basketSize: 5.5 };

  expect(switchUnitSystem({ ...DEFAULT_SETTINGS, fryer }, 'metric').fryer).toEqual(fryer);
});

test('switching back to US restores the defaults', () => {
  expect(switchUnitSystem(METRIC_SETTINGS, 'us')).toEqual(DEFAULT_SETTINGS);
});

test('selecting the current system again keeps the chosen temperature scale', () => {
  expect(switchUnitSystem({ ...METRIC_SETTINGS, tempFirst: 'F' }, 'metric').tempFirst).toBe('F');
});

import { getNearestBoundIndex, moveBound } from './kcal-range';

test.each([
  ['rounds to the nearest step', 0, 274, [250, 600]],
  ['stops at 0', 0, -80, [0, 600]],
  ['stops at 1,200', 1, 1400, [200, 1200]],
  ['keeps the lower bound below the upper bound', 0, 900, [550, 600]],
  ['keeps the upper bound above the lower bound', 1, 0, [200, 250]],
])('moveBound %s', (_, boundIndex, kcal, expectedRange) => {
  expect(moveBound([200, 600], boundIndex, kcal)).toEqual(expectedRange);
});

test.each([
  [399, 0],
  [401, 1],
])('the bound of 200–600 nearest to %d has index %d', (kcal, expectedIndex) => {
  expect(getNearestBoundIndex([200, 600], kcal)).toBe(expectedIndex);
});

import { getMatchGroup, getMatchPercent, roundMatchPercent } from './match-group';

test.each([
  [2, 3, 67],
  [3, 4, 75],
  [6, 7, 86],
  [47, 63, 74],
  [50, 101, 49],
  [199, 200, 99],
  [5, 5, 100],
])('%i of %i is %i percent', (haveCount, requiredCount, expectedPercent) => {
  expect(roundMatchPercent(getMatchPercent({ haveCount, requiredCount }))).toBe(expectedPercent);
});

test.each([
  [4, 4, 'ready', 'ready'],
  [6, 8, 'almost', 'almost'],
  [47, 63, null, 'partial'],
  [2, 3, 'one-away', 'partial'],
  [4, 6, null, 'partial'],
  [3, 6, null, 'partial'],
  [3, 7, null, null],
])(
  '%i of %i has basic group %s and advanced group %s',
  (haveCount, requiredCount, basicGroup, advancedGroup) => {
    const coverage = { haveCount, requiredCount, hasNonStapleHit: true };
    expect(getMatchGroup(coverage, false)).toBe(basicGroup);
    expect(getMatchGroup(coverage, true)).toBe(advancedGroup);
  },
);

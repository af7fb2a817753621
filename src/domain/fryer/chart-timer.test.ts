import * as fc from 'fast-check';

import { getChartDurationSec, getEvenTurns } from './chart-timer';

describe('getChartDurationSec', () => {
  test('uses the top of the range for raw protein', () => {
    expect(getChartDurationSec({ rawProtein: 'poultry', minMinutes: 20, maxMinutes: 26 })).toBe(
      26 * 60,
    );
  });

  test('uses the midpoint, rounded up, for other food', () => {
    expect(getChartDurationSec({ rawProtein: null, minMinutes: 9, maxMinutes: 12 })).toBe(11 * 60);
  });
});

describe('getEvenTurns', () => {
  test('returns no turns without an action', () => {
    expect(getEvenTurns(null, 0, 600)).toEqual([]);
  });

  test('rounds each turn to the nearest minute', () => {
    expect(getEvenTurns('shake', 2, 16 * 60)).toEqual([
      { action: 'shake', atSec: 5 * 60 },
      { action: 'shake', atSec: 11 * 60 },
    ]);
  });

  test('uses seconds when turns are less than a minute apart', () => {
    expect(getEvenTurns('flip', 1, 90)).toEqual([{ action: 'flip', atSec: 45 }]);
  });

  test('places turns in strictly increasing order between the start and the end', () => {
    const countArbitrary = fc.integer({ min: 1, max: 3 });
    const durationArbitrary = fc.integer({ min: 5, max: 600 });
    fc.assert(
      fc.property(countArbitrary, durationArbitrary, (count, durationSec) => {
        const turnTimes = getEvenTurns('shake', count, durationSec).map((turn) => turn.atSec);
        const times = [0, ...turnTimes, durationSec];
        expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

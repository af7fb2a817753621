import * as fc from 'fast-check';

import { formatCountdown } from '../text/format-duration';
import { parseDurationSec } from './parse-duration';

test.each([
  ['25', 1500],
  [' 25 MINS. ', 1500],
  ['２５', 1500],
  ['7.5', 450],
  ['7,5', 450],
  ['.5', 30],
  ['90 sec', 90],
  ['2m30', 150],
  ['1h 15', 4500],
  ['1h15m', 4500],
  ['1 hour and 15 minutes', 4500],
  ['1 hr, 15 min', 4500],
  ['1½ hours', 5400],
  ['1 1/2 hrs', 5400],
  ['1:05:30', 3930],
])('parses "%s" as %i seconds', (text, expectedSec) => {
  expect(parseDurationSec(text, 'm:ss')).toBe(expectedSec);
});

test.each([
  ['h:mm', 4500],
  ['m:ss', 75],
])('parses "1:15" in the %s format as %i seconds', (clockFormat, expectedSec) => {
  expect(parseDurationSec('1:15', clockFormat)).toBe(expectedSec);
});

test.each(['', 'soon', 'min', '-5', '1 15', '1:75', '1e3', '1,000', '1/0', '5 days', '15m 1h'])(
  'rejects "%s"',
  (text) => {
    expect(parseDurationSec(text, 'm:ss')).toBeNull();
  },
);

test('inverts formatCountdown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 86_400 }), (durationSec) => {
      expect(parseDurationSec(formatCountdown(durationSec), 'm:ss')).toBe(durationSec);
    }),
    { seed: 1 },
  );
});

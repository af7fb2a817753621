import { formatCountdown, formatDuration, formatTimeAgo } from './format-duration';

test.each([
  [0, '0:00'],
  [0.2, '0:01'],
  [480, '8:00'],
  [3900, '1:05:00'],
])('formatCountdown(%p) is %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test.each([
  [45, '45 sec'],
  [225, '3 min 45 sec'],
  [4260, '71 min'],
  [8100, '2 hr 15 min'],
])('formatDuration(%p) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [750, '12 min ago'],
  [260_000, '3 days ago'],
])('formatTimeAgo(%p) is %s', (seconds, expected) => {
  expect(formatTimeAgo(seconds)).toBe(expected);
});

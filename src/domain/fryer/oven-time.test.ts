import { parseOvenTime } from './oven-time';

test.each([
  ['2', 2, 2],
  ['3 hours', 180, 180],
  ['1h 15', 75, 75],
  ['1:15', 75, 75],
  ['25-30', 25, 30],
  ['25 – 30 mins', 25, 30],
  ['25 to 30 minutes', 25, 30],
  ['1-1½ hours', 60, 90],
  ['45-1 hour', 45, 60],
  ['50 min - 1 hr 10', 50, 70],
])('parses "%s" as %i to %i minutes', (text, minMinutes, maxMinutes) => {
  expect(parseOvenTime(text).value).toEqual({ minSec: minMinutes * 60, maxSec: maxMinutes * 60 });
});

test('blank text is empty, not invalid', () => {
  expect(parseOvenTime('  ')).toEqual({ status: 'empty' });
});

test.each(['0', '1', '181', '2-4 hours'])('"%s" is out of range', (text) => {
  expect(parseOvenTime(text).message).toBe('Enter a time from 2 min to 3 hr.');
});

test.each(['until golden', '-20', '25-', '10-20-30'])('"%s" is malformed', (text) => {
  expect(parseOvenTime(text).message).toBe('Enter a time such as 25, 25-30 or 1h 15.');
});

test('a descending range is rejected', () => {
  expect(parseOvenTime('30-25').message).toBe('Put the shorter time first, as in 25-30.');
});

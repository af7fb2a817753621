import { execFileSync } from 'node:child_process';

import { buildEntry } from '../../../test/support/plan-builders';
import { formatDayLabel, formatWeekRange, getLatestWeekStartOffset } from './plan-dates';

/** Jest cannot change its own time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./plan-dates.ts'); JSON.stringify(${expression})`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

describe('time zones', () => {
  test.each([
    ['America/Los_Angeles', '2027-02-10T21:30:00-08:00'],
    ['Pacific/Pago_Pago', '2027-02-10T23:59:00-11:00'],
    ['Asia/Kolkata', '2027-02-10T00:00:00+05:30'],
    ['Pacific/Kiritimati', '2027-02-10T07:00:00+14:00'],
  ])('in %s, %s is on 2027-02-10', (timeZone, timestamp) => {
    const date = evaluateInTimeZone(timeZone, `dates.getLocalDate(${Date.parse(timestamp)})`);

    expect(date).toBe('2027-02-10');
  });

  test.each([
    ['America/New_York', '2027-11', ['05', '06', '07', '08', '09', '10', '11']],
    ['America/New_York', '2027-03', ['12', '13', '14', '15', '16', '17', '18']],
    ['America/Santiago', '2027-09', ['02', '03', '04', '05', '06', '07', '08']],
    ['Australia/Lord_Howe', '2027-04', ['01', '02', '03', '04', '05', '06', '07']],
  ])(
    'in %s the week of the clock change in %s has seven different dates',
    (timeZone, month, days) => {
      const expectedDates = days.map((day) => `${month}-${day}`);

      const weekDates = evaluateInTimeZone(timeZone, `dates.listWeekDates('${expectedDates[0]}')`);

      expect(weekDates).toEqual(expectedDates);
    },
  );

  test('a day that starts at 01:00 counts as a whole day', () => {
    const expression = `dates.getWeekStartOffset('2027-09-12', '2027-09-05')`;

    expect(evaluateInTimeZone('America/Santiago', expression)).toBe(7);
  });
});

test.each([
  ['no entries', [], 0],
  ['an entry on the last day of this week', ['2027-01-02', '2027-02-14'], 0],
  ['an entry next week', ['2027-02-15', '2027-02-09'], 7],
  ['only past entries', ['2027-01-14', '2027-01-20'], -25],
])('the latest planned week with %s', (_, dates, expectedOffset) => {
  const entries = dates.map((date) => buildEntry(date, { date }));

  expect(getLatestWeekStartOffset(entries, '2027-02-08')).toBe(expectedOffset);
});

test.each([
  ['2027-01-07', 'Jan 7 – 13'],
  ['2027-12-28', 'Dec 28 – Jan 3'],
  ['2028-02-23', 'Feb 23 – 29'],
])('the week from %s reads "%s"', (startDate, expectedText) => {
  expect(formatWeekRange(startDate)).toBe(expectedText);
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Fri 8'],
])('on 2027-01-07, %s reads "%s"', (date, expectedText) => {
  expect(formatDayLabel(date, '2027-01-07')).toBe(expectedText);
});

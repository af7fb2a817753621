import { describeInTimeZones } from './time-zones';

describeInTimeZones((timeZone) => {
  test('local time follows the time zone', () => {
    const date = new Date('2027-03-01T12:00:00Z');

    expect(date.toTimeString()).toContain(date.toLocaleTimeString('en-GB', { timeZone }));
  });
});

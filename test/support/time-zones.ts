import { runInThisContext } from 'node:vm';

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

/** Jest gives a test a copy of `process.env`, and Node reads TZ from the original only. */
const { env } = runInThisContext('process');

/** Defines the tests of `defineTests` once for each time zone. */
export function describeInTimeZones(defineTests) {
  describe.each(TIME_ZONES)('in %s', (timeZone) => {
    const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    beforeAll(() => {
      env.TZ = timeZone;
    });
    afterAll(() => {
      env.TZ = originalTimeZone;
    });
    defineTests(timeZone);
  });
}

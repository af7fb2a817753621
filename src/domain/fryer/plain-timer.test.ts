import { createPlainTimerRequest, parseTimerDuration } from './plain-timer';

describe('parseTimerDuration', () => {
  test.each([
    ['5 sec', 5],
    ['7:30', 450],
    ['24h', 86_400],
  ])('parses "%s" as %i seconds', (text, expectedSec) => {
    expect(parseTimerDuration(text)).toEqual({ status: 'valid', value: expectedSec });
  });

  test.each(['0', '4 sec', '24h 1'])('"%s" is out of range', (text) => {
    expect(parseTimerDuration(text).message).toBe('Enter a time from 5 sec to 24 hr.');
  });

  test('malformed text gets examples', () => {
    expect(parseTimerDuration('ten').message).toBe(
      'Enter a time such as 12, 7:30, 90 sec or 1h 15.',
    );
  });
});

describe('createPlainTimerRequest', () => {
  test.each([
    [' Garlic bread ', 'Garlic bread'],
    ['  ', 'Timer'],
  ])('the name "%s" becomes "%s"', (name, expectedName) => {
    expect(createPlainTimerRequest(name, 600, []).name).toBe(expectedName);
  });

  test('each turn becomes a cue', () => {
    const request = createPlainTimerRequest('', 600, [{ action: 'shake', atSec: 300 }]);

    expect(request.cues).toMatchObject([{ action: 'Shake', atSec: 300 }]);
  });
});

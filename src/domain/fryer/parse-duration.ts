import { MIXED_NUMBER_PATTERN, parseMixedNumber } from '../amounts/fractions';
import { normalizeNumericInput } from '../text/normalize-numeric-input';

/** The meaning of "1:15". */
type ClockFormat = 'h:mm' | 'm:ss';

const CLOCK_REGEX = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const SEPARATOR_PATTERN = String.raw`\.?,? ?(?:and )?`;
const HOURS_PATTERN = `(${MIXED_NUMBER_PATTERN}) ?(?:h|hrs?|hours?)${SEPARATOR_PATTERN}`;
/** The last number may omit its unit, as in "25" and "1h 15". */
const MINUTES_PATTERN = `(${MIXED_NUMBER_PATTERN}) ?(?:m|mins?|minutes?|$)${SEPARATOR_PATTERN}`;
const SECONDS_PATTERN = String.raw`(\d+) ?(?:s|secs?|seconds?|$)\.?`;
const UNITS_REGEX = new RegExp(
  `^(?:${HOURS_PATTERN})?(?:${MINUTES_PATTERN})?(?:${SECONDS_PATTERN})?$`,
);

function sumSeconds(hours = '0', minutes = '0', seconds = '0'): number {
  return Math.round(
    parseMixedNumber(hours) * 3600 + parseMixedNumber(minutes) * 60 + Number(seconds),
  );
}

/** Parses text such as "25", "1h 15", "1½ hours", "90 sec" or "7:30". Returns null otherwise. */
export function parseDurationSec(text: string, clockFormat: ClockFormat): number | null {
  const normalizedText = normalizeNumericInput(text);
  if (normalizedText === '') return null;

  const clockMatch = CLOCK_REGEX.exec(normalizedText);
  if (clockMatch) {
    const [, first, second, third] = clockMatch;
    const startsWithHours = clockFormat === 'h:mm' || third !== undefined;
    return startsWithHours ? sumSeconds(first, second, third) : sumSeconds('0', first, second);
  }

  const unitsMatch = UNITS_REGEX.exec(normalizedText);
  if (!unitsMatch) return null;
  const [, hours, minutes, seconds] = unitsMatch;
  return sumSeconds(hours, minutes, seconds);
}

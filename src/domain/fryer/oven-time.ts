import { formatMinutes } from '../text/format-duration';
import { parseDurationSec } from './parse-duration';
import { normalizeNumericInput } from '../text/normalize-numeric-input';
import type { LiveParseResult } from '../text/parse-result';

/** Both bounds are equal for a single time. */
export type OvenTime = { minSec: number; maxSec: number };

const MIN_OVEN_MINUTES = 2;
const MAX_OVEN_MINUTES = 180;

/** In "1-2 hours" the unit applies to both numbers, but in "45-1 hour" 45 is minutes. */
function parseLowerBoundSec(lowerText: string, upperText: string, maxSec: number): number | null {
  const asHoursSec = upperText.includes('h') ? parseDurationSec(`${lowerText} h`, 'h:mm') : null;
  if (asHoursSec !== null && asHoursSec <= maxSec) return asHoursSec;
  return parseDurationSec(lowerText, 'h:mm');
}

function parseTimeRange(normalizedText: string): OvenTime | null {
  const [lowerText = '', upperText = lowerText, ...extraTexts] = normalizedText.split(/-|to/);
  const maxSec = parseDurationSec(upperText, 'h:mm');
  if (maxSec === null || extraTexts.length > 0) return null;
  const minSec = parseLowerBoundSec(lowerText, upperText, maxSec);
  return minSec === null ? null : { minSec, maxSec };
}

/** Parses a duration, or a range such as "25-30" or "1 to 1½ hours". */
export function parseOvenTime(text: string): LiveParseResult<OvenTime> {
  const normalizedText = normalizeNumericInput(text);
  if (normalizedText === '') return { status: 'empty' };

  const time = parseTimeRange(normalizedText);
  if (time === null) {
    return { status: 'invalid', message: 'Enter a time such as 25, 25-30 or 1h 15.' };
  }
  if (time.minSec > time.maxSec) {
    return { status: 'invalid', message: 'Put the shorter time first, as in 25-30.' };
  }
  if (time.minSec < MIN_OVEN_MINUTES * 60 || time.maxSec > MAX_OVEN_MINUTES * 60) {
    const rangeText = `${formatMinutes(MIN_OVEN_MINUTES)} to ${formatMinutes(MAX_OVEN_MINUTES)}`;
    return { status: 'invalid', message: `Enter a time from ${rangeText}.` };
  }
  return { status: 'valid', value: time };
}

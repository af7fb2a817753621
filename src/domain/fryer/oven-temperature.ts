import { MIXED_NUMBER_PATTERN, parseMixedNumber } from '../amounts/fractions';
import { normalizeNumericInput } from '../text/normalize-numeric-input';
import type { LiveParseResult } from '../text/parse-result';

export type OvenScale = 'F' | 'C' | 'fan-C' | 'fan-F' | 'gas';
export type OvenTemperature = { tempF: number; isFan: boolean };

/** Each range converts to about 200-450 °F in the fryer. */
const DEGREE_SCALES = {
  F: { unit: '°F', isFan: false, min: 225, max: 475 },
  C: { unit: '°C', isFan: false, min: 110, max: 245 },
  'fan-C': { unit: '°C', isFan: true, min: 90, max: 230 },
  'fan-F': { unit: '°F', isFan: true, min: 200, max: 450 },
};

/** Without a degree unit, "180 fan" means °C and "350 convection" means °F. */
const MIN_IMPLIED_FAHRENHEIT = 275;

const TEMP_F_BY_GAS_MARK = new Map([
  [1 / 4, 225],
  [1 / 2, 250],
  [1, 275],
  [2, 300],
  [3, 325],
  [4, 350],
  [5, 375],
  [6, 400],
  [7, 425],
  [8, 450],
  [9, 475],
]);

const KEYWORDS = {
  fahrenheit: ['f', 'fahrenheit'],
  celsius: ['c', 'celsius', 'centigrade'],
  fan: ['fan', 'convection'],
  gas: ['gas', 'mark', 'gm'],
  ignored: ['deg', 'degree', 'degrees', 'oven'],
};
const ALL_KEYWORDS = Object.values(KEYWORDS).flat();
const NUMBER_REGEX = new RegExp(MIXED_NUMBER_PATTERN);

/** The first number of `text` without its unit, or "" if there is none. */
export function extractNumberText(text: string): string {
  return NUMBER_REGEX.exec(normalizeNumericInput(text))?.[0] ?? '';
}

/** Every token of `text` except its first number. */
function extractWords(text: string): string[] {
  return normalizeNumericInput(text)
    .replace(NUMBER_REGEX, ' ')
    .split(/[ °().]/)
    .filter(Boolean);
}

/** A unit in `text`, as in "180°C" or "gas 4", overrides `selectedScale`. */
export function resolveOvenScale(text: string, selectedScale: OvenScale): OvenScale {
  const words = extractWords(text);
  const hasKeyword = (keywords: string[]) => words.some((word) => keywords.includes(word));
  const isFanSelected = selectedScale === 'fan-C' || selectedScale === 'fan-F';
  const isFan = isFanSelected || hasKeyword(KEYWORDS.fan);

  if (hasKeyword(KEYWORDS.gas)) return 'gas';
  if (hasKeyword(KEYWORDS.celsius)) return isFan ? 'fan-C' : 'C';
  if (hasKeyword(KEYWORDS.fahrenheit)) return isFan ? 'fan-F' : 'F';
  if (isFanSelected || !isFan) return selectedScale;
  return Number(extractNumberText(text)) >= MIN_IMPLIED_FAHRENHEIT ? 'fan-F' : 'fan-C';
}

function convertGasMark(gasMark: number): LiveParseResult<OvenTemperature> {
  const tempF = TEMP_F_BY_GAS_MARK.get(gasMark);
  if (tempF === undefined) {
    return { status: 'invalid', message: 'Enter gas mark ¼, ½ or a whole number from 1 to 9.' };
  }
  return { status: 'valid', value: { tempF, isFan: false } };
}

function convertDegrees(
  degrees: number,
  scale: keyof typeof DEGREE_SCALES,
): LiveParseResult<OvenTemperature> {
  const { unit, isFan, min, max } = DEGREE_SCALES[scale];
  if (degrees < min || degrees > max) {
    const message = `Enter ${min} to ${max} ${unit}, or choose another oven scale.`;
    return { status: 'invalid', message };
  }
  const tempF = unit === '°F' ? degrees : (degrees * 9) / 5 + 32;
  return { status: 'valid', value: { tempF, isFan } };
}

export function parseOvenTemperature(
  text: string,
  selectedScale: OvenScale,
): LiveParseResult<OvenTemperature> {
  if (text.trim() === '') return { status: 'empty' };

  const numberText = extractNumberText(text);
  const hasUnknownWord = extractWords(text).some((word) => !ALL_KEYWORDS.includes(word));
  if (numberText === '' || hasUnknownWord) {
    return {
      status: 'invalid',
      message: 'Enter one temperature, such as 400 °F, 180 °C or gas 6.',
    };
  }

  const value = parseMixedNumber(numberText);
  const scale = resolveOvenScale(text, selectedScale);
  return scale === 'gas' ? convertGasMark(value) : convertDegrees(value, scale);
}

import { formatAmount } from './format-amount';
import { MIXED_NUMBER_PATTERN, parseMixedNumber } from './fractions';
import {
  convertToCelsius,
  convertToFryerCelsius,
  getTemperatureLabels,
  type TemperatureScale,
} from './temperature';
import type { UnitSystem } from './units';

export type DisplayUnits = { units: UnitSystem; tempFirst: TemperatureScale };

const MM_PER_INCH = 25.4;
/** Food cannot exceed the boiling point of water, so a higher value is a fryer setting. */
export const MAX_INTERNAL_TEMP_F = 212;
const FAHRENHEIT_REGEX = /(\d+)\s?°F(?:\s?\(\d+\s?°C\))?/g;
const INCHES_REGEX = new RegExp(
  `(?:(${MIXED_NUMBER_PATTERN})([- ]+(?:to|by|x)[- ]|[x×–]))?(${MIXED_NUMBER_PATTERN})[- ]inch(?:es)?\\b`,
  'g',
);
const US_AMOUNT_REGEX = new RegExp(
  `(?:(${MIXED_NUMBER_PATTERN})(?: to |[-–]))?(${MIXED_NUMBER_PATTERN})[- ](oz|lb|cup)s?\\b`,
  'g',
);

function formatProseTemperature(tempF: number, firstScale: TemperatureScale): string {
  const tempC =
    tempF > MAX_INTERNAL_TEMP_F ? convertToFryerCelsius(tempF) : convertToCelsius(tempF);
  const [firstLabel, secondLabel] = getTemperatureLabels(tempF, firstScale, tempC);
  // A no-break space keeps each number on the same line as its unit.
  return `${firstLabel} (${secondLabel})`.replaceAll(' °', '\u00a0°');
}

function convertToMillimeters(inchesText: string): number {
  const millimeters = parseMixedNumber(inchesText) * MM_PER_INCH;
  return millimeters < 15 ? Math.floor(millimeters) : Math.round(millimeters / 5) * 5;
}

function convertLengths(text: string): string {
  return text.replace(
    INCHES_REGEX,
    (_match, firstText: string | undefined, separator: string, lastText: string) => {
      const lastMm = convertToMillimeters(lastText);
      const [mmPerUnit, unit] = lastMm < 15 ? [1, 'mm'] : [10, 'cm'];
      const lastLabel = `${lastMm / mmPerUnit} ${unit}`;
      if (firstText === undefined) return lastLabel;
      const firstValue = convertToMillimeters(firstText) / mmPerUnit;
      return `${firstValue}${separator.replace(/[- ]+/g, ' ')}${lastLabel}`;
    },
  );
}

function convertAmounts(text: string): string {
  return text.replace(
    US_AMOUNT_REGEX,
    (_match, minText: string | undefined, maxText: string, unit: string) =>
      (minText === undefined ? [maxText] : [minText, maxText])
        .map((qtyText) => formatAmount({ qty: parseMixedNumber(qtyText), unit }, 'metric'))
        .join(' to '),
  );
}

/** Rewrites the temperatures, lengths and per-item amounts of catalog prose in the user's units. */
export function localizeText(text: string, { units, tempFirst }: DisplayUnits): string {
  const textWithBothScales = text.replace(FAHRENHEIT_REGEX, (_match, degrees: string) =>
    formatProseTemperature(Number(degrees), tempFirst),
  );
  return units === 'metric'
    ? convertAmounts(convertLengths(textWithBothScales))
    : textWithBothScales;
}

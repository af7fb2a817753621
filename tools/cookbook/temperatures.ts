import { MAX_INTERNAL_TEMP_F } from '../../src/domain/amounts/localize-text';

const MIN_DONE_TEMP_F = 140;
const MIN_FRYER_TEMP_F = 250;
const MAX_FRYER_TEMP_F = 450;

export const TEMPERATURE_PATTERN = /(\d+) °F/g;

export function findTemperatures(text: string): number[] {
  return [...text.matchAll(TEMPERATURE_PATTERN)].map((match) => Number(match[1]));
}

export function findFryerTemperatures(text: string): number[] {
  return [...new Set(findTemperatures(text))].filter((tempF) => tempF > MAX_INTERNAL_TEMP_F);
}

function findRangeErrors(label: string, tempF: number, minF: number, maxF: number): string[] {
  return tempF < minF || tempF > maxF ? [`${label} ${tempF} °F is outside ${minF}-${maxF} °F`] : [];
}

export function findFryerRangeErrors(tempF: number): string[] {
  return findRangeErrors('fryer temperature', tempF, MIN_FRYER_TEMP_F, MAX_FRYER_TEMP_F);
}

export function findDonenessRangeErrors(doneTempF: number): string[] {
  return findRangeErrors('doneTempF', doneTempF, MIN_DONE_TEMP_F, MAX_INTERNAL_TEMP_F);
}

// The rule and its sources are in docs/fryer-tools.md.
import type { RawProtein } from '../catalog/enums';
import { SAFE_MINIMUMS_BY_RAW_PROTEIN } from '../catalog/food-safety';
import type { OvenTemperature } from './oven-temperature';
import type { OvenTime } from './oven-time';
import type { QuickCook } from './quick-cook';

type OvenRecipe = {
  temperature: OvenTemperature;
  time: OvenTime;
  rawProtein: RawProtein | null;
  shakeCount: number;
};

type OvenConversion = { status: 'converted'; cook: QuickCook } | { status: 'unsafe-temperature' };

const TEMP_REDUCTION_F = 25;
const TIME_PERCENT = 80;
const DIAL_STEP_F = 5;
/** The lowest fryer setting that the cookbook's own recipes may use. */
const MIN_RAW_PROTEIN_TEMP_F = 250;

/** A fan oven's temperature already includes the reduction for moving air. */
function convertTemperature({ tempF, isFan }: OvenTemperature): number {
  const fryerTempF = isFan ? tempF : tempF - TEMP_REDUCTION_F;
  return Math.round(fryerTempF / DIAL_STEP_F) * DIAL_STEP_F;
}

function convertToFryerMinutes(ovenSec: number): number {
  return Math.ceil((ovenSec * TIME_PERCENT) / 100 / 60);
}

export function convertOvenRecipe(recipe: OvenRecipe): OvenConversion {
  const { temperature, time, rawProtein, shakeCount } = recipe;
  const tempF = convertTemperature(temperature);
  if (rawProtein !== null && tempF < MIN_RAW_PROTEIN_TEMP_F)
    return { status: 'unsafe-temperature' };

  const safeMinimum = rawProtein === null ? null : SAFE_MINIMUMS_BY_RAW_PROTEIN[rawProtein];
  return {
    status: 'converted',
    cook: {
      name: 'From oven',
      tempF,
      minMinutes: convertToFryerMinutes(time.minSec),
      maxMinutes: convertToFryerMinutes(time.maxSec),
      turnAction: shakeCount > 0 ? 'shake' : null,
      turnCount: shakeCount,
      doneTempF: safeMinimum?.doneTempF ?? null,
      doneCue: 'Cooked through, as the recipe describes',
      restMin: safeMinimum?.restMin ?? 0,
      rawProtein,
    },
  };
}

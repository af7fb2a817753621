// Figures: USDA FSIS Safe Minimum Internal Temperature Chart (2025-04-14) and FoodSafety.gov.
import type { RawProtein } from './enums';

export type SafeMinimum = { doneTempF: number; restMin: number };

export const SAFE_MINIMUMS_BY_RAW_PROTEIN: Record<RawProtein, SafeMinimum> = {
  poultry: { doneTempF: 165, restMin: 0 },
  'ground-meat': { doneTempF: 160, restMin: 0 },
  egg: { doneTempF: 160, restMin: 0 },
  'whole-meat': { doneTempF: 145, restMin: 3 },
  seafood: { doneTempF: 145, restMin: 0 },
};

export const LEFTOVERS_DONE_TEMP_F = 165;

/** Applies to egg dishes that contain meat or poultry, raw or cooked. */
export const EGG_CASSEROLE_DONE_TEMP_F = 165;

/** Returns the class with the highest safe temperature; the longer rest breaks a tie. */
export function getStrictestRawProtein(rawProteins: readonly RawProtein[]): RawProtein | null {
  const sortedRawProteins = [...rawProteins].sort((first, second) => {
    const firstMinimum = SAFE_MINIMUMS_BY_RAW_PROTEIN[first];
    const secondMinimum = SAFE_MINIMUMS_BY_RAW_PROTEIN[second];
    return (
      secondMinimum.doneTempF - firstMinimum.doneTempF ||
      secondMinimum.restMin - firstMinimum.restMin
    );
  });
  return sortedRawProteins[0] ?? null;
}

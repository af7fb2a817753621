import type { Ingredient } from '../catalog/ingredient';
import { GRAMS_BY_UNIT, ML_BY_UNIT, ML_PER_CUP, type Amount } from './units';

/**
 * Returns the edible grams in `amount`, or null if `ingredient` has no weight for the unit.
 * Weights and whole pieces are stated as bought, so their bone, shell or peel is subtracted.
 */
export function convertToGrams({ qty, unit }: Amount, ingredient: Ingredient): number | null {
  const { gramsPerCup, gramsPerPiece, gramsPerUnit, refusePercent } = ingredient;
  const edibleFraction = 1 - refusePercent / 100;

  const unitGrams = GRAMS_BY_UNIT.get(unit);
  if (unitGrams !== undefined) return qty * unitGrams * edibleFraction;

  const unitMl = ML_BY_UNIT.get(unit);
  if (unitMl !== undefined) {
    return gramsPerCup === null ? null : ((qty * unitMl) / ML_PER_CUP) * gramsPerCup;
  }

  if (unit === '') return gramsPerPiece === null ? null : qty * gramsPerPiece * edibleFraction;

  const countUnitGrams = gramsPerUnit[unit];
  return typeof countUnitGrams === 'number' ? qty * countUnitGrams : null;
}

import * as v from 'valibot';

import type { UnitSystem } from '../amounts/units';
import type { Recipe } from '../catalog/recipe';
import { positiveNumberSchema } from '../schema-fields';

export const MIN_BASKET_SIZE = 1;
export const MAX_BASKET_SIZE = 30;

const LITERS_PER_QUART = 0.946353;
/** The basket size that `servingsPerLoad` refers to. */
const REFERENCE_BASKET_QT = 4;

export const fryerProfileSchema = v.object({
  /** Size of one drawer, in `basketUnit`. */
  basketSize: v.pipe(v.number(), v.minValue(MIN_BASKET_SIZE), v.maxValue(MAX_BASKET_SIZE)),
  basketUnit: v.picklist(['qt', 'L']),
  drawerCount: v.picklist([1, 2]),
  /** null when the dial reaches every temperature in the catalog. */
  maxTempF: v.nullable(positiveNumberSchema),
  usesPreheat: v.boolean(),
  speed: v.picklist(['fast', 'normal', 'slow']),
});
export type FryerProfile = v.InferOutput<typeof fryerProfileSchema>;

/** The same basket, as each market labels it. */
const DEFAULT_BASKETS: Record<UnitSystem, Pick<FryerProfile, 'basketSize' | 'basketUnit'>> = {
  us: { basketSize: REFERENCE_BASKET_QT, basketUnit: 'qt' },
  metric: { basketSize: 3.8, basketUnit: 'L' },
};

export const DEFAULT_FRYER_PROFILE: FryerProfile = {
  ...DEFAULT_BASKETS.us,
  drawerCount: 1,
  maxTempF: null,
  usesPreheat: true,
  speed: 'normal',
};

/** Restates the default basket in `unitSystem`. A size that the user entered keeps its unit. */
export function convertDefaultBasket(fryer: FryerProfile, unitSystem: UnitSystem): FryerProfile {
  const isDefaultBasket = Object.values(DEFAULT_BASKETS).some(
    ({ basketSize, basketUnit }) =>
      basketSize === fryer.basketSize && basketUnit === fryer.basketUnit,
  );
  return isDefaultBasket ? { ...fryer, ...DEFAULT_BASKETS[unitSystem] } : fryer;
}

/** Servings that fit one drawer. Nominal sizes are approximate, so 3.7 qt counts as 4 qt. */
export function getDrawerCapacity(servingsPerLoad: number, fryer: FryerProfile): number {
  const quarts = fryer.basketUnit === 'L' ? fryer.basketSize / LITERS_PER_QUART : fryer.basketSize;
  return (servingsPerLoad * Math.round(quarts)) / REFERENCE_BASKET_QT;
}

/** An indivisible recipe fills a drawer in whole items, and is never split to fit a small one. */
export function getRecipeCapacity(recipe: Recipe, fryer: FryerProfile): number {
  const capacity = getDrawerCapacity(recipe.servingsPerLoad, fryer);
  if (!recipe.isIndivisible) return capacity;
  return Math.max(1, Math.floor(capacity / recipe.baseServings)) * recipe.baseServings;
}

/** Such as "4 qt" or "2 × 4.75 L". */
export function formatFryerSize({ basketSize, basketUnit, drawerCount }: FryerProfile): string {
  const drawerSize = `${basketSize} ${basketUnit}`;
  return drawerCount === 1 ? drawerSize : `${drawerCount} × ${drawerSize}`;
}

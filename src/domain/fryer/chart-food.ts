import * as v from 'valibot';

import { ALLERGENS, DIET_TAGS, RAW_PROTEINS, TURN_ACTIONS } from '../catalog/enums';
import {
  nonEmptyStringSchema,
  nonNegativeNumberSchema,
  positiveIntegerSchema,
  positiveNumberSchema,
} from '../schema-fields';

export const CHART_STATES = ['fresh', 'frozen', 'reheated'] as const;
export type ChartState = (typeof CHART_STATES)[number];

export const CHART_GROUPS = [
  'poultry',
  'meat',
  'seafood',
  'vegetables',
  'potatoes',
  'meatless',
  'snacks',
  'breakfast',
  'baked',
  'fruit',
] as const;
export type ChartGroup = (typeof CHART_GROUPS)[number];

const dietFactsSchema = v.object({
  /** null means unknown, which counts as containing every allergen. */
  allergens: v.nullable(v.array(v.picklist(ALLERGENS))),
  /** The diets that no ingredient rules out. No ingredient rules out low-carb or high-protein. */
  dietTags: v.array(v.picklist(DIET_TAGS)),
});

/** One row of the cook chart. Times assume a preheated fryer. */
export const chartFoodSchema = v.object({
  id: nonEmptyStringSchema,
  /** Unique, so it includes the state unless that is fresh: "Frozen fries", "Leftover pizza". */
  name: nonEmptyStringSchema,
  synonyms: v.array(nonEmptyStringSchema),
  state: v.picklist(CHART_STATES),
  group: v.picklist(CHART_GROUPS),
  /** The cut or amount that the times apply to, in US units. */
  size: nonEmptyStringSchema,
  tempF: positiveNumberSchema,
  minMinutes: positiveIntegerSchema,
  maxMinutes: positiveIntegerSchema,
  turnAction: v.nullable(v.picklist(TURN_ACTIONS)),
  /** Turns are evenly spaced. 0 exactly when `turnAction` is null. */
  turnCount: v.pipe(nonNegativeNumberSchema, v.integer()),
  doneTempF: v.nullable(positiveNumberSchema),
  restMin: nonNegativeNumberSchema,
  /** Appearance when done, such as "Golden and crisp". */
  doneCue: nonEmptyStringSchema,
  rawProtein: v.nullable(v.picklist(RAW_PROTEINS)),
  /** Servings that fit a 4 qt basket. */
  servingsPerLoad: positiveNumberSchema,
  /** Publisher of the time and temperature. null marks an estimate. */
  source: v.nullable(nonEmptyStringSchema),
  ...dietFactsSchema.entries,
  /** The same facts without the ingredients that vary by brand or by cook. */
  knownFacts: dietFactsSchema,
});
export type ChartFood = v.InferOutput<typeof chartFoodSchema>;

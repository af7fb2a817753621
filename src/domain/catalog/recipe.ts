import * as v from 'valibot';

import {
  nonEmptyStringSchema,
  nonNegativeNumberSchema,
  positiveIntegerSchema,
  positiveNumberSchema,
} from '../schema-fields';
import {
  ALLERGENS,
  CATEGORIES,
  COURSES,
  DIET_TAGS,
  DIFFICULTIES,
  RAW_PROTEINS,
  TURN_ACTIONS,
} from './enums';
import { nutritionSchema } from './nutrition';

function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

// No real recipe is near these limits. Past them, a timer overflows Date or batches never end.
const minutesSchema = createRangeSchema(0, 7 * 24 * 60);
const timerSecSchema = createRangeSchema(1, 24 * 3600);
const tempFSchema = createRangeSchema(80, 600);
const MAX_QTY = 99_999;
const MAX_LIST_LENGTH = 100;

export const recipeIngredientSchema = v.object({
  ingredientId: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  /** Exact quantity for `baseServings`. 0 means "no stated amount". */
  qty: createRangeSchema(0, MAX_QTY),
  /** A unit from amounts/units.ts, or '' for a count of whole items. */
  unit: v.string(),
  optional: v.boolean(),
  /** Preparation, such as "grated". */
  note: v.nullable(v.string()),
});
export type RecipeIngredient = v.InferOutput<typeof recipeIngredientSchema>;

/** Marks `text.slice(start, end)`, such as "1 tbsp olive oil", as an amount that scales. */
const amountSpanSchema = v.object({
  start: nonNegativeNumberSchema,
  end: nonNegativeNumberSchema,
  /** null when the span holds a quantity and unit but no ingredient name. */
  ingredientId: v.nullable(nonEmptyStringSchema),
  qty: v.pipe(positiveNumberSchema, v.maxValue(MAX_QTY)),
  unit: v.string(),
});
export type AmountSpan = v.InferOutput<typeof amountSpanSchema>;

/** A shake or flip, `atSec` seconds after the start of its step. */
const turnSchema = v.object({ atSec: positiveNumberSchema, action: v.picklist(TURN_ACTIONS) });
export type Turn = v.InferOutput<typeof turnSchema>;

export const stepSchema = v.object({
  /** Zero-based position in `Recipe.steps`. */
  index: nonNegativeNumberSchema,
  /** Written for `baseServings`, in US units and °F. */
  text: nonEmptyStringSchema,
  timerSec: v.nullable(timerSecSchema),
  kind: v.picklist(['prep', 'preheat', 'cook', 'shake', 'rest']),
  amounts: v.array(amountSpanSchema),
  /** Fryer temperature of a preheat or cook step. */
  tempF: v.nullable(tempFSchema),
  turns: v.array(turnSchema),
  /** True from the step that loads the basket through the last cook step. */
  isPerBatch: v.boolean(),
});
export type Step = v.InferOutput<typeof stepSchema>;

function hasOrderedSpans({ amounts, text }: Step): boolean {
  return amounts.every(
    ({ start, end }, index) =>
      start >= (amounts[index - 1]?.end ?? 0) && start < end && end <= text.length,
  );
}

function hasTurnsWithinTimer({ turns, timerSec }: Step): boolean {
  return turns.every(({ atSec }) => atSec < (timerSec ?? 0));
}

/** A normalized recipe: every field is present, whatever the downloaded record omitted. */
export const recipeSchema = v.object({
  id: nonEmptyStringSchema,
  title: nonEmptyStringSchema,
  description: v.nullable(v.string()),
  tip: v.nullable(v.string()),
  storageAdvice: v.nullable(v.string()),
  /** Relative to the catalog URL. */
  photoUrl: v.string(),
  thumbnailUrl: v.string(),
  /** Low-resolution `data:` URI shown until the picture is available. */
  placeholderUri: v.nullable(v.pipe(v.string(), v.startsWith('data:image/'))),
  category: v.picklist(CATEGORIES),
  course: v.picklist(COURSES),
  /** Lower case, such as "american" or "middle eastern". */
  cuisine: nonEmptyStringSchema,
  difficulty: v.picklist(DIFFICULTIES),
  dietTags: v.array(v.picklist(DIET_TAGS)),
  /** null means unknown, which counts as containing every allergen. */
  allergens: v.nullable(v.array(v.picklist(ALLERGENS))),
  mainIngredientId: v.nullable(nonEmptyStringSchema),
  /** The raw ingredient class with the highest safe internal temperature. */
  rawProtein: v.nullable(v.picklist(RAW_PROTEINS)),
  baseServings: v.pipe(positiveIntegerSchema, v.maxValue(100)),
  /** Servings that fit a 4 qt basket. */
  servingsPerLoad: createRangeSchema(0.25, 100),
  /** True when `baseServings` is one bird, roast or pan, which cannot be split into batches. */
  isIndivisible: v.boolean(),
  tempF: tempFSchema,
  tempC: createRangeSchema(25, 320),
  doneTempF: v.nullable(tempFSchema),
  prepMin: minutesSchema,
  waitMin: minutesSchema,
  preheatMin: minutesSchema,
  cookMin: minutesSchema,
  shakeAtMin: v.nullable(positiveNumberSchema),
  restMin: minutesSchema,
  totalMin: minutesSchema,
  isPro: v.boolean(),
  ingredients: v.pipe(v.array(recipeIngredientSchema), v.maxLength(MAX_LIST_LENGTH)),
  steps: v.pipe(
    v.array(stepSchema),
    v.nonEmpty(),
    v.maxLength(MAX_LIST_LENGTH),
    v.everyItem(hasOrderedSpans, 'Amount spans must be ordered and inside the step text'),
    v.everyItem(hasTurnsWithinTimer, 'The atSec of each turn must be less than timerSec'),
  ),
  /** Per serving. */
  nutrition: nutritionSchema,
});
export type Recipe = v.InferOutput<typeof recipeSchema>;

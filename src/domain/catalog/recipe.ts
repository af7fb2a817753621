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

export const recipeIngredientSchema = v.object({
  ingredientId: nonEmptyStringSchema,
  name: nonEmptyStringSchema,
  /** Exact quantity for `baseServings`. 0 means "no stated amount". */
  qty: nonNegativeNumberSchema,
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
  qty: positiveNumberSchema,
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
  timerSec: v.nullable(positiveNumberSchema),
  kind: v.picklist(['prep', 'preheat', 'cook', 'shake', 'rest']),
  amounts: v.array(amountSpanSchema),
  /** Fryer temperature of a preheat or cook step. */
  tempF: v.nullable(positiveNumberSchema),
  turns: v.array(turnSchema),
  /** True from the step that loads the basket through the last cook step. */
  isPerBatch: v.boolean(),
});
export type Step = v.InferOutput<typeof stepSchema>;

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
  baseServings: positiveIntegerSchema,
  /** Servings that fit a 4 qt basket. */
  servingsPerLoad: positiveNumberSchema,
  tempF: positiveNumberSchema,
  tempC: positiveNumberSchema,
  doneTempF: v.nullable(positiveNumberSchema),
  prepMin: nonNegativeNumberSchema,
  waitMin: nonNegativeNumberSchema,
  preheatMin: nonNegativeNumberSchema,
  cookMin: nonNegativeNumberSchema,
  shakeAtMin: v.nullable(positiveNumberSchema),
  restMin: nonNegativeNumberSchema,
  totalMin: nonNegativeNumberSchema,
  isPro: v.boolean(),
  ingredients: v.array(recipeIngredientSchema),
  steps: v.pipe(v.array(stepSchema), v.nonEmpty()),
  /** Per serving. */
  nutrition: nutritionSchema,
});
export type Recipe = v.InferOutput<typeof recipeSchema>;

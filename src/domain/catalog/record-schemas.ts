// Downloaded records need only the core fields. These schemas make every other field optional.
import * as v from 'valibot';

import { normalizeUnit } from '../amounts/normalize-unit';
import { nonNegativeNumberSchema } from '../schema-fields';
import { DIET_TAGS } from './enums';
import { type Ingredient, ingredientSchema } from './ingredient';
import { recipeIngredientSchema, recipeSchema, stepSchema } from './recipe';

const recipe = recipeSchema.entries;
const step = stepSchema.entries;
const ingredient = ingredientSchema.entries;

const lowerCaseSchema = v.pipe(v.string(), v.trim(), v.toLowerCase());
/** An allergen that this version does not know makes the list unknown instead of shorter. */
const allergensSchema = v.fallback(recipe.allergens, null);
const zeroAsNullSchema = v.pipe(
  v.nullish(nonNegativeNumberSchema, null),
  v.transform((value) => value || null),
);

const recipeIngredientRecordSchema = v.object({
  ...recipeIngredientSchema.entries,
  unit: v.pipe(v.string(), v.transform(normalizeUnit)),
  note: v.optional(recipeIngredientSchema.entries.note, null),
});

const stepRecordSchema = v.object({
  ...step,
  timerSec: zeroAsNullSchema,
  amounts: v.optional(step.amounts),
  tempF: v.optional(step.tempF),
  turns: v.optional(step.turns),
  isPerBatch: v.optional(step.isPerBatch),
});

export const recipeRecordSchema = v.object({
  ...recipe,
  description: v.optional(recipe.description, null),
  tip: v.optional(recipe.tip, null),
  storageAdvice: v.optional(recipe.storageAdvice, null),
  thumbnailUrl: v.optional(recipe.thumbnailUrl),
  placeholderUri: v.fallback(recipe.placeholderUri, null),
  category: v.fallback(recipe.category, 'other'),
  course: v.optional(recipe.course),
  cuisine: v.pipe(lowerCaseSchema, v.nonEmpty()),
  dietTags: v.pipe(
    v.array(lowerCaseSchema),
    v.transform((tags) => DIET_TAGS.filter((tag) => tags.includes(tag))),
  ),
  allergens: v.optional(allergensSchema),
  mainIngredientId: v.optional(recipe.mainIngredientId),
  rawProtein: v.optional(recipe.rawProtein),
  servingsPerLoad: v.optional(recipe.servingsPerLoad),
  isIndivisible: v.optional(recipe.isIndivisible, false),
  tempC: v.nullish(recipe.tempC),
  doneTempF: v.optional(recipe.doneTempF),
  prepMin: v.optional(recipe.prepMin, 0),
  waitMin: v.optional(recipe.waitMin, 0),
  shakeAtMin: zeroAsNullSchema,
  ingredients: v.array(recipeIngredientRecordSchema),
  steps: v.pipe(v.array(stepRecordSchema), v.nonEmpty()),
  nutrition: v.nullish(recipe.nutrition, {}),
});
export type RecipeRecord = v.InferOutput<typeof recipeRecordSchema>;

export const ingredientRecordSchema = v.pipe(
  v.object({
    ...ingredient,
    plural: v.optional(ingredient.plural),
    parent: v.optional(ingredient.parent, null),
    aisle: v.fallback(ingredient.aisle, 'other'),
    allergens: allergensSchema,
    strictestDiet: v.fallback(ingredient.strictestDiet, 'omnivore'),
    rawProtein: v.optional(ingredient.rawProtein, null),
    isStaple: v.optional(ingredient.isStaple, false),
    isLiquid: v.optional(ingredient.isLiquid, false),
    gramsPerCup: v.optional(ingredient.gramsPerCup, null),
    gramsPerPiece: v.optional(ingredient.gramsPerPiece, null),
    gramsPerUnit: v.optional(ingredient.gramsPerUnit, {}),
    refusePercent: v.optional(ingredient.refusePercent, 0),
  }),
  v.transform((record): Ingredient => ({ ...record, plural: record.plural ?? record.name })),
);

import * as v from 'valibot';

import { nonNegativeNumberSchema } from '../schema-fields';

/** null means unknown, which is never displayed as 0. */
const nutrientValueSchema = v.nullish(nonNegativeNumberSchema, null);

export const nutritionSchema = v.object({
  kcal: nutrientValueSchema,
  proteinG: nutrientValueSchema,
  carbsG: nutrientValueSchema,
  fatG: nutrientValueSchema,
  saturatedFatG: nutrientValueSchema,
  fiberG: nutrientValueSchema,
  sugarG: nutrientValueSchema,
  sodiumMg: nutrientValueSchema,
});
export type Nutrition = v.InferOutput<typeof nutritionSchema>;

/** Values per 100 g of edible food, keyed by `Ingredient.nutrientRef`. */
export type NutrientTable = Record<string, Nutrition & { name: string }>;

import * as v from 'valibot';

import { nonEmptyStringSchema, positiveNumberSchema } from '../schema-fields';
import { AISLES, ALLERGENS, RAW_PROTEINS } from './enums';

/** A normalized dictionary entry. Ids are permanent, because pantries and lists store them. */
export const ingredientSchema = v.object({
  id: nonEmptyStringSchema,
  /** Singular American name. */
  name: nonEmptyStringSchema,
  /** Equal to `name` for a mass noun such as "broccoli". */
  plural: nonEmptyStringSchema,
  synonyms: v.array(nonEmptyStringSchema),
  /** Ids that can replace this ingredient without changing a cook time. One direction, one hop. */
  substitutes: v.array(nonEmptyStringSchema),
  /** Id of the food of which this is a cut or variety. */
  parent: v.nullable(nonEmptyStringSchema),
  aisle: v.picklist(AISLES),
  /** null means unknown, which counts as containing every allergen. */
  allergens: v.nullable(v.array(v.picklist(ALLERGENS))),
  strictestDiet: v.picklist(['vegan', 'vegetarian', 'pescatarian', 'omnivore']),
  rawProtein: v.nullable(v.picklist(RAW_PROTEINS)),
  /** Salt, pepper, plain cooking oil or water: counts as present in every pantry. */
  isStaple: v.boolean(),
  /** In metric, cups of a liquid convert to ml and cups of a solid to grams. */
  isLiquid: v.boolean(),
  /** "ciqual:36023" or "usda:01001". */
  nutrientRef: v.nullable(nonEmptyStringSchema),
  /** Edible grams in one US cup. */
  gramsPerCup: v.nullable(positiveNumberSchema),
  /** Grams of one whole item as bought, including refuse. */
  gramsPerPiece: v.nullable(positiveNumberSchema),
  /** Edible grams per count unit, such as `{ clove: 3 }`. */
  gramsPerUnit: v.record(v.string(), positiveNumberSchema),
  /** Bone, shell or peel as a percentage of the weight as bought. */
  refusePercent: v.pipe(v.number(), v.minValue(0), v.maxValue(99)),
});
export type Ingredient = v.InferOutput<typeof ingredientSchema>;

export type IngredientsById = ReadonlyMap<string, Ingredient>;

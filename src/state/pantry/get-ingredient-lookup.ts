import type { Catalog } from '../../domain/catalog/catalog';
import {
  createIngredientLookup,
  type IngredientLookup,
} from '../../domain/pantry/ingredient-lookup';

const lookupsByDictionary = new WeakMap<Catalog['ingredients'], IngredientLookup>();

/** One lookup per dictionary, so that its indexes are built once. */
export function getIngredientLookup({ ingredients }: Catalog): IngredientLookup {
  const lookup = lookupsByDictionary.get(ingredients) ?? createIngredientLookup(ingredients);
  lookupsByDictionary.set(ingredients, lookup);
  return lookup;
}

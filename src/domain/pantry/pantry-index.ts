import { indexById } from '../catalog/catalog';
import type { Ingredient, IngredientsById } from '../catalog/ingredient';

/** Maps the id that a recipe asks for to the pantry ingredient that satisfies it. */
export type PantryIndex = {
  /** The pantry's own ingredients. */
  ingredients: Ingredient[];
  /** The whole dictionary. */
  ingredientsById: IngredientsById;
  /** Each pantry ingredient and its ancestors: a russet potato is a potato. */
  stockedById: IngredientsById;
  /** The descendants of each pantry ingredient: "chicken" may or may not mean wings. */
  assumedById: IngredientsById;
};

/** Made from their parent, so they cannot replace it: an egg yields a white, not the reverse. */
const DERIVED_INGREDIENT_IDS: ReadonlySet<string> = new Set(
  `egg-white egg-yolk lemon-juice lemon-zest lime-juice lime-zest orange-juice orange-zest
  cooked-brown-rice cooked-couscous cooked-pasta cooked-quinoa cooked-rice`.split(/\s+/),
);

/** Nearest first. Terminates even if a downloaded dictionary has a parent cycle. */
function getAncestorIds(ingredient: Ingredient, ingredientsById: IngredientsById): string[] {
  const ancestorIds: string[] = [];
  let parentId = ingredient.parent;
  while (parentId !== null && !ancestorIds.includes(parentId)) {
    ancestorIds.push(parentId);
    parentId = ingredientsById.get(parentId)?.parent ?? null;
  }
  return ancestorIds;
}

export function createPantryIndex(
  ingredientIds: readonly string[],
  ingredientsById: IngredientsById,
): PantryIndex {
  const ingredients = ingredientIds.flatMap((id) => ingredientsById.get(id) ?? []);
  const pantryById = indexById(ingredients);

  const stockedById = new Map(pantryById);
  for (const ingredient of ingredients) {
    if (DERIVED_INGREDIENT_IDS.has(ingredient.id)) continue;
    for (const ancestorId of getAncestorIds(ingredient, ingredientsById)) {
      if (!stockedById.has(ancestorId)) stockedById.set(ancestorId, ingredient);
    }
  }

  const assumedById = new Map<string, Ingredient>();
  for (const ingredient of ingredientsById.values()) {
    for (const ancestorId of getAncestorIds(ingredient, ingredientsById)) {
      const ancestor = pantryById.get(ancestorId);
      if (ancestor && !ancestor.isStaple) assumedById.set(ingredient.id, ancestor);
    }
  }

  return { ingredients, ingredientsById, stockedById, assumedById };
}

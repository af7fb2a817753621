import { indexById } from '../catalog/catalog';
import type { Ingredient, IngredientsById } from '../catalog/ingredient';

/**
 * How an ingredient is satisfied. `stocked` is a pantry item or its ancestor: a russet potato is
 * a potato. `assumed` is a descendant of a pantry item: "chicken" may or may not mean wings.
 */
export type IngredientMatch = {
  kind: 'staple' | 'stocked' | 'assumed' | 'substituted';
  /** The staple or pantry ingredient that satisfies it. */
  source: Ingredient;
};

export type PantryIndex = {
  /** The pantry's own ingredients. */
  ingredients: Ingredient[];
  /** The whole dictionary. */
  ingredientsById: IngredientsById;
  /** Has an entry for every ingredient that is satisfied without a substitute. */
  matchesById: ReadonlyMap<string, IngredientMatch>;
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
  const matchesById = new Map<string, IngredientMatch>();

  for (const ingredient of ingredientsById.values()) {
    if (ingredient.isStaple) {
      matchesById.set(ingredient.id, { kind: 'staple', source: ingredient });
    } else if (ingredient.parent !== null) {
      const ancestor = getAncestorIds(ingredient, ingredientsById)
        .map((id) => pantryById.get(id))
        .find((candidate) => candidate && !candidate.isStaple);
      if (ancestor) matchesById.set(ingredient.id, { kind: 'assumed', source: ancestor });
    }
  }

  for (const source of ingredients) {
    const isDerived = DERIVED_INGREDIENT_IDS.has(source.id);
    const ancestorIds = isDerived ? [] : getAncestorIds(source, ingredientsById);
    for (const id of [source.id, ...ancestorIds]) matchesById.set(id, { kind: 'stocked', source });
  }

  return { ingredients, ingredientsById, matchesById };
}

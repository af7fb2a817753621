import type { Catalog } from '../catalog/catalog';
import { AISLE_LABELS } from '../catalog/labels';
import type { Recipe } from '../catalog/recipe';
import { groupByKey } from '../group-by-key';
import { groupByAisle } from '../pantry/group-by-aisle';
import { getItemIngredient, type ListLine } from './list-line';
import type { ShoppingItem } from './shopping-item';

export type ListSection = { key: string; title: string; recipe?: Recipe; lines: ListLine[] };

type CatalogIndexes = Pick<Catalog, 'recipesById' | 'ingredientsById'>;

export function getGroupTitle(
  recipeId: string | null,
  recipesById: Catalog['recipesById'],
): string {
  if (recipeId === null) return 'Manual items';
  return recipesById.get(recipeId)?.title ?? 'Recipe no longer available';
}

/** Recipes in the order they were added, then the manual items. */
export function groupListByRecipe(
  items: readonly ShoppingItem[],
  { recipesById, ingredientsById }: CatalogIndexes,
): ListSection[] {
  return [...groupByKey(items, (item) => item.recipeId)]
    .sort(([leftId], [rightId]) => Number(leftId === null) - Number(rightId === null))
    .map(([recipeId, groupItems]) => ({
      key: `recipe:${recipeId ?? ''}`,
      title: getGroupTitle(recipeId, recipesById),
      recipe: recipeId === null ? undefined : recipesById.get(recipeId),
      lines: groupItems.map((item) => ({
        items: [item],
        ingredient: getItemIngredient(item, ingredientsById),
      })),
    }));
}

/** A manual item is never merged, because its name may include an amount. */
function getMergeKey({ id, recipeId, ingredientId }: ShoppingItem): string {
  return recipeId === null || ingredientId === null ? `item:${id}` : `ingredient:${ingredientId}`;
}

/** One line per ingredient across recipes. */
export function groupListByAisle(
  items: readonly ShoppingItem[],
  { ingredientsById }: CatalogIndexes,
): ListSection[] {
  // Ids are names, so sorting by key puts lemons, lemon juice and lemon zest together.
  const groups = [...groupByKey(items, getMergeKey)].sort(([left], [right]) =>
    left < right ? -1 : 1,
  );
  const lines = groups.map(([, lineItems]) => ({
    items: lineItems,
    ingredient: getItemIngredient(lineItems[0], ingredientsById),
  }));
  return groupByAisle(lines).map((group) => ({
    key: `aisle:${group.aisle}`,
    title: AISLE_LABELS[group.aisle],
    lines: group.items,
  }));
}

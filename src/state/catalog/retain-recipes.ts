import { indexById } from '../../domain/catalog/catalog';
import type { Recipe } from '../../domain/catalog/recipe';
import { formatItemCount } from '../../domain/text/format-text';
import { listTogetherRecipeIds } from '../../domain/together/together-draft';
import type { AppContext } from '../app-context';
import { getRecipesById } from './selectors';

function getReferencedRecipeIds({ stores }: AppContext): Set<string> {
  const references = [
    ...stores.favorites.getState().items,
    ...stores.plan.getState().entries,
    ...stores.shoppingList.getState().items,
    ...stores.timers.getState().items,
    ...stores.cookSessions.getState().items,
  ];
  return new Set([
    ...references.flatMap(({ recipeId }) => recipeId ?? []),
    ...listTogetherRecipeIds(stores.together.getState()),
  ]);
}

/** Keeps a copy of each recipe that `nextRecipes` drops while the user's data refers to it. */
export function retainRemovedRecipes(
  app: AppContext,
  previousRecipes: Recipe[],
  nextRecipes: Recipe[],
): void {
  const referencedIds = getReferencedRecipeIds(app);
  const nextRecipesById = indexById(nextRecipes);
  const { items } = app.stores.retainedRecipes.getState();
  const retainedRecipes = [...indexById([...items, ...previousRecipes]).values()].filter(
    ({ id }) => referencedIds.has(id) && !nextRecipesById.has(id),
  );
  if (items.length > 0 || retainedRecipes.length > 0) {
    app.stores.retainedRecipes.setState({ items: retainedRecipes });
  }
}

function listMissingRecipeIds(app: AppContext): string[] {
  const recipesById = getRecipesById(app);
  return [...getReferencedRecipeIds(app)].filter((id) => !recipesById.has(id));
}

/** Reports referenced recipes that have no copy on the device, as after the loss of the cache. */
export function reportMissingRecipes(app: AppContext): void {
  const missingCount = listMissingRecipeIds(app).length;
  const problem = {
    kind: 'missing-recipes',
    label: formatItemCount(missingCount, 'recipe'),
  } as const;
  app.stores.storageProblems.setState(({ items }) => {
    const others = items.filter(({ kind }) => kind !== problem.kind);
    return { items: missingCount > 0 ? [...others, problem] : others };
  });
}

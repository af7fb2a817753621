import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Recipe } from '../../domain/catalog/recipe';
import type { Collection } from '../../domain/discovery/collections';
import { useCatalog, useRecipesById } from '../catalog/selectors';
import { useApp } from '../use-app';

/** The recipes of `collection`, before filters and diet settings. Favorites are newest first. */
export function useCollectionRecipes(collection: Collection): Recipe[] {
  const { recipes } = useCatalog();
  const recipesById = useRecipesById();
  const favorites = useStore(useApp().stores.favorites).items;

  return useMemo(() => {
    if (collection === 'for-you') return recipes;
    if (collection === 'favorites') {
      return favorites.flatMap(({ recipeId }) => recipesById.get(recipeId) ?? []).reverse();
    }
    return recipes.filter(({ category }) => category === collection);
  }, [collection, recipes, recipesById, favorites]);
}

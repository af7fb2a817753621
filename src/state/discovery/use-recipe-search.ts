import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { Recipe } from '../../domain/catalog/recipe';
import type { TextSearch } from '../../domain/discovery/text-search';
import { useCatalog } from '../catalog/selectors';
import { loadRecipeSearch } from './load-recipe-search';

/**
 * The recipes that match `query`, by relevance. Returns every recipe for an empty query, and during
 * the moment after mounting in which the index is still being built.
 */
export function useRecipeSearch(query: string): Recipe[] {
  const catalog = useCatalog();
  const deferredQuery = useDeferredValue(query);
  const [searchRecipes, setSearchRecipes] = useState<TextSearch<Recipe> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadRecipeSearch(catalog).then((loadedSearch) => {
      if (isCurrent) setSearchRecipes(() => loadedSearch);
    });
    return () => {
      isCurrent = false;
    };
  }, [catalog]);

  return useMemo(
    () => searchRecipes?.(deferredQuery) ?? catalog.recipes,
    [searchRecipes, deferredQuery, catalog],
  );
}

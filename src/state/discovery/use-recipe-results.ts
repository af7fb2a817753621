import { useMemo, useState } from 'react';

import type { Recipe } from '../../domain/catalog/recipe';
import { meetsRestrictions } from '../../domain/catalog/restrictions';
import { matchesFilters } from '../../domain/discovery/filters';
import { useSettings } from '../settings';
import { useFilters } from './filters';

/** The results that conflict with the user's diet preferences or avoided allergens. */
export type DietConflicts = { count: number; areShown: boolean; toggleVisibility(): void };

/** Hides the diet conflicts among `recipes` until the user asks for them. */
export function useDietFilter(recipes: Recipe[]) {
  const settings = useSettings();
  const [areShown, setAreShown] = useState(false);

  const compliantRecipes = useMemo(
    () => recipes.filter((recipe) => meetsRestrictions(recipe, settings)),
    [recipes, settings],
  );

  const dietConflicts: DietConflicts = {
    count: recipes.length - compliantRecipes.length,
    areShown,
    toggleVisibility: () => setAreShown(!areShown),
  };
  return { results: areShown ? recipes : compliantRecipes, dietConflicts };
}

/** Applies the search filters to `recipes`, then `useDietFilter`. */
export function useRecipeResults(recipes: Recipe[]) {
  const filters = useFilters();
  const filteredRecipes = useMemo(
    () => recipes.filter((recipe) => matchesFilters(recipe, filters)),
    [recipes, filters],
  );
  return useDietFilter(filteredRecipes);
}

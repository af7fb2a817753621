import { useMemo, useState } from 'react';

import type { Recipe } from '../../domain/catalog/recipe';
import { meetsRestrictions } from '../../domain/catalog/restrictions';
import { matchesFilters } from '../../domain/discovery/filters';
import { useSettings } from '../settings';
import { useFilters } from './filters';

/** The results that conflict with the user's diet preferences or avoided allergens. */
export type DietConflicts = { count: number; areShown: boolean; toggleVisibility(): void };

/** Applies the filters to `recipes` and hides diet conflicts until the user asks for them. */
export function useRecipeResults(recipes: Recipe[]) {
  const filters = useFilters();
  const settings = useSettings();
  const [areShown, setAreShown] = useState(false);

  const filteredRecipes = useMemo(
    () => recipes.filter((recipe) => matchesFilters(recipe, filters)),
    [recipes, filters],
  );
  const compliantRecipes = useMemo(
    () => filteredRecipes.filter((recipe) => meetsRestrictions(recipe, settings)),
    [filteredRecipes, settings],
  );

  const dietConflicts: DietConflicts = {
    count: filteredRecipes.length - compliantRecipes.length,
    areShown,
    toggleVisibility: () => setAreShown(!areShown),
  };
  return { results: areShown ? filteredRecipes : compliantRecipes, dietConflicts };
}

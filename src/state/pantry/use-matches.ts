import { useMemo } from 'react';

import { hasAccess } from '../../domain/entitlement/access';
import { findMatches } from '../../domain/pantry/find-matches';
import { createLineMatcher } from '../../domain/pantry/line-matcher';
import { suggestPurchases } from '../../domain/pantry/suggest-purchases';
import { useCatalog } from '../catalog/selectors';
import { useTier } from '../entitlement/tier';
import { useSettings } from '../settings';
import { getIngredientLookup } from './get-ingredient-lookup';
import { usePantryIndex } from './use-pantry-index';

/** Matches the pantry against the recipes that the user can open, by the rules of their tier. */
export function useMatches(includesSubstitutes: boolean) {
  const catalog = useCatalog();
  const pantryIndex = usePantryIndex();
  const tier = useTier();
  const { dietPrefs, avoidedAllergens } = useSettings();

  return useMemo(() => {
    const unlockedRecipes = catalog.recipes.filter((recipe) => hasAccess(tier, recipe));
    // The ingredient index is cached by array identity, so the catalog's own array reuses it.
    const recipes =
      unlockedRecipes.length === catalog.recipes.length ? catalog.recipes : unlockedRecipes;
    const options = {
      isAdvanced: hasAccess(tier, 'advanced-matching'),
      includesSubstitutes,
      restrictions: { dietPrefs, avoidedAllergens },
      lookup: getIngredientLookup(catalog),
    };
    return {
      matches: findMatches(recipes, pantryIndex, options),
      listSuggestions: () => suggestPurchases(recipes, pantryIndex, options),
      matchLine: createLineMatcher(pantryIndex, options),
    };
  }, [catalog, pantryIndex, tier, includesSubstitutes, dietPrefs, avoidedAllergens]);
}

import { useDeferredValue, useMemo } from 'react';

import { applyRules, getConstraintRules } from '../../domain/discovery/eligibility';
import { useCatalog } from '../catalog/selectors';
import { useTier } from '../entitlement/tier';
import { useSettings } from '../settings';
import { useFilters } from './filters';

/** The recipes that the user's tier, diet settings and filters allow as suggestions. */
export function useEligibleRecipes() {
  const { recipes } = useCatalog();
  const tier = useTier();
  const restrictions = useSettings();
  // The filter sheet responds before the deck that it covers is ranked again.
  const filters = useDeferredValue(useFilters());

  return useMemo(
    () => applyRules(recipes, getConstraintRules({ tier, restrictions, filters })),
    [recipes, tier, restrictions, filters],
  );
}

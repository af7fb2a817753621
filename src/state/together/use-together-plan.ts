import { useMemo } from 'react';
import { useStore } from 'zustand';

import { buildTimeline, type TimelineResult } from '../../domain/together/build-timeline';
import { type ResolvedSelection, resolveSelection } from '../../domain/together/resolve-selection';
import { useCatalog, useChart, useRecipesById } from '../catalog/selectors';
import { useTier } from '../entitlement/tier';
import { useSettings } from '../settings';
import { useApp } from '../use-app';

type TogetherPlan = {
  entries: ResolvedSelection[];
  result: TimelineResult | { status: 'loading' } | { status: 'unavailable-dish' };
};

/** The selected dishes and their timeline under the current settings and catalog. */
export function useTogetherPlan(): TogetherPlan {
  const { stores } = useApp();
  const selections = useStore(stores.together, (state) => state.dishes);
  const preferences = useStore(stores.recipePreferences).items;
  const recipesById = useRecipesById();
  const { ingredientsById } = useCatalog();
  const chart = useChart();
  const settings = useSettings();
  const tier = useTier();

  return useMemo(() => {
    if (chart.length === 0 && selections.some(({ source }) => source === 'chart')) {
      return { entries: [], result: { status: 'loading' } };
    }
    const sources = { recipesById, ingredientsById, chart, preferences, settings, tier };
    const entries = selections.map((selection) => resolveSelection(selection, sources));
    const dishes = entries.flatMap(({ dish }) => dish ?? []);
    if (dishes.length < entries.length) return { entries, result: { status: 'unavailable-dish' } };
    return { entries, result: buildTimeline(dishes, settings.fryer, settings) };
  }, [selections, recipesById, ingredientsById, chart, preferences, settings, tier]);
}

import { useStore } from 'zustand';

import { listDishMatches } from '../../domain/together/dish-matches';
import { useChart } from '../catalog/selectors';
import { useRecipeSearch } from '../discovery/use-recipe-search';
import { useTier } from '../entitlement/tier';
import { useChartSearch } from '../fryer/use-chart-search';
import { useSettings } from '../settings';
import { useApp } from '../use-app';

export function useDishMatches(query: string) {
  const selectedDishes = useStore(useApp().stores.together).dishes;
  const settings = useSettings();
  const tier = useTier();
  const chart = useChart();
  const recipes = useRecipeSearch(query);
  const chartFoods = useChartSearch(query) ?? chart;
  return listDishMatches({ query, recipes, chartFoods }, { selectedDishes, settings, tier });
}

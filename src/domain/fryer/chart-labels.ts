import type { ChartFood, ChartGroup, ChartState } from './chart-food';

export const CHART_STATE_LABELS: Record<ChartState, string> = {
  fresh: 'Fresh',
  frozen: 'Frozen',
  reheated: 'Reheated',
};

export const CHART_GROUP_LABELS: Record<ChartGroup, string> = {
  poultry: 'Poultry',
  meat: 'Meat',
  seafood: 'Seafood',
  vegetables: 'Vegetables',
  potatoes: 'Potatoes',
  meatless: 'Meatless',
  snacks: 'Snacks',
  breakfast: 'Breakfast',
  baked: 'Baking',
  fruit: 'Fruit',
};

export function formatChartSource({ source }: ChartFood): string {
  return source === null ? 'Estimate' : `Source: ${source}`;
}

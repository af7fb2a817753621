import { CHART_GROUPS, type ChartFood, type ChartGroup, type ChartState } from './chart-food';

/** null matches every value. */
export type ChartFilter = { state: ChartState | null; group: ChartGroup | null };

export const EMPTY_CHART_FILTER: ChartFilter = { state: null, group: null };

export type ChartListItem =
  | { type: 'heading'; key: string; group: ChartGroup }
  | { type: 'food'; key: string; food: ChartFood };

export function filterChart(
  foods: readonly ChartFood[],
  { state, group }: ChartFilter,
): ChartFood[] {
  return foods.filter(
    (food) => (state === null || food.state === state) && (group === null || food.group === group),
  );
}

export function listFoodItems(foods: readonly ChartFood[]): ChartListItem[] {
  return foods.map((food) => ({ type: 'food', key: food.id, food }));
}

/** Lists each nonempty group as a heading followed by its foods. */
export function listGroupedItems(foods: readonly ChartFood[]): ChartListItem[] {
  return CHART_GROUPS.flatMap((group): ChartListItem[] => {
    const foodItems = listFoodItems(foods.filter((food) => food.group === group));
    if (foodItems.length === 0) return [];
    return [{ type: 'heading', key: `heading:${group}`, group }, ...foodItems];
  });
}

import { getQueryWords } from '../discovery/search-terms';
import { createTextSearch } from '../discovery/text-search';
import type { ChartFood } from './chart-food';
import { CHART_GROUP_LABELS, CHART_STATE_LABELS } from './chart-labels';

/** Returns the matching foods by relevance, or null when `query` has no searchable word. */
type ChartSearch = (query: string) => ChartFood[] | null;

export function createChartSearch(chart: readonly ChartFood[]): ChartSearch {
  const searchFoods = createTextSearch(chart, (food) => [
    food.name,
    food.synonyms,
    [CHART_STATE_LABELS[food.state], CHART_GROUP_LABELS[food.group]],
  ]);
  return (query) => (getQueryWords(query).length === 0 ? null : searchFoods(query));
}

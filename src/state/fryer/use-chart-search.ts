import { useMemo } from 'react';

import type { ChartFood } from '../../domain/fryer/chart-food';
import { createChartSearch } from '../../domain/fryer/chart-search';
import { useChart } from '../catalog/selectors';

/** The matching foods by relevance, or null when `query` has no searchable word. */
export function useChartSearch(query: string): ChartFood[] | null {
  const chart = useChart();
  const searchChart = useMemo(() => createChartSearch(chart), [chart]);
  return useMemo(() => searchChart(query), [searchChart, query]);
}

import { useStore } from 'zustand';

import { getActiveFilters } from '../../domain/discovery/active-filters';
import { EMPTY_FILTERS, type Filters } from '../../domain/discovery/filters';
import type { AppContext } from '../app-context';
import { useApp } from '../use-app';

/** The one set of filters that Search and Discover share. */
export function useFilters(): Filters {
  return useStore(useApp().stores.filters);
}

export function useActiveFilters() {
  return getActiveFilters(useFilters());
}

export function updateFilters(app: AppContext, changes: Partial<Filters>): void {
  app.stores.filters.setState(changes);
}

export function clearFilters(app: AppContext): void {
  updateFilters(app, EMPTY_FILTERS);
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { type Catalog, indexById } from '../../domain/catalog/catalog';
import type { Recipe } from '../../domain/catalog/recipe';
import type { ChartFood } from '../../domain/fryer/chart-food';
import type { PictureSource } from '../../ports/catalog';
import type { AppContext } from '../app-context';
import { useApp } from '../use-app';

type RecipesById = Catalog['recipesById'];

/** The recipes to browse and suggest, and the ingredient dictionary. */
export function useCatalog(): Catalog {
  return useStore(useApp().stores.catalog, (state) => state.catalog);
}

export function getCatalog(app: AppContext): Catalog {
  return app.stores.catalog.getState().catalog;
}

function mergeRetainedRecipes(catalog: Catalog, retainedRecipes: Recipe[]): RecipesById {
  if (retainedRecipes.length === 0) return catalog.recipesById;
  return indexById([...retainedRecipes, ...catalog.recipes]);
}

/** Resolves stored recipe ids, including those of recipes that have left the catalog. */
export function useRecipesById(): RecipesById {
  const catalog = useCatalog();
  const { items } = useStore(useApp().stores.retainedRecipes);
  return useMemo(() => mergeRetainedRecipes(catalog, items), [catalog, items]);
}

export function getRecipesById(app: AppContext): RecipesById {
  return mergeRetainedRecipes(getCatalog(app), app.stores.retainedRecipes.getState().items);
}

export function useChart(): ChartFood[] {
  return useApp().ports.bundledCatalog.getChart();
}

export function usePictureRevision(): number {
  return useStore(useApp().stores.catalog, (state) => state.pictureRevision);
}

export function usePictureSource(url: string): PictureSource | null {
  const app = useApp();
  // The store's pictureRevision changes when downloaded pictures become available.
  return useStore(
    app.stores.catalog,
    useShallow(() => app.ports.pictures.getSource(url)),
  );
}

import { useStore } from 'zustand';

import type { AppContext } from './app-context';
import { getTimestamp } from './get-timestamp';
import { useApp } from './use-app';

export function useIsFavorite(recipeId: string): boolean {
  return useStore(useApp().stores.favorites, ({ items }) =>
    items.some((favorite) => favorite.recipeId === recipeId),
  );
}

export function addFavorite(app: AppContext, recipeId: string): void {
  const { items } = app.stores.favorites.getState();
  if (items.some((favorite) => favorite.recipeId === recipeId)) return;
  app.stores.favorites.setState({ items: [...items, { recipeId, savedAt: getTimestamp(app) }] });
}

export function removeFavorite(app: AppContext, recipeId: string): void {
  app.stores.favorites.setState(({ items }) => ({
    items: items.filter((favorite) => favorite.recipeId !== recipeId),
  }));
}

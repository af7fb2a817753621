import type { DeckHistoryEntry, SwipeAction } from '../../domain/discovery/deck-history';
import type { AppContext } from '../app-context';
import { addFavorite, removeFavorite } from '../favorites';
import { getTimestamp } from '../get-timestamp';
import { showUndoToast } from '../toast';

/** `wasFavorite` lets an undo keep a favorite that was saved before the swipe. */
export type Swipe = DeckHistoryEntry & { wasFavorite: boolean };

function omitRecipe(history: DeckHistoryEntry[], recipeId: string): DeckHistoryEntry[] {
  return history.filter((entry) => entry.recipeId !== recipeId);
}

/** The history keeps one entry per recipe, oldest first. */
export function recordSwipe(app: AppContext, recipeId: string, action: SwipeAction): Swipe {
  const entry = { recipeId, action, at: getTimestamp(app) };
  const favorites = app.stores.favorites.getState().items;
  const wasFavorite = favorites.some((favorite) => favorite.recipeId === recipeId);

  app.stores.deckHistory.setState(({ items }) => ({
    items: [...omitRecipe(items, recipeId), entry],
  }));
  if (action === 'liked') addFavorite(app, recipeId);
  return { ...entry, wasFavorite };
}

export function undoSwipe(app: AppContext, { recipeId, action, wasFavorite }: Swipe): void {
  app.stores.deckHistory.setState(({ items }) => ({ items: omitRecipe(items, recipeId) }));
  if (action === 'liked' && !wasFavorite) removeFavorite(app, recipeId);
}

/** Clears likes and skips, keeps favorites, and offers an undo that keeps later swipes. */
export function resetDeckHistory(app: AppContext): void {
  const { deckHistory } = app.stores;
  const clearedEntries = deckHistory.getState().items;
  deckHistory.setState({ items: [] });

  showUndoToast(app, '“For You” history reset. Favorites kept.', () => {
    const laterEntries = deckHistory.getState().items;
    const laterIds = new Set(laterEntries.map((entry) => entry.recipeId));
    const restoredEntries = clearedEntries.filter((entry) => !laterIds.has(entry.recipeId));
    deckHistory.setState({ items: [...restoredEntries, ...laterEntries] });
  });
}

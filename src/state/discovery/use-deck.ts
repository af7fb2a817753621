import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { DeckHistoryEntry, SwipeAction } from '../../domain/discovery/deck-history';
import { fillDeck } from '../../domain/discovery/fill-deck';
import type { SwipedRecipe } from '../../domain/discovery/preference-model';
import { useCatalog } from '../catalog/selectors';
import { usePantryIndex } from '../pantry/use-pantry-index';
import { useApp } from '../use-app';
import { useTransitionableStore } from '../use-transitionable-store';
import { recordSwipe, type Swipe, undoSwipe } from './deck-actions';
import { useEligibleRecipes } from './use-eligible-recipes';

function useDeckCandidates(history: DeckHistoryEntry[]) {
  const { recipesById } = useCatalog();
  const { eligibleRecipes, blockingRule } = useEligibleRecipes();

  const candidates = useMemo(() => {
    const swipedIds = new Set(history.map((entry) => entry.recipeId));
    return eligibleRecipes.filter(({ id }) => !swipedIds.has(id));
  }, [eligibleRecipes, history]);
  const swipes = useMemo(
    () =>
      history.flatMap(({ recipeId, action }): SwipedRecipe[] => {
        const recipe = recipesById.get(recipeId);
        return recipe ? [{ recipe, action }] : [];
      }),
    [history, recipesById],
  );
  return { candidates, swipes, blockingRule };
}

/** The "For You" deck. A card stays in its position until it is swiped or becomes ineligible. */
export function useDeck() {
  const app = useApp();
  const history = useTransitionableStore(app.stores.deckHistory).items;
  const { candidates, swipes, blockingRule } = useDeckCandidates(history);
  const pantryIndex = usePantryIndex();
  const [seed] = useState(() => app.ports.system.getRandom());
  const [currentIds, setCurrentIds] = useState<string[]>([]);
  const [lastSwipe, setLastSwipe] = useState<Swipe | null>(null);

  const cards = useMemo(
    () => fillDeck({ currentIds, candidates, swipes, pantryIndex, seed }),
    [currentIds, candidates, swipes, pantryIndex, seed],
  );
  const cardIds = cards.map(({ id }) => id);
  if (!shallow(cardIds, currentIds)) setCurrentIds(cardIds);

  /** While this is true, `cards` and `undoableSwipe` are out of date. */
  function hasUnrenderedSwipe(): boolean {
    return app.stores.deckHistory.getState().items !== history;
  }

  function swipeCard(recipeId: string, action: SwipeAction): void {
    setLastSwipe(recordSwipe(app, recipeId, action));
  }

  function undoLastSwipe(): void {
    if (!lastSwipe) return;
    undoSwipe(app, lastSwipe);
    setCurrentIds([lastSwipe.recipeId, ...cardIds]);
    setLastSwipe(null);
  }

  // A reset removes the swipe from the history, which leaves nothing to undo.
  const newestSwipe = swipes.at(-1);
  const isUndoable = newestSwipe?.recipe.id === lastSwipe?.recipeId;
  const undoableSwipe = isUndoable ? newestSwipe : undefined;

  return {
    cards,
    pantryIndex,
    blockingRule,
    undoableSwipe,
    hasUnrenderedSwipe,
    swipeCard,
    undoLastSwipe,
  };
}

export type Deck = ReturnType<typeof useDeck>;

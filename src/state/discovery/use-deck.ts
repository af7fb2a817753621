import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { SwipeAction } from '../../domain/discovery/deck-history';
import { fillDeck } from '../../domain/discovery/fill-deck';
import type { SwipedRecipe } from '../../domain/discovery/preference-model';
import { useCatalog } from '../catalog/selectors';
import { usePantryIndex } from '../pantry/use-pantry-index';
import { useApp } from '../use-app';
import { recordSwipe, type Swipe, undoSwipe } from './deck-actions';
import { useEligibleRecipes } from './use-eligible-recipes';

function useDeckCandidates() {
  const { recipesById } = useCatalog();
  const history = useStore(useApp().stores.deckHistory).items;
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
  const { candidates, swipes, blockingRule } = useDeckCandidates();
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

  return { cards, pantryIndex, blockingRule, undoableSwipe, swipeCard, undoLastSwipe };
}

export type Deck = ReturnType<typeof useDeck>;

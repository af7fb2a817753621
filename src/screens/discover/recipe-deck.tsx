import Heart from '@lucide/icons/icons/heart';
import Undo2 from '@lucide/icons/icons/undo-2';
import X from '@lucide/icons/icons/x';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import type { SwipeAction } from '../../domain/discovery/deck-history';
import { getPantryCoverage } from '../../domain/pantry/pantry-coverage';
import { useAppNavigation } from '../../navigation/routes';
import type { Deck } from '../../state/discovery/use-deck';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { useFontScale } from '../../ui/font-scale';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';
import { CardContent } from './card-content';
import { type CardPosition, NEXT_CARD_OFFSET } from './card-props';
import { DeckCard } from './deck-card';
import { EmptyDeck } from './empty-deck';
import { SurpriseButton } from './surprise-button';

/** At a font scale of 1. */
const MIN_CARD_HEIGHT = 190;

const ACTION_LABELS = { liked: 'Saved', skipped: 'Skipped' };

export function RecipeDeck({ deck }: { deck: Deck }) {
  const { cards, pantryIndex, blockingRule, undoableSwipe } = deck;
  const navigation = useAppNavigation();
  const { isLandscape, isShort } = useWindowLayout();
  const [topCard, nextCard] = cards;
  // A card that joins behind the top card mounts after the swipe has responded.
  const deferredCards = useDeferredValue(cards);
  const minHeight = MIN_CARD_HEIGHT * useFontScale();
  const hasSideButtons = isLandscape && isShort;
  const [announcement, setAnnouncement] = useState('');

  function swipeTopCard(action: SwipeAction) {
    if (!topCard) return;
    deck.swipeCard(topCard.id, action);
    const nextText = nextCard ? `Next: ${nextCard.title}.` : 'No cards left.';
    setAnnouncement(`${ACTION_LABELS[action]}. ${nextText}`);
  }

  function undoLastSwipe() {
    deck.undoLastSwipe();
    setAnnouncement('Swipe undone.');
  }

  // One keyed list, back to front, so that each card animates from one position to the next.
  const stack: { recipe: Recipe; position: CardPosition }[] = [];
  if (nextCard && deferredCards.includes(nextCard))
    stack.push({ recipe: nextCard, position: 'next' });
  if (topCard) stack.push({ recipe: topCard, position: 'top' });
  if (undoableSwipe) stack.push({ recipe: undoableSwipe.recipe, position: undoableSwipe.action });

  return (
    <Column
      role="region"
      aria-label="For You"
      style={[styles.deck, hasSideButtons && styles.horizontalDeck]}
    >
      <View style={[styles.stack, hasSideButtons && LAYOUT_STYLES.fill, { minHeight }]}>
        {!topCard && <EmptyDeck blockingRule={blockingRule} />}
        {stack.map(({ recipe, position }) => (
          <DeckCard
            key={recipe.id}
            position={position}
            // Not a transition: until its commit, the next input would apply to the swiped card.
            onSwipe={swipeTopCard}
            onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
          >
            <CardContent recipe={recipe} coverage={getPantryCoverage(recipe, pantryIndex)} />
          </DeckCard>
        ))}
        {undoableSwipe && (
          <IconButton
            variant="secondary"
            icon={Undo2}
            label="Undo last swipe"
            onPress={undoLastSwipe}
            style={styles.undoButton}
          />
        )}
      </View>
      <Row gap="md" style={hasSideButtons && LAYOUT_STYLES.fill}>
        <IconButton
          variant="secondary"
          size="large"
          icon={X}
          label="Skip"
          disabled={!topCard}
          onPress={() => swipeTopCard('skipped')}
        />
        <SurpriseButton
          collection="for-you"
          variant={topCard ? 'primary' : 'secondary'}
          size="large"
          style={[LAYOUT_STYLES.fill, styles.surpriseButton]}
        />
        <IconButton
          variant="secondary"
          size="large"
          icon={Heart}
          color="accent"
          label="Save"
          disabled={!topCard}
          onPress={() => swipeTopCard('liked')}
        />
      </Row>
      <Announcement message={announcement} />
    </Column>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, gap: NEXT_CARD_OFFSET + SPACING.md },
  horizontalDeck: { flexDirection: 'row' },
  stack: { flexGrow: 1, zIndex: 1 },
  undoButton: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  surpriseButton: { paddingHorizontal: SPACING.sm },
});

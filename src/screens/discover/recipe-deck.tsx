import Heart from 'lucide-react-native/icons/heart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import type { SwipedRecipe } from '../../domain/discovery/preference-model';
import type { Deck } from '../../state/discovery/use-deck';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { LAYOUT_STYLES, Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { EmptyDeck } from './empty-deck';
import { SurpriseButton } from './surprise-button';
import { type CardPosition, NEXT_CARD_OFFSET, SwipeCard } from './swipe-card';

const MIN_PICTURE_HEIGHT = 120;
const MIN_DETAILS_HEIGHT = 100;

function formatSwipeAnnouncement({ recipe, action }: SwipedRecipe, topCard?: Recipe): string {
  const outcome = `${action === 'liked' ? 'Saved' : 'Skipped'} ${recipe.title}.`;
  return topCard ? `${outcome} Next: ${topCard.title}.` : outcome;
}

export function RecipeDeck({ deck }: { deck: Deck }) {
  const { cards, blockingRule, undoableSwipe, swipeTopCard, undoLastSwipe } = deck;
  const [topCard, nextCard] = cards;
  const minHeight = MIN_PICTURE_HEIGHT + MIN_DETAILS_HEIGHT * useWindowDimensions().fontScale;

  // One keyed list, back to front, so that each card animates from one position to the next.
  const stack: { recipe: Recipe; position: CardPosition }[] = [];
  if (nextCard) stack.push({ recipe: nextCard, position: 'next' });
  if (topCard) stack.push({ recipe: topCard, position: 'top' });
  if (undoableSwipe) stack.push({ recipe: undoableSwipe.recipe, position: undoableSwipe.action });

  return (
    <View role="region" aria-label="For You" style={styles.deck}>
      <View style={[styles.stack, { minHeight }]}>
        {!topCard && <EmptyDeck blockingRule={blockingRule} />}
        {stack.map(({ recipe, position }) => (
          <SwipeCard key={recipe.id} recipe={recipe} position={position} onSwipe={swipeTopCard} />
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
      <Row gap="md">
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
      <Announcement
        message={undoableSwipe ? formatSwipeAnnouncement(undoableSwipe, topCard) : ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, gap: NEXT_CARD_OFFSET + SPACING.md },
  stack: { flexGrow: 1, zIndex: 1 },
  undoButton: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  surpriseButton: { paddingHorizontal: SPACING.sm },
});

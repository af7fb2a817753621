import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { StyleSheet } from 'react-native';

import type { Ingredient } from '../../domain/catalog/ingredient';
import type { PurchaseSuggestion } from '../../domain/pantry/suggest-purchases';
import { addToPantryWithUndo } from '../../state/pantry/pantry-actions';
import { addManualItem } from '../../state/shopping/edit-list';
import { showToast } from '../../state/toast';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';

type PurchaseSuggestionsProps = {
  /** A function, so that the work waits until this row is scrolled into view. */
  listSuggestions(): PurchaseSuggestion[];
};

export function PurchaseSuggestions({ listSuggestions }: PurchaseSuggestionsProps) {
  const app = useApp();
  const colors = useColors();
  const suggestions = listSuggestions();
  if (suggestions.length === 0) return null;

  function addToList({ plural }: Ingredient) {
    const result = addManualItem(app, plural);
    showToast(app, result.status === 'valid' ? `Added ${plural} to your list` : result.message);
  }

  return (
    <Card gap="sm" style={[styles.card, { backgroundColor: colors.fill }]}>
      <Heading>Get more matches</Heading>
      {suggestions.map(({ ingredient, newMatchCount }) => (
        <Row key={ingredient.id} wraps>
          <Text style={styles.label}>
            Add <Text variant="bodyStrong">{ingredient.plural}</Text>: {newMatchCount}&nbsp;more
          </Text>
          <Row>
            <Button
              label="I have it"
              aria-label={`I have it: ${ingredient.plural}`}
              onPress={() => addToPantryWithUndo(app, ingredient)}
            />
            <IconButton
              variant="secondary"
              icon={ShoppingBasket}
              label={`Add ${ingredient.plural} to list`}
              onPress={() => addToList(ingredient)}
            />
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});

import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';

import { getCommonIngredients } from '../../domain/pantry/common-ingredients';
import { useCatalog } from '../../state/catalog/selectors';
import { addToPantry, deleteFromPantry } from '../../state/pantry/pantry-actions';
import { usePantryIngredientIds } from '../../state/pantry/use-pantry-index';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function CommonItems({ onToggle }: { onToggle(): void }) {
  const app = useApp();
  const pantryIds = usePantryIngredientIds();
  const ingredients = getCommonIngredients(useCatalog().ingredientsById, useSettings());

  return (
    <Column gap="md" style={styles.container}>
      <Column gap="xs">
        <Heading>What’s in your kitchen?</Heading>
        <Text color="muted">Tap what you have, then see what you can cook.</Text>
      </Column>
      <Row wraps role="group" aria-label="Common items">
        {ingredients.map((ingredient) => {
          const isInPantry = pantryIds.includes(ingredient.id);
          return (
            <Chip
              key={ingredient.id}
              role="checkbox"
              icon={isInPantry ? Check : Plus}
              label={ingredient.plural}
              isSelected={isInPantry}
              onPress={() => {
                onToggle();
                if (isInPantry) deleteFromPantry(app, [ingredient.id]);
                else addToPantry(app, [ingredient]);
              }}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.sm } });

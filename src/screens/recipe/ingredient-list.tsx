import Check from '@lucide/icons/icons/check';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { formatIngredient } from '../../domain/amounts/format-ingredient';
import { localizeText } from '../../domain/amounts/localize-text';
import { scaleAmount } from '../../domain/amounts/scale-amount';
import type { RecipeIngredient } from '../../domain/catalog/recipe';
import type { CookPlan } from '../../domain/cooking/cook-plan';
import { formatExtraServingsNote } from '../../domain/cooking/format-cook-plan';
import { hasIngredient } from '../../domain/pantry/pantry-coverage';
import { useCatalog } from '../../state/catalog/selectors';
import { updateRecipePreferences } from '../../state/cooking/recipe-preferences';
import { usePantryIndex } from '../../state/pantry/use-pantry-index';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { IconText } from '../../ui/icon';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { ServingsStepper } from '../../ui/servings-stepper';
import { Heading, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';

function IngredientRow({ line, isInPantry }: { line: RecipeIngredient; isInPantry: boolean }) {
  const colors = useColors();
  const settings = useSettings();
  const ingredient = useCatalog().ingredientsById.get(line.ingredientId);
  const { amountText, name } = formatIngredient(line, settings.units, ingredient);
  const noteText = line.note ? `, ${localizeText(line.note, settings)}` : '';

  return (
    <Row accessible wraps role="listitem" style={[styles.row, { borderColor: colors.line }]}>
      <Text variant="bodyStrong" style={styles.amount}>
        {amountText}
      </Text>
      <Text style={styles.name}>
        {name}
        <Text color="muted">{line.optional ? `${noteText} (optional)` : noteText}</Text>
      </Text>
      {isInPantry && !ingredient?.isStaple && (
        <IconText icon={Check} color="good">
          Have
        </IconText>
      )}
    </Row>
  );
}

export function IngredientList({ plan }: { plan: CookPlan }) {
  const { recipe, requestedServings, servings } = plan;
  const extraServingsNote = formatExtraServingsNote(recipe, requestedServings);
  const app = useApp();
  const pantryIndex = usePantryIndex();
  // The rows start below the fold on a phone, so the recipe opens a moment before them.
  const hasRows = useDeferredValue(true, false);
  return (
    <Column gap="xs">
      <Row wraps style={LAYOUT_STYLES.spaceBetween}>
        <Heading>Ingredients</Heading>
        <ServingsStepper
          value={requestedServings}
          onChange={(value) => updateRecipePreferences(app, recipe.id, { servings: value })}
        />
      </Row>
      {extraServingsNote !== null && (
        <Text variant="caption" color="muted">
          {extraServingsNote}
        </Text>
      )}
      <Column role="list" aria-label="Ingredients">
        {hasRows &&
          recipe.ingredients.map((line, index) => (
            <IngredientRow
              key={index}
              line={scaleAmount(line, servings, recipe.baseServings)}
              isInPantry={hasIngredient(pantryIndex, line.ingredientId)}
            />
          ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, paddingVertical: SPACING.sm, borderBottomWidth: 1 },
  amount: { minWidth: 68 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});

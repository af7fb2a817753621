import { StyleSheet } from 'react-native';

import { formatNutrient } from '../../domain/catalog/labels';
import type { Nutrition } from '../../domain/catalog/nutrition';
import type { Recipe } from '../../domain/catalog/recipe';
import { formatAllergens } from '../../domain/catalog/restrictions';
import { capitalizeText } from '../../domain/text/format-text';
import { Badge } from '../../ui/badge';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const NUTRIENTS: { key: keyof Nutrition; label: string; unit: string }[] = [
  { key: 'kcal', label: 'Calories', unit: 'kcal' },
  { key: 'proteinG', label: 'Protein', unit: 'g' },
  { key: 'carbsG', label: 'Carbs', unit: 'g' },
  { key: 'fatG', label: 'Fat', unit: 'g' },
  { key: 'saturatedFatG', label: 'Sat. fat', unit: 'g' },
  { key: 'fiberG', label: 'Fiber', unit: 'g' },
  { key: 'sugarG', label: 'Sugar', unit: 'g' },
  { key: 'sodiumMg', label: 'Sodium', unit: 'mg' },
];

function formatAllergenStatement({ allergens }: Recipe): string {
  if (allergens === null) return 'Allergens are unknown.';
  if (allergens.length === 0) return 'None of the 14 major allergens is listed.';
  return `Contains ${formatAllergens(allergens)}.`;
}

export function NutritionSection({ recipe }: { recipe: Recipe }) {
  return (
    <Column gap="md" role="group" aria-label="Nutrition per serving">
      <Heading>Nutrition per serving</Heading>
      <Card style={styles.grid}>
        {NUTRIENTS.map(({ key, label, unit }) => (
          <Column key={key} accessible style={styles.cell}>
            <Text variant="bodyStrong">{formatNutrient(recipe.nutrition[key], unit)}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Card>
      <Row wraps gap="xs">
        {recipe.dietTags.map((tag) => (
          <Badge key={tag} tone="good" label={capitalizeText(tag)} />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {`${formatAllergenStatement(recipe)} Brands differ, so check labels.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingRight: 0 },
  cell: { minWidth: '25%', paddingRight: SPACING.xs },
});

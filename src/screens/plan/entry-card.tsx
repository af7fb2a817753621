import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RecipePicture } from '../../containers/recipe-picture';
import { formatRestrictionWarning } from '../../domain/catalog/restrictions';
import type { PlanEntry } from '../../domain/plan/plan';
import { capitalizeText, formatItemCount } from '../../domain/text/format-text';
import { useRecipesById } from '../../state/catalog/selectors';
import { useSettings } from '../../state/settings';
import { Badge } from '../../ui/badge';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';

export const MISSING_RECIPE_TITLE = 'Recipe unavailable';

type EntryCardProps = {
  entry: PlanEntry;
  showsSlotName?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function EntryCard({ entry, showsSlotName, trailing, style }: EntryCardProps) {
  const settings = useSettings();
  const recipe = useRecipesById().get(entry.recipeId);
  const warning = recipe ? formatRestrictionWarning(recipe, settings) : null;

  return (
    <Card gap="xs" style={[styles.card, style]}>
      <Row>
        {recipe && <RecipePicture recipe={recipe} size="thumbnail" style={styles.thumbnail} />}
        <Column style={LAYOUT_STYLES.fill}>
          {showsSlotName && (
            <Text variant="label" color="muted">
              {capitalizeText(entry.slot)}
            </Text>
          )}
          <Text variant="captionStrong">{recipe?.title ?? MISSING_RECIPE_TITLE}</Text>
          <Text variant="caption" color="muted">
            {formatItemCount(entry.servings, 'serving')}
          </Text>
          {entry.isDoublePortion && (
            <Text variant="caption" color="muted">
              2 per person
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      {warning !== null && <Badge tone="warning" label={warning} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADIUS.md },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.sm },
});

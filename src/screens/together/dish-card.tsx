import X from '@lucide/icons/icons/x';
import { StyleSheet } from 'react-native';

import { RecipeBadges } from '../../containers/recipe-badges';
import { RestrictionBadge } from '../../containers/restriction-warning';
import { formatExtraServingsNote } from '../../domain/cooking/format-cook-plan';
import type { ResolvedSelection } from '../../domain/together/resolve-selection';
import { removeTogetherDish, setTogetherServings } from '../../state/together/together-actions';
import { useApp } from '../../state/use-app';
import { IconButton } from '../../ui/button';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { ServingsStepper } from '../../ui/servings-stepper';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { DishThumbnail } from './dish-thumbnail';

export function DishCard({ selection, recipe, chartFood, dish }: ResolvedSelection) {
  const app = useApp();
  const name = dish?.name ?? recipe?.title ?? 'Unknown dish';
  const extraServingsNote = recipe && formatExtraServingsNote(recipe, selection.servings);

  return (
    <Card role="group" aria-label={name} gap="sm" style={styles.card}>
      <Row gap="md">
        <DishThumbnail recipe={recipe} />
        <Column style={LAYOUT_STYLES.fill}>
          <Text variant="bodyStrong">{name}</Text>
          {recipe && <RecipeBadges recipe={recipe} />}
          {chartFood && <RestrictionBadge food={chartFood} />}
        </Column>
        <IconButton
          icon={X}
          color="muted"
          label={`Remove ${name}`}
          onPress={() => removeTogetherDish(app, selection)}
        />
      </Row>
      {dish ? (
        <Row wraps gap="md">
          <ServingsStepper
            value={selection.servings}
            onChange={(servings) => setTogetherServings(app, selection, servings)}
          />
          {dish.batchCount > 1 && (
            <Text variant="caption" color="muted">
              {dish.batchCount} batches
            </Text>
          )}
          {extraServingsNote !== null && (
            <Text variant="caption" color="muted" style={LAYOUT_STYLES.shrink}>
              {extraServingsNote}
            </Text>
          )}
        </Row>
      ) : (
        <Text variant="caption" color="danger">
          This dish isn’t available. Remove it to get a timeline.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, paddingRight: SPACING.xs } });

import { StyleSheet } from 'react-native';

import { RecipeBadges } from '../../containers/recipe-badges';
import { RecipePicture } from '../../containers/recipe-picture';
import type { Recipe } from '../../domain/catalog/recipe';
import { formatMealSummary } from '../../domain/plan/day-totals';
import type { PlanEntry } from '../../domain/plan/plan';
import { formatSlot } from '../../domain/plan/plan-dates';
import { capitalizeText } from '../../domain/text/format-text';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';

export function EntrySummary({ entry, recipe }: { entry: PlanEntry; recipe?: Recipe }) {
  return (
    <Row gap="md">
      {recipe && <RecipePicture recipe={recipe} size="thumbnail" style={styles.thumbnail} />}
      <Column gap="xs" style={LAYOUT_STYLES.fill}>
        <Text variant="bodyStrong">{capitalizeText(formatSlot(entry))}</Text>
        <Text variant="caption" color="muted">
          {recipe ? formatMealSummary(recipe) : 'This recipe is no longer in the cookbook.'}
        </Text>
        {recipe && <RecipeBadges recipe={recipe} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 80, height: 80, borderRadius: RADIUS.md } });

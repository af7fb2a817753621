import Clock from '@lucide/icons/icons/clock';
import Thermometer from '@lucide/icons/icons/thermometer';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecipePicture } from '../../containers/recipe-picture';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import { formatNutrient } from '../../domain/catalog/labels';
import type { Recipe } from '../../domain/catalog/recipe';
import type { PantryCoverage } from '../../domain/pantry/pantry-coverage';
import { formatMinutes } from '../../domain/text/format-duration';
import { formatItemCount } from '../../domain/text/format-text';
import { useSettings } from '../../state/settings';
import { Badge } from '../../ui/badge';
import { IconText } from '../../ui/icon';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';

/** In a lower window the details shrink to leave room for the picture. */
const COMPACT_MAX_HEIGHT = 640;

function formatCoverage({ haveCount, requiredCount }: PantryCoverage): string {
  return `You have ${haveCount} of ${formatItemCount(requiredCount, 'ingredient')}`;
}

export function CardContent({ recipe, coverage }: { recipe: Recipe; coverage: PantryCoverage }) {
  const { tempFirst } = useSettings();
  const { hasLargeText } = useWindowLayout();
  const isCompact = useWindowDimensions().height <= COMPACT_MAX_HEIGHT || hasLargeText;
  const { kcal } = recipe.nutrition;

  return (
    <Card style={styles.card}>
      <View style={LAYOUT_STYLES.fill}>
        <RecipePicture recipe={recipe} size="full" style={LAYOUT_STYLES.fill} />
        {coverage.hasNonStapleHit && (
          <Row style={styles.badgeOverlay}>
            <Badge tone="good" label={formatCoverage(coverage)} />
          </Row>
        )}
      </View>
      <Column gap="xs" style={isCompact ? styles.compactDetails : styles.details}>
        <Heading variant={isCompact ? 'heading' : 'headline'}>{recipe.title}</Heading>
        <Row wraps gap="md" style={styles.facts}>
          <IconText icon={Clock} color="muted">
            {formatMinutes(recipe.totalMin)}
          </IconText>
          <IconText icon={Thermometer} color="muted">
            {formatFryerTemperature(recipe.tempF, tempFirst, recipe.tempC)}
          </IconText>
          {!isCompact && kcal !== null && (
            <Text variant="caption" color="muted">
              {formatNutrient(kcal, 'kcal')}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    boxShadow: '0 6px 16px rgba(60, 35, 15, 0.08)',
  },
  badgeOverlay: { position: 'absolute', bottom: SPACING.md, left: SPACING.lg, right: SPACING.lg },
  details: { padding: SPACING.lg },
  compactDetails: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  facts: { rowGap: 0 },
});

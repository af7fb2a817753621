import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatRecipeSummary } from '../domain/catalog/labels';
import type { Recipe } from '../domain/catalog/recipe';
import { Card, Column, LAYOUT_STYLES } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useWindowLayout } from '../ui/window-layout';
import { RecipeBadges } from './recipe-badges';
import { RecipePicture } from './recipe-picture';

type RecipeRowProps = {
  recipe: Recipe;
  onPress(): void;
  /** Defaults to the total time and calories. */
  summary?: string;
  trailing?: ReactNode;
  /** Shown inside the card, below the touch target. */
  children?: ReactNode;
};

export function RecipeRow({ recipe, onPress, summary, trailing, children }: RecipeRowProps) {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card gap="sm" style={styles.card}>
      <Touchable onPress={onPress} style={[styles.row, hasLargeText && styles.stackedRow]}>
        <RecipePicture recipe={recipe} size="thumbnail" style={styles.thumbnail} />
        {hasLargeText && trailing}
        <Column style={[hasLargeText ? styles.stackedText : LAYOUT_STYLES.fill, styles.text]}>
          <Text variant="bodyStrong">{recipe.title}</Text>
          <Text variant="caption" color="muted">
            {summary ?? formatRecipeSummary(recipe)}
          </Text>
          <RecipeBadges recipe={recipe} />
        </Column>
        {!hasLargeText && trailing}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.md },
  text: { gap: 2 },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedText: { width: '100%' },
});

import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RecipeBadges } from '../../containers/recipe-badges';
import { RecipePicture } from '../../containers/recipe-picture';
import { formatRecipeSummary } from '../../domain/catalog/labels';
import type { Recipe } from '../../domain/catalog/recipe';
import { useAppNavigation } from '../../navigation/routes';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type RecipeTileProps = { recipe: Recipe; style: StyleProp<ViewStyle> };

export function RecipeTile({ recipe, style }: RecipeTileProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      style={[styles.tile, style]}
    >
      <Card style={styles.card}>
        <RecipePicture recipe={recipe} size="thumbnail" style={styles.picture} />
        <Column gap="xs" style={styles.details}>
          <Text variant="bodyStrong" style={styles.title}>
            {recipe.title}
          </Text>
          <Text variant="caption" color="muted">
            {formatRecipeSummary(recipe)}
          </Text>
          <RecipeBadges recipe={recipe} />
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.lg },
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  details: { padding: SPACING.md },
  title: { lineHeight: 20 },
});

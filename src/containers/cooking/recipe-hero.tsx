import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { BackButton } from '../back-button';
import { RecipePicture } from '../recipe-picture';
import { SCREEN_PADDING } from '../screen';
import { FavoriteButton } from './favorite-button';

type RecipeHeroProps = { recipe: Recipe; subtitle?: string; children: ReactNode };

/** A scrolling page that starts with the recipe's picture and title. */
export function RecipeHero({ recipe, subtitle, children }: RecipeHeroProps) {
  const colors = useColors();
  return (
    <View style={LAYOUT_STYLES.fill}>
      <Row style={styles.toolbar}>
        <BackButton variant="secondary" />
        <FavoriteButton recipeId={recipe.id} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled">
        <RecipePicture recipe={recipe} size="full" style={styles.picture} />
        <Column gap="lg" style={[styles.body, { backgroundColor: colors.background }]}>
          <Column gap="xs">
            <Heading level={1}>{recipe.title}</Heading>
            {subtitle !== undefined && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.lg,
    left: SPACING.lg,
    right: SPACING.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  picture: { width: '100%', aspectRatio: 3 / 2, maxHeight: 380 },
  body: {
    marginTop: -RADIUS.xl,
    padding: SCREEN_PADDING,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
});

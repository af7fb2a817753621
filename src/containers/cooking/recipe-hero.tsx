import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { BackButton } from '../back-button';
import { RecipePicture } from '../recipe-picture';
import { SCREEN_PADDING } from '../screen';
import { FavoriteButton } from './favorite-button';

/** Past this scroll offset, text would pass beneath the toolbar's buttons. */
const OPAQUE_TOOLBAR_OFFSET = 140;

type RecipeHeroProps = { recipe: Recipe; subtitle?: string; children: ReactNode };

/** A scrolling page that starts with the recipe's picture and title. */
export function RecipeHero({ recipe, subtitle, children }: RecipeHeroProps) {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  const opaqueStyle = { backgroundColor: colors.background, borderColor: colors.line };

  return (
    <View style={LAYOUT_STYLES.fill}>
      <Row style={[styles.toolbar, isScrolled && opaqueStyle]}>
        <BackButton variant="secondary" />
        {isScrolled && (
          <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={LAYOUT_STYLES.shrink}>
            {recipe.title}
          </Text>
        )}
        <FavoriteButton recipeId={recipe.id} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_TOOLBAR_OFFSET)
        }
      >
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
    width: '100%',
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  picture: { width: '100%', aspectRatio: 3 / 2, maxHeight: 380 },
  body: {
    marginTop: -RADIUS.xl,
    padding: SCREEN_PADDING,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
});

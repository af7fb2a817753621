import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/catalog/recipe';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useWindowLayout } from '../../ui/window-layout';
import { BackButton } from '../back-button';
import { RecipePicture } from '../recipe-picture';
import { Screen, SCREEN_PADDING } from '../screen';
import { FavoriteButton } from './favorite-button';

/** Past this scroll offset, text would pass beneath the toolbar's buttons. */
const OPAQUE_TOOLBAR_OFFSET = 140;

type RecipePageProps = {
  recipe: Recipe;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen with the recipe's picture above its title and `children`, or beside them in landscape. */
export function RecipePage({ recipe, subtitle, footer, children }: RecipePageProps) {
  const colors = useColors();
  const { isLandscape, isShort } = useWindowLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const opaqueStyle = { backgroundColor: colors.background, borderColor: colors.line };
  const isToolbarOpaque = isScrolled && !isLandscape;

  const toolbar = (
    <Row style={[styles.toolbar, isToolbarOpaque && opaqueStyle]}>
      <BackButton variant="secondary" />
      {isToolbarOpaque && (
        <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={LAYOUT_STYLES.shrink}>
          {recipe.title}
        </Text>
      )}
      <FavoriteButton recipeId={recipe.id} />
    </Row>
  );

  const picturePane = (
    <View style={[styles.picturePane, isShort && styles.narrowPicturePane]}>
      {toolbar}
      <RecipePicture recipe={recipe} size="full" style={styles.panePicture} />
    </View>
  );

  return (
    <Screen
      hidesHeader
      title={recipe.title}
      width={isLandscape ? 'wide' : 'readable'}
      sidePane={isLandscape && picturePane}
      footer={footer}
    >
      {!isLandscape && toolbar}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_TOOLBAR_OFFSET)
        }
      >
        {!isLandscape && <RecipePicture recipe={recipe} size="full" style={styles.picture} />}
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
    </Screen>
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
  picture: { width: '100%', aspectRatio: 3 / 2, maxHeight: 380, marginBottom: -RADIUS.xl },
  picturePane: { width: '45%', margin: SCREEN_PADDING, marginRight: SPACING.xs },
  narrowPicturePane: { width: '34%' },
  panePicture: { flex: 1, maxHeight: 504, borderRadius: RADIUS.xl },
  body: {
    padding: SCREEN_PADDING,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
});

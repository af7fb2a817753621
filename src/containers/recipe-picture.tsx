import { Image } from 'expo-image';
import { useDeferredValue } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Recipe } from '../domain/catalog/recipe';
import { usePictureSource } from '../state/catalog/selectors';
import { useColors } from '../ui/theme';

type RecipePictureProps = {
  recipe: Recipe;
  size: 'thumbnail' | 'full';
  /** Sets the dimensions and the corner radius. */
  style: StyleProp<ViewStyle>;
};

/** Decorative, because the recipe's title always accompanies it. */
export function RecipePicture({ recipe, size, style }: RecipePictureProps) {
  const source = usePictureSource(size === 'full' ? recipe.photoUrl : recipe.thumbnailUrl);
  // Thumbnails come by the dozen, so they mount just after the text beside them.
  const hasImage = useDeferredValue(true, size === 'full');
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().fill }, style]}>
      {hasImage && (
        <Image
          source={source}
          placeholder={recipe.placeholderUri ? { uri: recipe.placeholderUri } : null}
          placeholderContentFit="cover"
          recyclingKey={recipe.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

// Without pointerEvents a browser starts its own image drag instead of the swipe.
const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });

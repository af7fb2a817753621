import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Picture } from '../device/views/picture';
import type { Recipe } from '../domain/catalog/recipe';
import { usePictureRevision, usePictureSource } from '../state/catalog/selectors';
import { useColorStyle } from '../ui/color-style';

type RecipePictureProps = {
  recipe: Recipe;
  size: 'thumbnail' | 'full';
  /** Sets the dimensions and the corner radius. */
  style: StyleProp<ViewStyle>;
};

/** Decorative, because the recipe's title always accompanies it. */
export function RecipePicture({ recipe, size, style }: RecipePictureProps) {
  const source = usePictureSource(size === 'full' ? recipe.photoUrl : recipe.thumbnailUrl);
  const revision = usePictureRevision();
  const colorStyle = useColorStyle({ backgroundColor: 'fill' });
  return (
    <View aria-hidden style={[styles.frame, colorStyle, style]}>
      <Picture
        source={source}
        placeholderUri={recipe.placeholderUri}
        recyclingKey={recipe.id}
        revision={revision}
      />
    </View>
  );
}

// Without pointerEvents a browser starts its own image drag instead of the swipe.
const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });

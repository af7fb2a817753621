import Utensils from '@lucide/icons/icons/utensils';
import { StyleSheet, View } from 'react-native';

import { RecipePicture } from '../../containers/recipe-picture';
import type { Recipe } from '../../domain/catalog/recipe';
import { Icon } from '../../ui/icon';
import { RADIUS, useColors } from '../../ui/theme';

/** The picture of `recipe`, or an icon for a dish that is not a recipe. */
export function DishThumbnail({ recipe }: { recipe: Recipe | null }) {
  const colors = useColors();
  if (recipe) return <RecipePicture recipe={recipe} size="thumbnail" style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.fill }]}>
      <Icon icon={Utensils} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});

import Heart from '@lucide/icons/icons/heart';

import { addFavorite, removeFavorite, useIsFavorite } from '../../state/favorites';
import { useApp } from '../../state/use-app';
import { IconButton } from '../../ui/button';

export function FavoriteButton({ recipeId }: { recipeId: string }) {
  const app = useApp();
  const isFavorite = useIsFavorite(recipeId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      label="Favorite"
      variant="secondary"
      icon={Heart}
      color="accent"
      isFilled={isFavorite}
      onPress={() => (isFavorite ? removeFavorite(app, recipeId) : addFavorite(app, recipeId))}
    />
  );
}

import Dices from '@lucide/icons/icons/dices';
import type { ComponentProps } from 'react';

import type { Collection } from '../../domain/discovery/collections';
import { useAppNavigation } from '../../navigation/routes';
import { requestSurprise } from '../../state/discovery/request-surprise';
import { useCollectionRecipes } from '../../state/discovery/use-collection-recipes';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';

type SurpriseButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'> & {
  collection: Collection;
};

export function SurpriseButton({ collection, ...buttonProps }: SurpriseButtonProps) {
  const app = useApp();
  const navigation = useAppNavigation();
  const recipes = useCollectionRecipes(collection);

  function openSurprise() {
    const recipe = requestSurprise(app, recipes, { requiresMainCourse: collection === 'for-you' });
    if (recipe) navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  return <Button {...buttonProps} icon={Dices} label="Surprise me" onPress={openSurprise} />;
}

import Play from '@lucide/icons/icons/play';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';

import type { Recipe } from '../../domain/catalog/recipe';
import { useAppNavigation } from '../../navigation/routes';
import { getRecipeServings } from '../../state/cooking/recipe-preferences';
import { addRecipeToList } from '../../state/shopping/add-to-list';
import { useApp } from '../../state/use-app';
import { Button, IconButton } from '../../ui/button';
import { LAYOUT_STYLES } from '../../ui/layout';
import { AddToPlanButton } from './add-to-plan-button';

export function RecipeActions({ recipe }: { recipe: Recipe }) {
  const app = useApp();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        variant="secondary"
        size="large"
        icon={ShoppingBasket}
        label="Add to shopping list"
        onPress={() => addRecipeToList(app, recipe, getRecipeServings(app, recipe))}
      />
      <AddToPlanButton recipe={recipe} />
      <Button
        variant="primary"
        size="large"
        icon={Play}
        label="Start cooking"
        style={LAYOUT_STYLES.fill}
        onPress={() => navigation.navigate('Steps', { recipeId: recipe.id })}
      />
    </>
  );
}

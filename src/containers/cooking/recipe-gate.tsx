import SearchX from '@lucide/icons/icons/search-x';
import { type ComponentType, useState } from 'react';
import { useStore } from 'zustand';

import type { Recipe } from '../../domain/catalog/recipe';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useRecipesById } from '../../state/catalog/selectors';
import { canOpenRecipe } from '../../state/cooking/cook-session';
import { useTier } from '../../state/entitlement/tier';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PaywallContent } from '../paywall/paywall-content';
import { Screen, ScreenScroll } from '../screen';
import { RecipePage } from './recipe-page';

type RecipeGateProps = {
  /** A feature that the screen needs in addition to the recipe. */
  feature?: 'cook-mode';
  Content: ComponentType<{ recipe: Recipe }>;
};

function RecipeNotFound() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Recipe" hasBackButton>
      <ScreenScroll>
        <EmptyState
          icon={SearchX}
          title="Recipe not found"
          message="It may have left the cookbook, or the link may be incomplete."
        >
          <Button
            variant="primary"
            label="Search recipes"
            onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

function AccessGate({ recipe, feature, Content }: RecipeGateProps & { recipe: Recipe }) {
  const app = useApp();
  const tier = useTier();
  const isAllowed = useStore(app.stores.timers, () => canOpenRecipe(app, tier, recipe, feature));

  // The user may be cooking without a timer, so an open screen keeps its access.
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);
  if (wasAllowed) return <Content recipe={recipe} />;

  return (
    <RecipePage recipe={recipe}>
      <PaywallContent feature={feature ?? 'pro-recipes'} />
    </RecipePage>
  );
}

/** Renders `Content` for the route's recipe, or its picture, title and the Paywall if it is locked. */
export function RecipeGate(props: RecipeGateProps) {
  const { recipeId } = useRouteParams<'Recipe'>();
  const recipe = useRecipesById().get(recipeId);
  return recipe ? <AccessGate key={recipe.id} recipe={recipe} {...props} /> : <RecipeNotFound />;
}

import { useStore } from 'zustand';

import { localizeText } from '../../domain/amounts/localize-text';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import type { Recipe } from '../../domain/catalog/recipe';
import { meetsRestrictions } from '../../domain/catalog/restrictions';
import { hasAccess } from '../../domain/entitlement/access';
import { formatMinutes } from '../../domain/text/format-duration';
import { type DishKey, isSameDish } from '../../domain/together/together-draft';
import { useChart } from '../../state/catalog/selectors';
import { useRecipeSearch } from '../../state/discovery/use-recipe-search';
import { useTier } from '../../state/entitlement/tier';
import { useChartSearch } from '../../state/fryer/use-chart-search';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';

export type DishOption = DishKey & { name: string; summary: string; recipe: Recipe | null };
type DishMatches = { options: DishOption[]; matchCount: number };

/** The sheet's list is not virtualized. */
const MAX_OPTION_COUNT = 15;

/** The best matches for `query` that the user can add, for each source. */
export function useDishOptions(query: string): Record<DishKey['source'], DishMatches> {
  const { dishes } = useStore(useApp().stores.together);
  const settings = useSettings();
  const tier = useTier();
  const chart = useChart();

  function isSelected(key: DishKey): boolean {
    return dishes.some((dish) => isSameDish(dish, key));
  }

  // Without a query the list is a suggestion, so it follows the diet and allergen settings.
  const recipes = useRecipeSearch(query)
    .filter((recipe) => query.trim() !== '' || meetsRestrictions(recipe, settings))
    .filter(
      (recipe) => hasAccess(tier, recipe) && !isSelected({ source: 'recipe', id: recipe.id }),
    );
  const foods = (useChartSearch(query) ?? chart).filter(
    ({ id }) => !isSelected({ source: 'chart', id }),
  );

  return {
    recipe: {
      matchCount: recipes.length,
      options: recipes.slice(0, MAX_OPTION_COUNT).map((recipe) => ({
        source: 'recipe',
        id: recipe.id,
        name: recipe.title,
        summary: `${formatFryerTemperature(recipe.tempF, settings.tempFirst)} · ${formatMinutes(recipe.cookMin)}`,
        recipe,
      })),
    },
    chart: {
      matchCount: foods.length,
      options: foods.slice(0, MAX_OPTION_COUNT).map((food) => ({
        source: 'chart',
        id: food.id,
        name: food.name,
        summary: `${formatFryerTemperature(food.tempF, settings.tempFirst)} · ${localizeText(food.size, settings)}`,
        recipe: null,
      })),
    },
  };
}

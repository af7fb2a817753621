import { localizeText } from '../amounts/localize-text';
import { formatFryerTemperature } from '../amounts/temperature';
import type { Recipe } from '../catalog/recipe';
import { type DietFacts, meetsRestrictions } from '../catalog/restrictions';
import { hasAccess } from '../entitlement/access';
import type { Tier } from '../entitlement/entitlement';
import type { ChartFood } from '../fryer/chart-food';
import type { Settings } from '../settings';
import { formatMinutes } from '../text/format-duration';
import { type DishKey, isSameDish } from './together-draft';

export type DishOption = {
  id: string;
  name: string;
  summary: string;
  recipe: Recipe | null;
  chartFood: ChartFood | null;
};
type DishMatches = { options: DishOption[]; matchCount: number };

type SearchResults = {
  query: string;
  recipes: readonly Recipe[];
  chartFoods: readonly ChartFood[];
};
type UserState = { selectedDishes: readonly DishKey[]; settings: Settings; tier: Tier };

/** The picker's list is not virtualized. */
const MAX_OPTION_COUNT = 15;

function createRecipeOption(recipe: Recipe, { tempFirst }: Settings): DishOption {
  const summary = `${formatFryerTemperature(recipe.tempF, tempFirst)} · ${formatMinutes(recipe.cookMin)}`;
  return { id: recipe.id, name: recipe.title, summary, recipe, chartFood: null };
}

function createChartOption(chartFood: ChartFood, settings: Settings): DishOption {
  const { id, name, tempF, size } = chartFood;
  const summary = `${formatFryerTemperature(tempF, settings.tempFirst)} · ${localizeText(size, settings)}`;
  return { id, name, summary, recipe: null, chartFood };
}

/** The first search results that the user can add, for each source. */
export function listDishMatches(
  results: SearchResults,
  { selectedDishes, settings, tier }: UserState,
): Record<DishKey['source'], DishMatches> {
  // Without a query the list is a suggestion, so it follows the diet and allergen settings.
  const isSuggestion = results.query.trim() === '';

  function isListed(key: DishKey, facts: DietFacts): boolean {
    if (selectedDishes.some((dish) => isSameDish(dish, key))) return false;
    return !isSuggestion || meetsRestrictions(facts, settings);
  }

  const recipes = results.recipes.filter(
    (recipe) => hasAccess(tier, recipe) && isListed({ source: 'recipe', id: recipe.id }, recipe),
  );
  const foods = results.chartFoods.filter((food) =>
    isListed({ source: 'chart', id: food.id }, food),
  );
  return {
    recipe: {
      matchCount: recipes.length,
      options: recipes
        .slice(0, MAX_OPTION_COUNT)
        .map((recipe) => createRecipeOption(recipe, settings)),
    },
    chart: {
      matchCount: foods.length,
      options: foods.slice(0, MAX_OPTION_COUNT).map((food) => createChartOption(food, settings)),
    },
  };
}

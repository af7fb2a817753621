import type { IngredientsById } from '../catalog/ingredient';
import type { Recipe } from '../catalog/recipe';
import type { RecipePreferences } from '../cooking/recipe-preferences';
import { hasAccess } from '../entitlement/access';
import type { Tier } from '../entitlement/entitlement';
import type { ChartFood } from '../fryer/chart-food';
import type { Settings } from '../settings';
import { createChartDish } from './chart-dish';
import type { Dish } from './dish';
import { createRecipeDish } from './recipe-dish';
import type { DishSelection } from './together-draft';

export type ResolvedSelection = {
  selection: DishSelection;
  recipe: Recipe | null;
  chartFood: ChartFood | null;
  /** null when the id is unknown, the tier locks the recipe, or it has no timed cook step. */
  dish: Dish | null;
};

type Sources = {
  recipesById: ReadonlyMap<string, Recipe>;
  ingredientsById: IngredientsById;
  chart: readonly ChartFood[];
  preferences: readonly RecipePreferences[];
  settings: Settings;
  tier: Tier;
};

export function resolveSelection(selection: DishSelection, sources: Sources): ResolvedSelection {
  const { recipesById, ingredientsById, chart, preferences, settings, tier } = sources;
  const options = { servings: selection.servings, fryer: settings.fryer, displayUnits: settings };

  if (selection.source === 'chart') {
    const chartFood = chart.find(({ id }) => id === selection.id) ?? null;
    const dish = chartFood && createChartDish(chartFood, options);
    return { selection, recipe: null, chartFood, dish };
  }

  const recipe = recipesById.get(selection.id) ?? null;
  if (!recipe || !hasAccess(tier, recipe)) {
    return { selection, recipe, chartFood: null, dish: null };
  }

  const feedbackPercent =
    preferences.find(({ recipeId }) => recipeId === recipe.id)?.feedbackPercent ?? 0;
  const dish = createRecipeDish(recipe, { ...options, feedbackPercent, ingredientsById });
  return { selection, recipe, chartFood: null, dish };
}

import { CATEGORIES, DIET_TAGS, DIFFICULTIES } from '../../src/domain/catalog/enums';
import type { IngredientsById } from '../../src/domain/catalog/ingredient';
import type { Recipe } from '../../src/domain/catalog/recipe';

const QUICK_MAX_TOTAL_MIN = 15;
const SHORT_LIST_MAX_INGREDIENTS = 5;
const MAJOR_CUISINE_MIN_RECIPES = 5;

/** Counts distinct ingredients, optional ones included. */
function countNonStaples({ ingredients }: Recipe, ingredientsById: IngredientsById): number {
  const ingredientIds = ingredients
    .filter(({ ingredientId }) =>  !ingredientsById.get(ingredientId)?.isStaple)
    .map(({ ingredientId }) => ingredientId);
  return new Set(ingredientIds).size;
}

function formatCount(recipes: Recipe[]): string {
  return `${recipes.length} (${recipes.filter(({ isPro }) => !isPro).length} free)`;
}

function formatBreakdown(
  recipes: Recipe[],
  values: readonly string[],
  getValues: (recipe: Recipe) => string[],
): string {
  return values
    .map((value) => {
      const matchingRecipes = recipes.filter((recipe) => getValues(recipe).includes(value));
      return `${value} ${formatCount(matchingRecipes)}`;
    })
    .join(', ');
}

export function formatRecipeLine(recipe: Recipe, ingredientsById: IngredientsById): string {
  const { kcal, proteinG, sodiumMg } = recipe.nutrition;
  const fields = [
    `${recipe.totalMin} min`,
    `${kcal ?? '?'} kcal`,
    `${proteinG ?? '?'} g protein`,
    `${sodiumMg ?? '?'} mg sodium`,
    `${countNonStaples(recipe, ingredientsById)} non-staples`,
    `[${recipe.dietTags.join(' ')}]`,
  ];
  return `${recipe.id} ${recipe.title}: ${fields.join(', ')}`;
}

export function formatSummary(recipes: Recipe[], ingredientsById: IngredientsById): string {
  const cuisines = [...new Set(recipes.map(({ cuisine }) => cuisine))].sort();
  const majorCuisines = cuisines.filter(
    (name) => recipes.filter(({ cuisine }) => cuisine === name).length >= MAJOR_CUISINE_MIN_RECIPES,
  );
  const mains = recipes.filter(({ course }) => course === 'main');
  const isQuick = ({ totalMin }: Recipe) => totalMin <= QUICK_MAX_TOTAL_MIN;
  const shortListRecipes = recipes.filter(
    (recipe) => countNonStaples(recipe, ingredientsById) <= SHORT_LIST_MAX_INGREDIENTS,
  );
  const hasUnknownNutrient = ({ nutrition }: Recipe) => Object.values(nutrition).includes(null);

  return [
    `Recipes: ${formatCount(recipes)}`,
    `Categories: ${formatBreakdown(recipes, CATEGORIES, ({ category }) => [category])}`,
    `Difficulties: ${formatBreakdown(recipes, DIFFICULTIES, ({ difficulty }) => [difficulty])}`,
    `Diets: ${formatBreakdown(recipes, DIET_TAGS, ({ dietTags }) => dietTags)}`,
    `Cuisines: ${formatBreakdown(recipes, cuisines, ({ cuisine }) => [cuisine])}`,
    `Cuisines with ${MAJOR_CUISINE_MIN_RECIPES} or more recipes: ${majorCuisines.length}`,
    `Mains: ${formatCount(mains)}`,
    `Mains by diet: ${formatBreakdown(mains, DIET_TAGS, ({ dietTags }) => dietTags)}`,
    `${QUICK_MAX_TOTAL_MIN} minutes or less: ${formatCount(recipes.filter(isQuick))}`,
    `Mains of ${QUICK_MAX_TOTAL_MIN} minutes or less: ${formatCount(mains.filter(isQuick))}`,
    `${SHORT_LIST_MAX_INGREDIENTS} ingredients or fewer besides staples: ${formatCount(shortListRecipes)}`,
    `With an unknown nutrient: ${recipes.filter(hasUnknownNutrient).length}`,
  ].join('\n');
}

import type { IngredientsById } from '../catalog/ingredient';
import type { Recipe, RecipeIngredient } from '../catalog/recipe';
import { searchWithConstraints } from './query-constraints';
import { createTextIndex } from './text-search';

/** An empty index of recipes by title, tags and every name of their ingredients. */
export function createRecipeIndex(ingredientsById: IngredientsById) {
  const textsByIngredientId = new Map<string, string>();

  function getNames(ingredientId: string | null): string[] {
    const ingredient = ingredientId === null ? undefined : ingredientsById.get(ingredientId);
    return ingredient ? [ingredient.name, ingredient.plural, ...ingredient.synonyms] : [];
  }

  function getIngredientText({ ingredientId, name }: RecipeIngredient): string {
    const cachedText = textsByIngredientId.get(ingredientId);
    if (cachedText !== undefined) return cachedText;

    const ingredient = ingredientsById.get(ingredientId);
    if (!ingredient) return name;
    const text = [...getNames(ingredientId), ...getNames(ingredient.parent)].join(' ');
    textsByIngredientId.set(ingredientId, text);
    return text;
  }

  function isStaple({ ingredientId }: RecipeIngredient): boolean {
    return ingredientsById.get(ingredientId)?.isStaple ?? false;
  }

  const { addItem, searchItems } = createTextIndex<Recipe>((recipe) => [
    // Fries are chips to a British cook.
    recipe.title.replace(/\bfries\b/i, '$& chips'),
    [
      recipe.category,
      ...recipe.ingredients
        .filter(({ ingredientId }) => ingredientId === recipe.mainIngredientId)
        .map(getIngredientText),
    ],
    [recipe.course, recipe.cuisine, ...recipe.dietTags],
    recipe.ingredients.filter((ingredient) => !isStaple(ingredient)).map(getIngredientText),
    // Last, so that "pepper" lists bell peppers before everything seasoned with black pepper.
    recipe.ingredients.filter(isStaple).map(getIngredientText),
  ]);
  return { addItem, searchItems: (query: string) => searchWithConstraints(query, searchItems) };
}

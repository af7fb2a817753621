import type { Ingredient, IngredientsById } from './ingredient';
import type { Recipe } from './recipe';

export type CatalogRecords = { recipes: Recipe[]; ingredients: Ingredient[] };

export type Catalog = CatalogRecords & {
  recipesById: ReadonlyMap<string, Recipe>;
  ingredientsById: IngredientsById;
};

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createCatalog({ recipes, ingredients }: CatalogRecords): Catalog {
  return {
    recipes,
    ingredients,
    recipesById: indexById(recipes),
    ingredientsById: indexById(ingredients),
  };
}

import type { Aisle, Allergen, RawProtein } from '../../src/domain/catalog/enums';
import type { Ingredient, IngredientsById } from '../../src/domain/catalog/ingredient';
import { normalizeText } from '../../src/domain/text/normalize-text';
import { findUndeclaredAllergens } from './validate-allergens';

type Diet = Ingredient['strictestDiet'];
type DictionaryError = { ingredient: Ingredient; cause: string };

const DIETS_STRICTEST_FIRST: Diet[] = ['vegan', 'vegetarian', 'pescatarian', 'omnivore'];

/** The strictest diet that permits an ingredient with this aisle, allergen or rawProtein. */
const DIET_LIMIT_BY_ATTRIBUTE: Partial<Record<Aisle | Allergen | RawProtein, Diet>> = {
  milk: 'vegetarian',
  eggs: 'vegetarian',
  egg: 'vegetarian',
  fish: 'pescatarian',
  crustaceans: 'pescatarian',
  molluscs: 'pescatarian',
  seafood: 'pescatarian',
  meat: 'omnivore',
  poultry: 'omnivore',
  'ground-meat': 'omnivore',
  'whole-meat': 'omnivore',
};

/** Checks the rules that span several fields or several entries. */
export function validateDictionary(ingredients: Ingredient[]): DictionaryError[] {
  const ingredientsById = new Map(ingredients.map((ingredient) => [ingredient.id, ingredient]));
  const entryErrors = ingredients.flatMap((ingredient) =>
    [
      ...findReferenceErrors(ingredient, ingredientsById),
      ...findParentCycle(ingredient, ingredientsById),
      ...findDietConflicts(ingredient),
      ...findUndeclaredAllergens(ingredient),
    ].map((cause) => ({ ingredient, cause })),
  );
  return [
    ...findDuplicates(ingredients, 'id', ({ id }) => [id]),
    ...findDuplicates(ingredients, 'name', ({ name, plural, synonyms }) =>
      [name, plural, ...synonyms].map(normalizeText),
    ),
    ...entryErrors,
  ];
}

function findDuplicates(
  ingredients: Ingredient[],
  label: string,
  getKeys: (ingredient: Ingredient) => string[],
): DictionaryError[] {
  const ownersByKey = new Map<string, Ingredient>();
  const errors: DictionaryError[] = [];
  for (const ingredient of ingredients) {
    for (const key of new Set(getKeys(ingredient))) {
      const owner = ownersByKey.get(key);
      if (owner) {
        const cause = `${label} "${key}" is already used by ${owner.id} in ${owner.aisle}.yaml`;
        errors.push({ ingredient, cause });
      } else {
        ownersByKey.set(key, ingredient);
      }
    }
  }
  return errors;
}

function findReferenceErrors(
  { id, parent, substitutes }: Ingredient,
  ingredientsById: IngredientsById,
): string[] {
  const causes = substitutes
    .filter((substituteId) => !ingredientsById.has(substituteId))
    .map((substituteId) => `unknown substitute "${substituteId}"`);
  if (substitutes.includes(id)) causes.push('substitutes contains its own id');
  if (parent !== null && !ingredientsById.has(parent)) causes.push(`unknown parent "${parent}"`);
  return causes;
}

function findParentCycle(ingredient: Ingredient, ingredientsById: IngredientsById): string[] {
  const visitedIds = [ingredient.id];
  let parentId = ingredient.parent;
  while (parentId !== null && !visitedIds.includes(parentId)) {
    visitedIds.push(parentId);
    parentId = ingredientsById.get(parentId)?.parent ?? null;
  }
  if (parentId !== ingredient.id) return [];
  return [`parent cycle ${[...visitedIds, parentId].join(' -> ')}`];
}

function findDietConflicts({ aisle, allergens, rawProtein, strictestDiet }: Ingredient): string[] {
  const attributes = [
    { field: 'aisle', value: aisle },
    ...(allergens ?? []).map((value) => ({ field: 'allergen', value })),
    ...(rawProtein ? [{ field: 'rawProtein', value: rawProtein }] : []),
  ];
  return attributes
    .filter(({ value }) => isStricterDiet(strictestDiet, DIET_LIMIT_BY_ATTRIBUTE[value] ?? 'vegan'))
    .map(({ field, value }) => `strictestDiet "${strictestDiet}" contradicts ${field} "${value}"`);
}

function isStricterDiet(diet: Diet, otherDiet: Diet): boolean {
  return DIETS_STRICTEST_FIRST.indexOf(diet) < DIETS_STRICTEST_FIRST.indexOf(otherDiet);
}

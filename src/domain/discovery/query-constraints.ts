import { mayContainAllergen } from '../catalog/derive-diet';
import { type Allergen, ALLERGENS } from '../catalog/enums';
import type { Recipe } from '../catalog/recipe';
import { normalizeText } from '../text/normalize-text';
import type { TextSearch } from './text-search';

type Constraint = (recipe: Recipe) => boolean;

const QUICK_MAX_TOTAL_MIN = 30;

const EXCLUSION_REGEX = /\b(?:(?:no|without) (?:tree )?(\w+)|(?:tree )?(\w+) free)\b/g;

/** Keyed by the singular word. */
const ALLERGENS_BY_WORD = new Map<string, Allergen[]>([
  ...ALLERGENS.map((allergen): [string, Allergen[]] => [removePluralSuffix(allergen), [allergen]]),
  ['nut', ['nuts', 'peanuts']],
  ['shellfish', ['crustaceans', 'molluscs']],
  ['seafood', ['fish', 'crustaceans', 'molluscs']],
  ['mollusk', ['molluscs']],
  ['dairy', ['milk']],
  ['lactose', ['milk']],
  ['soya', ['soy']],
  ['sulphite', ['sulfites']],
  ['wheat', ['gluten']],
]);

const CONSTRAINTS_BY_WORD = new Map<string, Constraint>([
  ['quick', (recipe) => recipe.totalMin <= QUICK_MAX_TOTAL_MIN],
  ['easy', (recipe) => recipe.difficulty === 'easy'],
  ['lunch', (recipe) => recipe.course === 'main'],
  ['dinner', (recipe) => recipe.course === 'main'],
]);

function removePluralSuffix(word: string): string {
  return word.replace(/s$/, '');
}

function createExclusion(word: string, searchText: TextSearch<Recipe>): Constraint {
  const allergens = ALLERGENS_BY_WORD.get(removePluralSuffix(word));
  if (allergens)
    return (recipe) => !allergens.some((allergen) => mayContainAllergen(recipe, allergen));
  if (word === 'meat') return (recipe) => recipe.dietTags.includes('vegetarian');

  const excludedRecipes = new Set(searchText(word));
  return (recipe) => !excludedRecipes.has(recipe);
}

/** Reads "nut free", "without eggs" and "quick" as constraints, and searches the rest as text. */
export function searchWithConstraints(query: string, searchText: TextSearch<Recipe>): Recipe[] {
  const normalizedQuery = normalizeText(query);
  const exclusions = [...normalizedQuery.matchAll(EXCLUSION_REGEX)].map(
    ([, wordAfter, wordBefore = '']) => createExclusion(wordAfter ?? wordBefore, searchText),
  );
  const words = normalizedQuery.replace(EXCLUSION_REGEX, '').split(' ');
  const constraints = [
    ...exclusions,
    ...words.flatMap((word) => CONSTRAINTS_BY_WORD.get(word) ?? []),
  ];
  if (constraints.length === 0) return searchText(query);

  const text = words.filter((word) => !CONSTRAINTS_BY_WORD.has(word)).join(' ');
  return searchText(text).filter((recipe) => constraints.every((isMet) => isMet(recipe)));
}

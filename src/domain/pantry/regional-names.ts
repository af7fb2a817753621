import type { Ingredient } from '../catalog/ingredient';
import { isModifier, isModifierOf } from './ingredient-modifiers';
import { getBaseKey, type IngredientNameIndex } from './ingredient-name-index';
import { removeAmounts, tokenizeName } from './ingredient-name-words';

const REGIONS = ['US', 'UK'] as const;
type Region = (typeof REGIONS)[number];

export type RegionalMeaning = { region: Region; ingredient: Ingredient };

/** Names of one food in the US and another in the UK, in the form that `tokenizeName` returns. */
const INGREDIENT_IDS_BY_NAME: ReadonlyMap<string, Record<Region, string>> = new Map([
  ['chicory', { US: 'frisee', UK: 'endive' }],
  ['chip', { US: 'potato-chip', UK: 'frozen-french-fries' }],
  ['cider', { US: 'apple-cider', UK: 'hard-cider' }],
  ['coriander', { US: 'ground-coriander', UK: 'cilantro' }],
  ['corn flour', { US: 'corn-flour', UK: 'cornstarch' }],
  ['endive', { US: 'endive', UK: 'frisee' }],
  ['lemonade', { US: 'lemonade', UK: 'lemon-lime-soda' }],
  ['sirloin', { US: 'sirloin-steak', UK: 'strip-steak' }],
  ['sirloin steak', { US: 'sirloin-steak', UK: 'strip-steak' }],
  ['spring green', { US: 'mixed-greens', UK: 'collard-greens' }],
  ['tomato puree', { US: 'tomato-puree', UK: 'tomato-paste' }],
  ['tomato sauce', { US: 'tomato-sauce', UK: 'ketchup' }],
  ['yam', { US: 'sweet-potato', UK: 'yam' }],
]);

/** True when `words` include a more specific dictionary name, such as "frozen chips". */
function hasSpecificName(index: IngredientNameIndex, words: string[]): boolean {
  const names = index.namesByBaseKey.get(getBaseKey(words)) ?? [];
  return names.some(
    (name) => name.words.some(isModifier) && name.words.every((word) => words.includes(word)),
  );
}

/**
 * Both meanings of the normalized `query`, or none if it is not ambiguous. A modifier that fits
 * only one of them, as in "fresh coriander", removes the ambiguity.
 */
export function findRegionalMeanings(index: IngredientNameIndex, query: string): RegionalMeaning[] {
  const words = tokenizeName(removeAmounts(query));
  const idsByRegion = INGREDIENT_IDS_BY_NAME.get(
    words.filter((word) => !isModifier(word)).join(' '),
  );
  if (!idsByRegion || hasSpecificName(index, words)) return [];

  const modifiers = words.filter(isModifier);
  const meanings = REGIONS.flatMap((region) => {
    const name = index.names.find(({ ingredient }) => ingredient.id === idsByRegion[region]);
    return name ? { region, ingredient: name.ingredient } : [];
  }).filter(({ ingredient }) => modifiers.every((word) => isModifierOf(word, ingredient)));
  return meanings.length === REGIONS.length ? meanings : [];
}

import type { Ingredient } from '../catalog/ingredient';
import { isModifier, isModifierOf } from './ingredient-modifiers';
import { getBaseKey, type IndexedName, type IngredientNameIndex } from './ingredient-name-index';
import { removeAmounts, tokenizeName } from './ingredient-name-words';

/** Returns the ingredient that the normalized `query` names, or null. Never guesses at a typo. */
export function resolveIngredientName(
  index: IngredientNameIndex,
  query: string,
): Ingredient | null {
  // The exact match comes first because some names, such as "2% milk", contain a number.
  const exactMatch = findExactName(index, query);
  if (exactMatch) return exactMatch.ingredient;

  for (const alternative of expandAlternatives(removeAmounts(query))) {
    const match = findExactName(index, alternative) ?? findModifiedName(index, alternative);
    if (match) return match.ingredient;
  }
  return null;
}

/** "chicken or vegetable stock" means chicken stock or vegetable stock, never chicken. */
function expandAlternatives(query: string): string[] {
  const [first = '', second] = query.split(' or ');
  if (second === undefined) return [query];
  const sharedWords = second.split(' ').slice(1);
  return [[first, ...sharedWords].join(' '), second];
}

function getCandidates(index: IngredientNameIndex, words: string[]): IndexedName[] {
  return index.namesByBaseKey.get(getBaseKey(words)) ?? [];
}

function findExactName(index: IngredientNameIndex, query: string): IndexedName | undefined {
  return getCandidates(index, tokenizeName(query)).find((name) => name.text === query);
}

function findModifiedName(index: IngredientNameIndex, query: string): IndexedName | undefined {
  const words = tokenizeQuery(query);
  const isInOrder = (name: IndexedName) => isSubsequence(name.words, words);
  const isVerbatim = (name: IndexedName) => ` ${query} `.includes(` ${name.text} `);
  const [bestMatch] = getCandidates(index, words)
    .filter((name) => isDescribedBy(name, words.filter(isModifier)))
    .sort(
      (left, right) =>
        // "tomatoes, chopped" are fresh, whereas "chopped tomatoes" are canned.
        Number(isInOrder(right)) - Number(isInOrder(left)) ||
        right.words.length - left.words.length ||
        // "pepper" and "peppers" have the same stem but are different foods.
        Number(isVerbatim(right)) - Number(isVerbatim(left)),
    );
  return bestMatch;
}

/** Omits the "fresh" of "fresh ground pepper" and the "and" of "peeled and diced". */
function tokenizeQuery(query: string): string[] {
  return tokenizeName(query.replace(/\bfresh (?=(?:ground|cracked) )/, '')).filter(
    (word, index, words) => word !== 'and' || !isModifier(words[index - 1] ?? ''),
  );
}

/** True when `queryModifiers` include those of the name and the rest apply to its ingredient. */
function isDescribedBy({ words, ingredient }: IndexedName, queryModifiers: string[]): boolean {
  return (
    words.filter(isModifier).every((word) => queryModifiers.includes(word)) &&
    queryModifiers.every((word) => words.includes(word) || isModifierOf(word, ingredient))
  );
}

function isSubsequence(words: string[], queryWords: string[]): boolean {
  let matchCount = 0;
  for (const queryWord of queryWords) {
    if (queryWord === words[matchCount]) matchCount += 1;
  }
  return matchCount === words.length;
}

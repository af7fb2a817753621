import type { Ingredient } from '../catalog/ingredient';
import { normalizeText } from '../text/normalize-text';
import { isModifier } from './ingredient-modifiers';
import { tokenizeName } from './ingredient-name-words';

/** One name, plural or synonym of an ingredient. */
export type IndexedName = {
  ingredient: Ingredient;
  /** Normalized with `normalizeText`. */
  text: string;
  /** `tokenizeName(text)`. */
  words: string[];
  isSynonym: boolean;
};

export type IngredientNameIndex = {
  names: IndexedName[];
  namesByBaseKey: ReadonlyMap<string, IndexedName[]>;
};

export function buildNameIndex(ingredients: readonly Ingredient[]): IngredientNameIndex {
  const names = ingredients.flatMap(getIndexedNames);
  const namesByBaseKey = new Map<string, IndexedName[]>();
  for (const name of names) addToGroup(namesByBaseKey, getBaseKey(name.words), name);
  return { names, namesByBaseKey };
}

export function addToGroup(groups: Map<string, IndexedName[]>, key: string, name: IndexedName) {
  const group = groups.get(key);
  if (group) group.push(name);
  else groups.set(key, [name]);
}

/** Omits modifiers and spaces: "eggplant" and "large egg plant" have the same key. */
export function getBaseKey(words: string[]): string {
  return words.filter((word) => !isModifier(word)).join('');
}

function getIndexedNames(ingredient: Ingredient): IndexedName[] {
  const { name, plural, synonyms } = ingredient;
  const displayNames = plural === name ? [name] : [name, plural];
  return displayNames.concat(synonyms).map((rawText, index) => {
    const text = normalizeText(rawText);
    return { ingredient, text, words: tokenizeName(text), isSynonym: index >= displayNames.length };
  });
}

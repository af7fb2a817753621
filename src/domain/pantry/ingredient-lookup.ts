import type { Ingredient } from '../catalog/ingredient';
import { normalizeText } from '../text/normalize-text';
import { buildNameIndex, type IngredientNameIndex } from './ingredient-name-index';
import { buildWordIndex, rankSuggestions, type WordIndex } from './rank-ingredient-suggestions';
import { findRegionalMeanings, type RegionalMeaning } from './regional-names';
import { resolveIngredientName } from './resolve-ingredient-name';

export type IngredientLookup = {
  /**
   * The ingredient that `text` names, ignoring plurals, amounts and modifiers such as "large".
   * null for an unknown or ambiguous name.
   */
  resolveName: (text: string) => Ingredient | null;
  /** The US and UK meanings of an ambiguous name. Empty for any other `text`. */
  listRegionalMeanings: (text: string) => RegionalMeaning[];
  /** Up to `limit` completions or corrections of `text`, best first. */
  suggestIngredients: (text: string, limit: number) => Ingredient[];
};

/** Longer text is not an ingredient name, and a fuzzy search for it would be slow. */
const MAX_QUERY_LENGTH = 100;

/** Each index is built on first use, so creating a lookup adds nothing to start-up time. */
export function createIngredientLookup(ingredients: readonly Ingredient[]): IngredientLookup {
  let nameIndex: IngredientNameIndex | undefined;
  let wordIndex: WordIndex | undefined;
  const getNameIndex = () => (nameIndex ??= buildNameIndex(ingredients));
  const getWordIndex = () => (wordIndex ??= buildWordIndex(getNameIndex().names));

  return {
    resolveName(text) {
      const query = parseQuery(text);
      if (query === null || findRegionalMeanings(getNameIndex(), query).length > 0) return null;
      return resolveIngredientName(getNameIndex(), query);
    },

    listRegionalMeanings(text) {
      const query = parseQuery(text);
      return query === null ? [] : findRegionalMeanings(getNameIndex(), query);
    },

    suggestIngredients(text, limit) {
      const query = parseQuery(text);
      if (query === null) return [];
      const resolved = resolveIngredientName(getNameIndex(), query);
      const source = { names: getNameIndex().names, getWordIndex };
      const others = rankSuggestions(source, query).filter((other) => other !== resolved);
      return (resolved ? [resolved, ...others] : others).slice(0, limit);
    },
  };
}

function parseQuery(text: string): string | null {
  const query = normalizeText(text);
  return query.length > 0 && query.length <= MAX_QUERY_LENGTH ? query : null;
}

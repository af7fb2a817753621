import type SearchableMap from 'minisearch/SearchableMap';

import { tokenizeName } from '../pantry/ingredient-name-words';
import { normalizeText } from '../text/normalize-text';

const MATCH_WEIGHTS = { exact: 1, prefix: 0.4, typo: 0.3 };

/** One edit turns a shorter word into too many others, and no food has a longer name. */
const TYPO_WORD_LENGTH = { min: 4, max: 30 };

/** Words that do not narrow a query such as "air fryer fish and chips recipe". */
const STOP_WORDS = new Set('a air airfryer and for fryer in of recipe recipes the with'.split(' '));

/** Variants of dish words, by stem. The ingredient dictionary has those of ingredients. */
const CANONICAL_STEMS = new Map([
  ['bbq', 'barbecue'],
  ['donut', 'doughnut'],
  ['kabob', 'kebab'],
  ['omelette', 'omelet'],
  ['veggy', 'vegetable'],
]);

const MIN_COMPOUND_PART_LENGTH = 3;

type TermMatch = { term: string; matchWeight: number };

export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

export function getQueryWords(query: string): string[] {
  return [...new Set(splitWords(query))].filter((word) => !STOP_WORDS.has(word));
}

/** The word as written, which prefixes match, and its stem, which plurals share. */
export function getWordTerms(word: string): string[] {
  return [word, ...tokenizeName(word).map((stem) => CANONICAL_STEMS.get(stem) ?? stem)];
}

/** Levenshtein distance counts two swapped letters as two edits, although they are one typo. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function findTypoCorrections<Value>(terms: SearchableMap<Value>, word: string): string[] {
  if (word.length < TYPO_WORD_LENGTH.min || word.length > TYPO_WORD_LENGTH.max) return [];
  const transpositions = getTranspositions(word).filter((term) => terms.has(term));
  return [...terms.fuzzyGet(word, 1).keys(), ...transpositions];
}

/** Assumes a typo only when `word` matches nothing, so that "beef" does not find "beet". */
export function findMatchingTerms<Value>(terms: SearchableMap<Value>, word: string): TermMatch[] {
  const wordTerms = getWordTerms(word);
  const exactTerms = wordTerms.filter((term) => terms.has(term));
  const matchingTerms = new Set([...exactTerms, ...terms.atPrefix(word).keys()]);
  if (matchingTerms.size > 0) {
    return [...matchingTerms].map((term) => ({
      term,
      matchWeight: exactTerms.includes(term) ? MATCH_WEIGHTS.exact : MATCH_WEIGHTS.prefix,
    }));
  }

  const corrections = new Set(wordTerms.flatMap((term) => findTypoCorrections(terms, term)));
  return [...corrections].map((term) => ({ term, matchWeight: MATCH_WEIGHTS.typo }));
}

/** Splits an unknown `word` that joins two known words, such as "porkchops". */
export function splitCompoundWord<Value>(terms: SearchableMap<Value>, word: string): string[] {
  const lastSplitIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let splitIndex = MIN_COMPOUND_PART_LENGTH; splitIndex <= lastSplitIndex; splitIndex++) {
    const parts = [word.slice(0, splitIndex), word.slice(splitIndex)];
    const arePartsKnown = parts.every((part) => getWordTerms(part).some((term) => terms.has(term)));
    if (arePartsKnown && findMatchingTerms(terms, word).length === 0) return parts;
  }
  return [word];
}

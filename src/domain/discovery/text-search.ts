import SearchableMap from 'minisearch/SearchableMap';

import {
  findMatchingTerms,
  getQueryWords,
  getWordTerms,
  splitCompoundWord,
  splitWords,
} from './search-terms';

/** The searchable fields of an item, most important first. A field is one text or several. */
type GetFields<Item> = (item: Item) => readonly (string | readonly string[])[];

/** Returns the items that match every word of `query` by relevance, or all for an empty query. */
export type TextSearch<Item> = (query: string) => Item[];

/** A distinct text and its occurrences. Items share many texts, and each is tokenized only once. */
type IndexedText = { wordCount: number; postings: { itemIndex: number; fieldWeight: number }[] };

/** Ranks "Fries" above "Sweet Potato Fries" without outweighing the field or the match type. */
const SHORT_TEXT_BONUS = 0.1;

/** An inverted index that accepts its items in several calls, so it can be built in slices. */
export function createTextIndex<Item>(getFields: GetFields<Item>) {
  const items: Item[] = [];
  const indexedTexts = new Map<string, IndexedText>();
  const textsByTerm = new SearchableMap<IndexedText[]>();

  function indexText(text: string): IndexedText {
    const words = splitWords(text);
    const indexedText: IndexedText = { wordCount: words.length, postings: [] };
    for (const term of new Set(words.flatMap(getWordTerms))) {
      textsByTerm.fetch(term, () => []).push(indexedText);
    }
    indexedTexts.set(text, indexedText);
    return indexedText;
  }

  function addItem(item: Item): void {
    const itemIndex = items.length;
    items.push(item);
    getFields(item).forEach((field, fieldIndex) => {
      const posting = { itemIndex, fieldWeight: 1 / (fieldIndex + 1) };
      for (const text of typeof field === 'string' ? [field] : field) {
        (indexedTexts.get(text) ?? indexText(text)).postings.push(posting);
      }
    });
  }

  /** The best score of `word` in each item, by item index. 0 means no match. */
  function scoreWord(word: string): Float64Array {
    const scores = new Float64Array(items.length);
    for (const { term, matchWeight } of findMatchingTerms(textsByTerm, word)) {
      for (const { wordCount, postings } of textsByTerm.get(term) ?? []) {
        const textWeight = matchWeight * (1 + SHORT_TEXT_BONUS / wordCount);
        for (const { itemIndex, fieldWeight } of postings) {
          const score = textWeight * fieldWeight;
          if (score > (scores[itemIndex] ?? 0)) scores[itemIndex] = score;
        }
      }
    }
    return scores;
  }

  function searchItems(query: string): Item[] {
    const words = getQueryWords(query).flatMap((word) => splitCompoundWord(textsByTerm, word));
    let matches = items.map((item, itemIndex) => ({ item, itemIndex, score: 0 }));
    for (const word of words) {
      const scores = scoreWord(word);
      matches = matches.filter(({ itemIndex }) => scores[itemIndex] !== 0);
      for (const match of matches) match.score += scores[match.itemIndex] ?? 0;
    }
    return matches.sort((first, second) => second.score - first.score).map(({ item }) => item);
  }

  return { addItem, searchItems };
}

/** Indexes `items` at once. Matching ignores case, accents and plurals, and allows one typo. */
export function createTextSearch<Item>(
  items: readonly Item[],
  getFields: GetFields<Item>,
): TextSearch<Item> {
  const { addItem, searchItems } = createTextIndex(getFields);
  items.forEach(addItem);
  return searchItems;
}

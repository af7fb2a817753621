import SearchableMap from 'minisearch/SearchableMap';

import type { Ingredient } from '../catalog/ingredient';
import { isModifier } from './ingredient-modifiers';
import { addToGroup, type IndexedName } from './ingredient-name-index';
import { removeAmounts, tokenizeName } from './ingredient-name-words';

/** A prefix tree from each word to the names that contain it. */
export type WordIndex = SearchableMap<IndexedName[]>;

/** Only a typo needs the word index, so the first keystroke does not wait for it to be built. */
type SuggestionSource = { names: IndexedName[]; getWordIndex(): WordIndex };

/** Foods that most kitchens have, which rank above rarer foods that match equally well. */
const FREQUENT_INGREDIENT_IDS: ReadonlySet<string> = new Set(
  `all-purpose-flour almond apple asparagus avocado bacon baking-powder baking-soda banana basil
  beef bell-pepper black-bean black-pepper blueberry bread breadcrumbs broccoli brown-sugar butter
  cabbage carrot cauliflower celery cheddar cheese chicken chicken-breast chicken-thigh
  chicken-wing chickpea chili-powder cilantro cinnamon corn cornstarch cream-cheese cucumber cumin
  dijon-mustard dried-oregano egg eggplant feta flour-tortilla garlic garlic-powder ginger
  green-bean ground-beef ham heavy-cream honey hot-sauce italian-seasoning jalapeno kale ketchup
  lemon lettuce lime maple-syrup mayonnaise milk mozzarella mushroom mustard noodles oil olive-oil
  onion onion-powder orange panko paprika parmesan parsley pasta peanut-butter pork-chop potato
  quinoa red-onion rice rolled-oats salmon salt sausage scallion shrimp sour-cream soy-sauce
  spinach steak strawberry sugar sweet-potato tofu tomato vanilla-extract vegetable-oil vinegar
  walnut yogurt zucchini`.split(/\s+/),
);

/** Suggestions are sorted by the sum of their penalties. */
const PENALTIES = { perEdit: 3, notAtStart: 1.5, infrequent: 2, synonym: 2.5 };

export function buildWordIndex(names: IndexedName[]): WordIndex {
  // Grouping first inserts each word into the tree once, which is several times faster.
  const namesByWord = new Map<string, IndexedName[]>();
  for (const name of names) {
    for (const word of name.text.split(' ')) addToGroup(namesByWord, word, name);
  }
  return SearchableMap.from(namesByWord);
}

/** Returns the ingredients that the normalized, possibly partial `query` could mean, best first. */
export function rankSuggestions(source: SuggestionSource, query: string): Ingredient[] {
  const words = query.split(' ');
  const foodWords = removeAmounts(query)
    .split(' ')
    .filter((word) => word !== '' && !tokenizeName(word).every(isModifier));
  const wordLists = foodWords.length === words.length ? [words] : [words, foodWords];
  // Each search is looser than the one before it. The last word is usually the noun.
  const searches = [
    ...wordLists.map((wordList) => ({ words: wordList, findMatches: findPrefixMatches })),
    ...wordLists.map((wordList) => ({ words: wordList, findMatches: findFuzzyMatches })),
    { words: foodWords.slice(-1), findMatches: findPrefixMatches },
    { words: foodWords.slice(0, 1), findMatches: findPrefixMatches },
  ];
  for (const search of searches) {
    const matchesByWord = search.words.map((word) => search.findMatches(source, word));
    const ingredients = rankIntersection(matchesByWord, search.words.join(' '));
    if (ingredients.length > 0) return ingredients;
  }
  return [];
}

type EditDistancesByName = Map<IndexedName, number>;

function findPrefixMatches({ names }: SuggestionSource, word: string): EditDistancesByName {
  const spacedWord = ` ${word}`;
  const matches = names.filter(({ text }) => text.startsWith(word) || text.includes(spacedWord));
  return new Map(matches.map((name) => [name, 0]));
}

function findFuzzyMatches(source: SuggestionSource, word: string): EditDistancesByName {
  const matches = findPrefixMatches(source, word);
  const corrections = source.getWordIndex().fuzzyGet(word, getMaxEditDistance(word));
  for (const [names, distance] of corrections.values()) {
    for (const name of names) matches.set(name, Math.min(distance, matches.get(name) ?? distance));
  }
  return matches;
}

function getMaxEditDistance(word: string): number {
  if (word.length < 3) return 0;
  return word.length === 3 ? 1 : 2;
}

/** Ranks the names that are in every element of `matchesByWord`. */
function rankIntersection(matchesByWord: EditDistancesByName[], query: string): Ingredient[] {
  const getEditCount = (name: IndexedName) =>
    matchesByWord.reduce((sum, matches) => sum + (matches.get(name) ?? Infinity), 0);
  const ingredients = [...(matchesByWord[0]?.keys() ?? [])]
    .map((name) => ({ name, penalty: getPenalty(name, query, getEditCount(name)) }))
    .filter(({ penalty }) => Number.isFinite(penalty))
    .sort(
      (left, right) =>
        left.penalty - right.penalty || left.name.text.length - right.name.text.length,
    )
    .map(({ name }) => name.ingredient);
  return [...new Set(ingredients)];
}

function getPenalty(name: IndexedName, query: string, editCount: number): number {
  return (
    editCount * PENALTIES.perEdit +
    (name.text.startsWith(query) ? 0 : PENALTIES.notAtStart) +
    (FREQUENT_INGREDIENT_IDS.has(name.ingredient.id) ? 0 : PENALTIES.infrequent) +
    (name.isSynonym ? PENALTIES.synonym : 0)
  );
}

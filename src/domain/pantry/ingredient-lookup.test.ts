import * as fc from 'fast-check';

import { loadDictionary } from '../../../tools/cookbook/load-dictionary';
import { createIngredientLookup } from './ingredient-lookup';

const { ingredients } = loadDictionary('cookbook');
const lookup = createIngredientLookup(ingredients);

function resolveId(text: string) {
  return lookup.resolveName(text)?.id ?? null;
}

function suggestIds(text: string, limit = 6) {
  return lookup.suggestIngredients(text, limit).map(({ id }) => id);
}

describe('resolveName', () => {
  test('resolves every unambiguous name, plural and synonym to its own entry', () => {
    const mismatches = ingredients.flatMap(({ id, name, plural, synonyms }) =>
      [name, plural, ...synonyms]
        .filter((text) => lookup.listRegionalMeanings(text).length === 0)
        .filter((text) => resolveId(text) !== id),
    );
    expect(mismatches).toEqual([]);
  });

  test('never resolves a name with an amount and a modifier to another entry', () => {
    const mismatches = ingredients.filter(
      ({ id, plural }) => ![id, null].includes(resolveId(`2 lb organic ${plural}`)),
    );
    expect(mismatches).toEqual([]);
  });

  test.each([
    ['courgette', 'zucchini'],
    ['courgettes', 'zucchini'],
    ['prawns', 'shrimp'],
    ['red capsicums', 'red-bell-pepper'],
    ['spring onions', 'scallion'],
    ['green chillies', 'green-chili'],
  ])('resolves the regional name "%s" to %s', (text, expectedId) => {
    expect(resolveId(text)).toBe(expectedId);
  });

  test.each([
    ['sweet potatoes', 'sweet-potato'],
    [' Bay Leaves ', 'bay-leaf'],
    ['JALAPENOS\r\n', 'jalapeno'],
    ['egg plant', 'eggplant'],
    ['semi-sweet chocolate', 'semisweet-chocolate'],
  ])('ignores the case, accents, spacing and plural of %j', (text, expectedId) => {
    expect(resolveId(text)).toBe(expectedId);
  });

  test.each([
    ['2 cups milk', 'milk'],
    ['1½ lbs of carrots', 'carrot'],
    ['400g tin chickpeas', 'chickpea'],
    ['a pinch of salt', 'salt'],
    ['3 cloves garlic, minced', 'garlic'],
    ['2 large free-range eggs', 'egg'],
    ['finely chopped fresh basil leaves', 'basil'],
    ['skinless boneless chicken breast halves', 'chicken-breast'],
    ['peeled and deveined shrimp', 'shrimp'],
  ])('ignores the amount and modifiers of "%s"', (text, expectedId) => {
    expect(resolveId(text)).toBe(expectedId);
  });

  test.each([
    ['dried basil', 'dried-basil'],
    ['basil, dried', 'dried-basil'],
    ['1 tsp ground ginger', 'ground-ginger'],
    ['fresh coriander', 'cilantro'],
    ['ground coriander', 'ground-coriander'],
    ['peanut butter', 'peanut-butter'],
    ['garlic salt', 'garlic-salt'],
    ['minced beef', 'ground-beef'],
    ['2% milk', 'low-fat-milk'],
    ['1 can of tomatoes', 'canned-tomatoes'],
    ['chopped tomatoes', 'canned-diced-tomatoes'],
    ['tomatoes, chopped', 'tomato'],
    ['fresh tuna', 'tuna-steak'],
    ['pepper to taste', 'black-pepper'],
    ['fresh ground pepper', 'black-pepper'],
    ['1 large pepper', 'bell-pepper'],
    ['organic peppers', 'bell-pepper'],
  ])('keeps the words that make "%s" %s', (text, expectedId) => {
    expect(resolveId(text)).toBe(expectedId);
  });

  test.each([
    ['butter or margarine', 'butter'],
    ['chicken or vegetable stock', 'chicken-stock'],
    ['duck or vegetable stock', 'vegetable-stock'],
  ])('resolves "%s" to its first known alternative', (text, expectedId) => {
    expect(resolveId(text)).toBe(expectedId);
  });

  test.each([
    'dried strawberries',
    'ground venison',
    'banana leaves',
    'hot chocolate',
    'chicken fat',
    'garlic and salt',
    'brocoli',
  ])('does not resolve "%s" to a similar name', (text) => {
    expect(resolveId(text)).toBeNull();
  });

  test.each(['', '  ', '2 cups', 'fresh', 'half', 'constructor'])(
    'returns null for %j, which names no food',
    (text) => {
      expect(resolveId(text)).toBeNull();
    },
  );
});

describe('suggestIngredients', () => {
  test('suggests frequent foods for a single letter', () => {
    expect(suggestIds('b')).toEqual(expect.arrayContaining(['bacon', 'bread', 'butter']));
  });

  test('ranks the resolved name above more frequent completions', () => {
    expect(suggestIds('pea', 2)).toEqual(['pea', 'peanut-butter']);
  });

  test.each([
    ['chick', 'chicken'],
    ['sweet p', 'sweet-potato'],
    ['thig', 'chicken-thigh'],
    ['auber', 'eggplant'],
    ['2 large carr', 'carrot'],
  ])('completes "%s" to %s', (text, expectedId) => {
    expect(suggestIds(text)[0]).toBe(expectedId);
  });

  test.each([
    ['brocoli', 'broccoli'],
    ['chiken brest', 'chicken-breast'],
    ['corgette', 'zucchini'],
    ['mlik', 'milk'],
  ])('corrects "%s" to %s', (text, expectedId) => {
    expect(suggestIds(text)[0]).toBe(expectedId);
  });

  test('falls back to the last word of an unknown name', () => {
    expect(suggestIds('Wensleydale cheese')[0]).toBe('cheese');
  });

  test.each(['', ' ', 'xyzzyxyzzy'])('suggests nothing for %j', (text) => {
    expect(suggestIds(text)).toEqual([]);
  });

  test('suggests nothing for text that is too long to be a name', () => {
    expect(suggestIds('egg '.repeat(1000))).toEqual([]);
  });

  test('returns at most limit distinct ingredients for any text', () => {
    fc.assert(
      fc.property(fc.string(), fc.nat(10), (text, limit) => {
        const ids = suggestIds(text, limit);
        expect(ids).toEqual([...new Set(ids)].slice(0, limit));
      }),
      { seed: 1 },
    );
  });
});

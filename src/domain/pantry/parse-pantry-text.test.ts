import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createIngredientLookup } from './ingredient-lookup';
import { parsePantryText } from './parse-pantry-text';

const { ingredients } = readBuiltCatalog();
const lookup = createIngredientLookup(ingredients);

function parseText(text) {
  const result = parsePantryText(text, lookup);
  return { ids: result.ingredients.map(({ id }) => id), unknownEntries: result.unknownEntries };
}

test.each([
  ['sweet potatoes', ['sweet-potato']],
  [' Bay Leaves ', ['bay-leaf']],
  ['eggs, milk; rice', ['egg', 'milk', 'rice']],
  ['eggs\r\n\r\nmilk\nrice\n', ['egg', 'milk', 'rice']],
  ['• 6 eggs\n- [x] 2 cups broccoli\n3. rice', ['egg', 'broccoli', 'rice']],
  ['eggs, milk, and rice', ['egg', 'milk', 'rice']],
  ['1 onion, finely chopped', ['onion']],
  ['butter (for the pan)', ['butter']],
  ['salt and pepper', ['salt', 'black-pepper']],
  ['Salt & Pepper', ['salt', 'black-pepper']],
  ['garlic & salt', ['garlic', 'salt']],
  ['chicken + sausage', ['chicken', 'sausage']],
  ['passata, tomato paste', ['tomato-puree', 'tomato-paste']],
  ['cornflour', ['cornstarch']],
  ['chopped coriander', ['cilantro']],
  ['coriander leaves', ['cilantro']],
  ['frozen chips', ['frozen-french-fries']],
  ['half and half', ['half-and-half']],
  ['sweet & sour sauce', ['sweet-and-sour-sauce']],
])('%j resolves to %j', (text, ids) => {
  expect(parseText(text)).toEqual({ ids, unknownEntries: [] });
});

test.each(['mac and cheese', 'brocoli', '???', '12'])('%j is one unknown entry', (text) => {
  expect(parseText(text)).toEqual({ ids: [], unknownEntries: [text] });
});

test.each([
  ['tomato puree', [], 'tomato puree'],
  ['Tomato Purée (double strength)', [], 'Tomato Purée'],
  ['coriander, chopped', [], 'coriander'],
  ['limes and coriander', [{ id: 'lime' }], 'coriander'],
])('%j resolves to %j and leaves "%s" ambiguous', (text, expectedIngredients, ambiguousName) => {
  expect(parsePantryText(text, lookup)).toMatchObject({
    ingredients: expectedIngredients,
    ambiguousNames: [ambiguousName],
    unknownEntries: [],
  });
});

test('every displayed name resolves to its own ingredient or offers it as a meaning', () => {
  const unresolvedNames = ingredients.flatMap(({ id, name, plural }) =>
    [name, plural]
      .filter((text) => parseText(text).ids.join() !== id)
      .filter(
        (text) => !lookup.listRegionalMeanings(text).some(({ ingredient }) => ingredient.id === id),
      ),
  );
  expect(unresolvedNames).toEqual([]);
});

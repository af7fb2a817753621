import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createIngredientLookup } from './ingredient-lookup';
import { listSuggestions } from './list-suggestions';

const lookup = createIngredientLookup(readBuiltCatalog().ingredients);

function listLabels(typedText) {
  return listSuggestions(typedText, lookup).map(({ label }) => label);
}

test.each([
  ['Cour', 'zucchini (courgette)'],
  ['zuc', 'zucchini'],
  ['zuchini', 'zucchini'],
])('typing "%s" suggests "%s"', (typedText, expectedLabel) => {
  expect(listLabels(typedText)[0]).toBe(expectedLabel);
});

test.each([
  ['tomato puree', 'tomato puree (US)', 'tomato paste (UK)'],
  ['2 tbsp Tomato Purée', 'tomato puree (US)', 'tomato paste (UK)'],
  ['tomato sauce', 'tomato sauce (US)', 'ketchup (UK)'],
  ['corn flour', 'corn flour (US)', 'cornstarch (UK)'],
  ['coriander', 'ground coriander (US)', 'cilantro (UK)'],
  ['cider', 'apple cider (US)', 'hard cider (UK)'],
  ['chips', 'potato chips (US)', 'frozen French fries (UK)'],
  ['chicory', 'frisée (US)', 'endives (UK)'],
  ['endive', 'endives (US)', 'frisée (UK)'],
  ['lemonade', 'lemonade (US)', 'lemon-lime soda (UK)'],
  ['sirloin', 'sirloin steaks (US)', 'strip steaks (UK)'],
  ['sirloin steaks', 'sirloin steaks (US)', 'strip steaks (UK)'],
  ['spring greens', 'mixed greens (US)', 'collard greens (UK)'],
  ['yams', 'sweet potatoes (US)', 'yams (UK)'],
])('"%s" offers %s and %s first', (typedText, usLabel, ukLabel) => {
  expect(listLabels(typedText).slice(0, 2)).toEqual([usLabel, ukLabel]);
});

test('a partly typed ambiguous name offers both meanings', () => {
  expect(listLabels('tomato pur')).toEqual(['tomato puree (US)', 'tomato paste (UK tomato puree)']);
});

import { formatSuggestion } from './format-suggestion';

const ZUCCHINI = { name: 'zucchini', plural: 'zucchini', synonyms: ['courgette'] };

test.each([
  ['Cour', 'zucchini (courgette)'],
  ['zuc', 'zucchini'],
  ['zuchini', 'zucchini'],
])('typing "%s" suggests "%s"', (typedText, expected) => {
  expect(formatSuggestion(ZUCCHINI, typedText)).toBe(expected);
});

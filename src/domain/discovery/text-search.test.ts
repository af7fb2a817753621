import * as fc from 'fast-check';

import { createTextSearch } from './text-search';

const TITLES = [
  'Jalapeño Poppers',
  'Roasted Broccoli',
  'Sweet Potato Fries',
  'Fries',
  'Chicken Wings',
  'Chicken and Potatoes',
  'Beef Skewers',
  'Beet Chips',
  'Eggplant Rounds',
  'Baked Eggs',
  'Oat Cookies',
  'Jam Doughnuts',
  'Za’atar Flatbread',
];

const searchTitles = createTextSearch(TITLES, (title) => [title]);

test.each([
  ['case and surrounding whitespace', '  BROCCOLI\n', 'Roasted Broccoli'],
  ['a missing accent', 'jalapeno', 'Jalapeño Poppers'],
  ['a missing apostrophe', 'zaatar', 'Za’atar Flatbread'],
  ['a singular for a plural', 'cookie', 'Oat Cookies'],
  ['a plural for a singular', 'jalapeños', 'Jalapeño Poppers'],
  ['a prefix', 'bro', 'Roasted Broccoli'],
  ['a prefix that differs from the stem', 'cooki', 'Oat Cookies'],
  ['a missing letter', 'brocoli', 'Roasted Broccoli'],
  ['an extra letter', 'broccolli', 'Roasted Broccoli'],
  ['a wrong letter', 'brockoli', 'Roasted Broccoli'],
  ['two swapped letters', 'borccoli', 'Roasted Broccoli'],
  ['a missing space', 'sweetpotatoes', 'Sweet Potato Fries'],
  ['a spelling variant', 'donuts', 'Jam Doughnuts'],
  ['another word order', 'wings chicken', 'Chicken Wings'],
  ['stop words', 'air fryer wings recipe', 'Chicken Wings'],
])('tolerates %s', (_, query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['', '   ', '?!'])('returns every item in order for the empty query %j', (query) => {
  expect(searchTitles(query)).toEqual(TITLES);
});

test('requires every word to match', () => {
  expect(searchTitles('chicken broccoli')).toEqual([]);
});

test('does not correct a word that has a match', () => {
  expect(searchTitles('beef')).toEqual(['Beef Skewers']);
});

test('does not correct a word of three letters', () => {
  expect(searchTitles('cat')).toEqual([]);
});

test('ranks a whole word above a prefix', () => {
  expect(searchTitles('egg')).toEqual(['Baked Eggs', 'Eggplant Rounds']);
});

test('ranks the shorter of two matching texts first', () => {
  expect(searchTitles('fries')).toEqual(['Fries', 'Sweet Potato Fries']);
});

test('ranks a match in an earlier field first', () => {
  const items = [
    { name: 'Paella', tags: ['rice', 'shrimp'] },
    { name: 'Garlic Butter Shrimp', tags: [] },
  ];
  const searchItems = createTextSearch(items, ({ name, tags }) => [name, tags]);

  expect(searchItems('shrimp')).toEqual([items[1], items[0]]);
});

test('finds any text by itself', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    const searchTexts = createTextSearch([...TITLES, text], (item) => [item]);
    expect(searchTexts(text)).toContain(text);
  });
  fc.assert(property, { seed: 1 });
});

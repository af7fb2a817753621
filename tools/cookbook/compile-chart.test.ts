import fs from 'node:fs';
import path from 'node:path';

import { formatRestrictionWarning } from '../../src/domain/catalog/restrictions';
import { compileChart } from './compile-chart';
import { loadDictionary } from './load-dictionary';
import { createReferenceData } from './reference-data';

const referenceData = createReferenceData(loadDictionary('cookbook').ingredients, {});

const WINGS_ROW = {
  name: 'Chicken wings',
  synonyms: 'wings; drumettes',
  state: 'fresh',
  group: 'poultry',
  size: 'Split',
  tempF: '400',
  minMinutes: '20',
  maxMinutes: '25',
  turnAction: 'shake',
  turnCount: '1',
  doneTempF: '165',
  restMin: '',
  rawProtein: 'poultry',
  servingsPerLoad: '2',
  doneCue: 'Crisp',
  source: '',
  ingredients: 'chicken wings',
};

function compileCsv(csv) {
  const errors = [];
  const foods = compileChart(csv, referenceData, (cause) => errors.push(cause));
  return { foods, errors };
}

function compileRows(...rows) {
  return compileCsv([Object.keys(WINGS_ROW), ...rows.map(Object.values)].join('\n'));
}

test('converts cells to typed fields', () => {
  expect(compileRows(WINGS_ROW).foods).toMatchObject([
    { id: 'chicken-wings', synonyms: ['wings', 'drumettes'], tempF: 400, restMin: 0, source: null },
  ]);
});

test('derives allergens from the dictionary', () => {
  const { foods } = compileRows({ ...WINGS_ROW, ingredients: 'chicken wings; soy sauce' });

  expect(foods[0].allergens).toEqual(['gluten', 'soy']);
});

test('an unknown ingredient makes the allergens unknown', () => {
  const { foods } = compileRows({ ...WINGS_ROW, ingredients: 'chicken wings; unknown' });

  expect(foods[0].allergens).toBeNull();
});

test.each([
  [{ ingredients: '' }, 'ingredients needs a dictionary name or "unknown"'],
  [{ ingredients: 'chiken' }, 'ingredient "chiken" is not in the dictionary'],
  [{ state: 'reheated' }, 'a reheated food needs "unknown" in ingredients'],
  [{ doneTempF: '160' }, 'raw poultry needs doneTempF of 165'],
  [{ state: 'frozen', doneTempF: '' }, 'raw poultry needs doneTempF of 165'],
  [{ rawProtein: 'whole-meat' }, 'raw whole-meat needs a rest of 3 minutes'],
  [{ rawProtein: '', doneTempF: '' }, 'reheated or precooked food needs doneTempF of 165'],
  [{ state: 'reheated', group: 'baked', rawProtein: '', doneTempF: '', ingredients: 'unknown' }, 'reheated or precooked'],
  [{ size: 'Raw and breaded', rawProtein: '' }, 'a food described as raw needs rawProtein'],
  [{ tempF: '200' }, 'fryer temperature 200 °F is outside'],
  [{ minMinutes: '30' }, 'minMinutes exceeds maxMinutes'],
  [{ turnCount: '' }, 'set both turnAction and turnCount'],
  [{ maxMinutes: 'soon' }, 'maxMinutes: Invalid type'],
])('refuses a row with %j', (overrides, expectedCause) => {
  expect(compileRows({ ...WINGS_ROW, ...overrides }).errors).toEqual([
    expect.stringContaining(`Chicken wings: ${expectedCause}`),
  ]);
});

test('refuses a duplicate name', () => {
  expect(compileRows(WINGS_ROW, WINGS_ROW).errors).toEqual(['Chicken wings: duplicate name']);
});

test('names the line that has too many cells', () => {
  expect(compileRows({ ...WINGS_ROW, doneCue: 'Crisp, golden' }).errors).toEqual([
    expect.stringContaining('line 2'),
  ]);
});

describe('the published chart', () => {
  const chartPath = path.join(__dirname, '../../cookbook/chart.csv');
  const { foods, errors } = compileCsv(fs.readFileSync(chartPath, 'utf8'));

  test('passes every check', () => {
    expect(errors).toEqual([]);
  });

  test.each([
    ['almonds', 'Contains tree nuts.'],
    ['broccoli', null],
    ['frozen-broccoli', null],
    ['chicken-wings', 'Not vegetarian.'],
    ['halloumi', 'Contains milk.'],
    ['frozen-fries', 'May contain milk and tree nuts. May not be vegetarian.'],
    ['frozen-chicken-nuggets', 'May contain milk and tree nuts. Not vegetarian.'],
    ['frozen-pizza', 'Contains milk. May contain tree nuts. May not be vegetarian.'],
  ])('the warning on %s for a vegetarian who avoids milk and nuts is %j', (id, expectedWarning) => {
    const food = foods.find((candidate) => candidate.id === id);
    const restrictions = { dietPrefs: ['vegetarian'], avoidedAllergens: ['milk', 'nuts'] };

    expect(formatRestrictionWarning(food, restrictions)).toBe(expectedWarning);
  });

  test('has at least 210 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(210);
  });
});

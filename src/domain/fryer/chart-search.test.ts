import { readBuiltJson } from '../../../test/support/built-catalog';
import { createChartSearch } from './chart-search';

const chart = readBuiltJson('bundled/chart.json');
const searchChart = createChartSearch(chart);

test.each([
  ['frozen fries', 'Frozen fries'],
  ['  FROZEN   Fries ', 'Frozen fries'],
  ['frozen french fries', 'Frozen fries'],
  ['oven chips', 'Frozen fries'],
  ['frozen nugets', 'Frozen chicken nuggets'],
  ['jalapeno', 'Jalapeño poppers'],
  ['courgette', 'Zucchini'],
  ['reheated pizza', 'Leftover pizza'],
  ['fresh salmon', 'Salmon fillets'],
])('"%s" ranks %s first', (query, expectedName) => {
  expect(searchChart(query)[0].name).toBe(expectedName);
});

test('every food ranks first for its own name', () => {
  const names = chart.map((food) => food.name);

  expect(names.map((name) => searchChart(name)[0].name)).toEqual(names);
});

test('an unknown food has no results', () => {
  expect(searchChart('xylophone')).toEqual([]);
});

test.each(['', '  ', '?!', 'air fryer'])('"%s" has no searchable word', (query) => {
  expect(searchChart(query)).toBeNull();
});

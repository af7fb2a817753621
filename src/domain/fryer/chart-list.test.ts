import { buildChartFood } from '../../../test/support/build-chart-food';
import { filterChart, listGroupedItems } from './chart-list';

const FOODS = [
  buildChartFood({ id: 'fries', state: 'frozen', group: 'potatoes' }),
  buildChartFood({ id: 'wings', state: 'fresh', group: 'poultry' }),
  buildChartFood({ id: 'nuggets', state: 'frozen', group: 'poultry' }),
];

test.each([
  [null, null, ['fries', 'wings', 'nuggets']],
  ['frozen', null, ['fries', 'nuggets']],
  [null, 'poultry', ['wings', 'nuggets']],
  ['frozen', 'poultry', ['nuggets']],
])('filterChart with state %s and group %s keeps %j', (state, group, expectedIds) => {
  expect(filterChart(FOODS, { state, group }).map((food) => food.id)).toEqual(expectedIds);
});

test('listGroupedItems puts a heading before each nonempty group', () => {
  expect(listGroupedItems(FOODS).map((item) => item.key)).toEqual([
    'heading:poultry',
    'wings',
    'nuggets',
    'heading:potatoes',
    'fries',
  ]);
});

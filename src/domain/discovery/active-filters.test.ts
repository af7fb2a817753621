import { getActiveFilters } from './active-filters';
import { EMPTY_FILTERS } from './filters';

const FILTERS = {
  maxTotalMin: 15,
  cuisines: ['middle eastern', 'thai'],
  difficulties: ['easy'],
  dietTags: ['gluten-free'],
  kcalRange: [200, 1000],
  minProteinG: 30,
};
const LABELS = [
  '≤15 min',
  'Middle Eastern',
  'Thai',
  'Easy',
  'Gluten-free',
  '200–1,000 kcal',
  '30+ g protein',
];

function getLabels(filters) {
  return getActiveFilters(filters).map(({ label }) => label);
}

test('empty filters have no active filter', () => {
  expect(getActiveFilters(EMPTY_FILTERS)).toEqual([]);
});

test('labels every condition', () => {
  expect(getLabels(FILTERS)).toEqual(LABELS);
});

test.each([
  [[0, 400], '≤400 kcal'],
  [[400, 1200], '400+ kcal'],
])('labels the one-sided calorie range %j as "%s"', (kcalRange, expectedLabel) => {
  expect(getLabels({ ...EMPTY_FILTERS, kcalRange })).toEqual([expectedLabel]);
});

test.each(LABELS)('removing "%s" keeps the other conditions', (removedLabel) => {
  const { removal } = getActiveFilters(FILTERS).find(({ label }) => label === removedLabel);

  expect(getLabels({ ...FILTERS, ...removal })).toEqual(
    LABELS.filter((label) => label !== removedLabel),
  );
});

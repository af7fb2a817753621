import {
  ADVANCED_OPTIONS,
  BASIC_OPTIONS,
  buildPantryIndex,
  buildRecipeWith,
  CATALOG,
} from '../../../test/support/match-fixtures';
import { describeMatch } from './describe-match';
import { createLineMatcher } from './line-matcher';

function getDetail(requiredId, pantryIds, options = ADVANCED_OPTIONS) {
  const matchLine = createLineMatcher(buildPantryIndex(pantryIds), options);
  return describeMatch(buildRecipeWith([requiredId]), matchLine, CATALOG.ingredientsById)[0];
}

function getSubstitutes(id) {
  return CATALOG.ingredientsById.get(id).substitutes;
}

test('names the cut when the pantry has only its family', () => {
  expect(getDetail('chicken-wing', ['chicken'], BASIC_OPTIONS)).toMatchObject({
    kind: 'assumed',
    label: 'wings',
  });
});

test('reports nothing for an ingredient that a variety satisfies', () => {
  expect(getDetail('potato', ['russet-potato'])).toBeUndefined();
});

test('names a substitute', () => {
  expect(getDetail('sour-cream', ['yogurt'])).toMatchObject({
    kind: 'substituted',
    label: 'yogurt for sour cream',
  });
});

test.each([
  { ...ADVANCED_OPTIONS, includesSubstitutes: false },
  { ...ADVANCED_OPTIONS, isAdvanced: false },
])(
  'has no substitute with isAdvanced=$isAdvanced, includesSubstitutes=$includesSubstitutes',
  (options) => {
    expect(getDetail('sour-cream', ['yogurt'], options).kind).toBe('missing');
  },
);

test('substitutes go one way', () => {
  expect(getSubstitutes('hanger-steak')).toContain('flank-steak');
  expect(getDetail('flank-steak', ['hanger-steak']).kind).toBe('missing');
});

test('substitutes go one hop', () => {
  expect(getSubstitutes('hanger-steak').flatMap(getSubstitutes)).toContain('skirt-steak');
  expect(getDetail('hanger-steak', ['skirt-steak']).kind).toBe('missing');
});

test('shrimp is not a substitute for chicken', () => {
  expect(getDetail('chicken-breast', ['shrimp']).kind).toBe('missing');
});

test.each([
  ['honey', 'maple-syrup', { dietPrefs: ['vegan'], avoidedAllergens: [] }],
  ['soy-sauce', 'tamari', { dietPrefs: ['gluten-free'], avoidedAllergens: [] }],
  ['almond-milk', 'milk', { dietPrefs: [], avoidedAllergens: ['nuts'] }],
])('%s is not a substitute for %s under %j', (pantryId, requiredId, restrictions) => {
  expect(getDetail(requiredId, [pantryId]).kind).toBe('substituted');
  expect(getDetail(requiredId, [pantryId], { ...ADVANCED_OPTIONS, restrictions }).kind).toBe(
    'missing',
  );
});

import { formatRestrictionWarning, meetsRestrictions } from './restrictions';

const NO_RESTRICTIONS = { dietPrefs: [], avoidedAllergens: [] };

test('every diet preference must hold', () => {
  const restrictions = { ...NO_RESTRICTIONS, dietPrefs: ['vegan', 'gluten-free'] };

  expect(meetsRestrictions({ dietTags: ['vegan'], allergens: [] }, restrictions)).toBe(false);
});

test('unknown allergens count as present', () => {
  const restrictions = { ...NO_RESTRICTIONS, avoidedAllergens: ['nuts'] };

  expect(meetsRestrictions({ dietTags: [], allergens: null }, restrictions)).toBe(false);
});

test('unknown allergens do not matter to a user who avoids none', () => {
  expect(meetsRestrictions({ dietTags: [], allergens: null }, NO_RESTRICTIONS)).toBe(true);
});

test('the warning names only the conflicts', () => {
  const facts = { dietTags: ['vegetarian'], allergens: ['milk', 'nuts', 'soy'] };
  const restrictions = {
    dietPrefs: ['vegetarian', 'vegan'],
    avoidedAllergens: ['nuts', 'milk', 'fish'],
  };

  expect(formatRestrictionWarning(facts, restrictions)).toBe(
    'Contains tree nuts and milk. Not vegan.',
  );
});

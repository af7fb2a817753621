import { readSampleStates } from '../../../test/support/stored-data';
import { describeChanges } from './describe-changes';

function describeEdit(editData) {
  const nextData = readSampleStates();
  editData(nextData);
  return describeChanges(readSampleStates(), nextData);
}

test('items are counted as added, changed and removed', () => {
  const changes = describeEdit(({ shoppingList: { items } }) => {
    items[0].name = 'sesame oil';
    items[1].id = 'new-id';
    items.pop();
  });

  expect(changes).toEqual([
    { label: 'Shopping list', summary: '1 added, 1 changed, 2 removed', removesData: true },
  ]);
});

test('an allergen that is no longer avoided is named', () => {
  expect(describeEdit(({ settings }) => (settings.avoidedAllergens = ['fish']))).toEqual([
    { label: 'Allergens to avoid', summary: 'Fish added; peanuts removed', removesData: true },
  ]);
});

test('a different order of keys is not a change', () => {
  const changes = describeEdit(({ plan: { entries } }) => {
    entries[0] = Object.fromEntries(Object.entries(entries[0]).reverse());
  });

  expect(changes).toEqual([]);
});

import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp } from '../../../test/support/create-test-app';
import { buildManualItem } from '../../../test/support/pantry-builders';
import { getLineTexts, getListItems } from '../../../test/support/shopping-list';
import { addManualItem, parseItemEdit } from './edit-list';

const catalog = readBuiltCatalog();

function createApp(items = []) {
  return createTestApp({ catalog, stores: { shoppingList: { items } } });
}

test('a manual item reads as typed and is linked to its ingredient', () => {
  const app = createApp();
  addManualItem(app, '2 kg Courgettes');
  expect(getLineTexts(app)).toEqual(['2 kg Courgettes']);
  expect(getListItems(app)[0].ingredientId).toBe('zucchini');
});

test('a duplicate of an unchecked manual item is refused', () => {
  expect(addManualItem(createApp([buildManualItem('foil')]), 'Foil').message).toBe(
    '“Foil” is already on your list.',
  );
});

test('a duplicate of a checked manual item unchecks it', () => {
  const app = createApp([buildManualItem('foil', { checked: true })]);
  addManualItem(app, 'foil');
  expect(getListItems(app)).toMatchObject([{ name: 'foil', checked: false }]);
});

test('renaming a manual item resolves its ingredient again', () => {
  const result = parseItemEdit(createApp(), buildManualItem('mlik'), ' milk ');
  expect(result.value).toMatchObject({ name: 'milk', ingredientId: 'milk' });
});

import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import {
  buildManualItem,
  buildPantry,
  buildShoppingItem,
} from '../../../test/support/pantry-builders';
import { getLineTexts, getListItems, pressUndo } from '../../../test/support/shopping-list';
import { addManualItem, replaceItems } from './edit-list';
import { clearCheckedItems, moveCheckedToPantry } from './remove-from-list';

const catalog = readBuiltCatalog();
const UNCHECKED_EGG = buildShoppingItem('r-101', 'egg');
const ITEMS = [
  buildShoppingItem('r-101', 'lime', { checked: true }),
  UNCHECKED_EGG,
  buildShoppingItem('r-101', 'lemon', { checked: true }),
  buildManualItem('foil', { checked: true }),
];

function createApp(pantryIds = []) {
  return createTestApp({
    catalog,
    stores: { shoppingList: { items: ITEMS }, pantry: buildPantry(pantryIds) },
  });
}

function getPantryIds(app) {
  return app.stores.pantry.getState().items.map((item) => item.ingredientId);
}

describe('clearCheckedItems', () => {
  test('removes only the checked items', () => {
    const app = createApp();
    clearCheckedItems(app);
    expect(getLineTexts(app)).toEqual(['1 egg']);
  });

  test('Undo restores the order and keeps later changes', () => {
    const app = createApp();
    clearCheckedItems(app);
    replaceItems(app, [{ ...UNCHECKED_EGG, qty: 6 }]);
    addManualItem(app, 'soap');
    pressUndo(app);
    expect(getLineTexts(app)).toEqual(['1 lime', '6 eggs', '1 lemon', 'foil', 'soap']);
  });
});

describe('moveCheckedToPantry', () => {
  test('moves checked ingredients and leaves other items', () => {
    const app = createApp();
    moveCheckedToPantry(app);
    expect(getPantryIds(app)).toEqual(['lime', 'lemon']);
    expect(getLineTexts(app)).toEqual(['1 egg', 'foil']);
  });

  test('Undo keeps what the pantry had before', () => {
    const app = createApp(['lime']);
    moveCheckedToPantry(app);
    pressUndo(app);
    expect(getPantryIds(app)).toEqual(['lime']);
    expect(getListItems(app)).toEqual(ITEMS);
  });

  test('an item that does not fit the pantry stays on the list', () => {
    const app = createApp(Array.from({ length: 199 }, (_, index) => `food-${index}`));
    moveCheckedToPantry(app);
    expect(getLineTexts(app)).toEqual(['1 egg', '1 lemon', 'foil']);
    expect(getToastMessage(app)).toContain('Your pantry is full');
  });
});

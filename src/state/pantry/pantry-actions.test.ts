import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { buildPantry } from '../../../test/support/pantry-builders';
import { pressUndo } from '../../../test/support/shopping-list';
import { addPantryText } from './add-pantry-text';
import { removePantryItem } from './pantry-actions';

const catalog = readBuiltCatalog();
const FULL_MESSAGE = 'Your pantry is full at 200 items. Remove something to add more.';

function createApp(ingredientIds = []) {
  return createTestApp({ catalog, stores: { pantry: buildPantry(ingredientIds) } });
}

function createAppWithItemCount(length) {
  return createApp(Array.from({ length }, (_, index) => `food-${index}`));
}

function getPantryIds(app) {
  return app.stores.pantry.getState().items.map((item) => item.ingredientId);
}

function removeFirstItem(app) {
  removePantryItem(app, app.stores.pantry.getState().items[0]);
}

describe('addPantryText', () => {
  test('courgette and zucchini are one item', () => {
    const app = createApp();
    addPantryText(app, 'courgette');
    expect(addPantryText(app, 'zucchini')).toEqual({
      text: '',
      confirmation: 'You already had zucchini.',
    });
    expect(getPantryIds(app)).toEqual(['zucchini']);
  });

  test('an ambiguous name stays in the field as the last entry', () => {
    expect(addPantryText(createApp(), 'tomato purée, eggs, brocoli')).toEqual({
      text: 'brocoli, tomato purée',
      confirmation: 'Added eggs.',
      error: '“tomato purée” means different foods in the US and the UK. Choose one below.',
    });
  });

  test('a selected ingredient is added although its name is ambiguous', () => {
    const app = createApp();
    addPantryText(app, '', [catalog.ingredientsById.get('tomato-puree')]);
    expect(getPantryIds(app)).toEqual(['tomato-puree']);
  });

  test('a list adds its known entries and keeps the unknown ones', () => {
    expect(addPantryText(createApp(), 'eggs\nbrocoli\nmilk\negg')).toEqual({
      text: 'brocoli',
      confirmation: 'Added eggs and milk.',
      error: 'We don’t know “brocoli”. Check the spelling or try a simpler name.',
    });
  });

  test('item 201 is refused with a message and stays in the field', () => {
    const app = createAppWithItemCount(199);
    expect(addPantryText(app, 'eggs, milk')).toEqual({
      text: 'milk',
      confirmation: 'Added eggs.',
      error: FULL_MESSAGE,
    });
    expect(getPantryIds(app)).toHaveLength(200);
  });

  test('blank text is refused', () => {
    expect(addPantryText(createApp(), ' , ').error).toBe('Type an ingredient first.');
  });

  test('text over the length limit is refused and kept', () => {
    const text = 'eggs,'.repeat(2001);
    expect(addPantryText(createApp(), text)).toEqual({
      text,
      error: expect.stringContaining('too long'),
    });
  });

  test('items survive a restart', () => {
    const app = createApp();
    addPantryText(app, 'eggs');
    expect(getPantryIds(createTestApp({ catalog, ports: app.ports }))).toEqual(['egg']);
  });
});

describe('undoing a removal', () => {
  test('restores the item and keeps later additions', () => {
    const app = createApp(['egg']);
    removeFirstItem(app);
    addPantryText(app, 'milk');
    pressUndo(app);
    expect(getPantryIds(app)).toEqual(['milk', 'egg']);
  });

  test('does not duplicate an item that was added again', () => {
    const app = createApp(['egg']);
    removeFirstItem(app);
    addPantryText(app, 'eggs');
    pressUndo(app);
    expect(getPantryIds(app)).toEqual(['egg']);
  });

  test('does not exceed the limit', () => {
    const app = createAppWithItemCount(200);
    removeFirstItem(app);
    addPantryText(app, 'milk');
    pressUndo(app);
    expect(getPantryIds(app)).toHaveLength(200);
    expect(getToastMessage(app)).toBe(FULL_MESSAGE);
  });
});

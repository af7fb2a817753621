import { buildRecipe, buildRecipeIngredient } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { createTestApp, getToastMessage } from '../../../test/support/create-test-app';
import { getLineTexts, getListItems, pressUndo } from '../../../test/support/shopping-list';
import { updateRecipePreferences } from '../cooking/recipe-preferences';
import { updateSettings } from '../settings';
import { addMissingToList, addRecipeToList } from './add-to-list';
import { addManualItem, setItemsChecked } from './edit-list';

const catalog = readBuiltCatalog();
const LIMES = buildRecipeIngredient('lime', { qty: 2 });
const LIME_RECIPE = buildRecipe({ ingredients: [LIMES] });
let app;

beforeEach(() => {
  app = createTestApp({ catalog });
});

describe('addRecipeToList', () => {
  test('"2 limes" twice is 4 limes', () => {
    addRecipeToList(app, LIME_RECIPE, 2);
    addRecipeToList(app, LIME_RECIPE, 2);
    expect(getLineTexts(app)).toEqual(['4 limes']);
  });

  test('1 lb added before and after a switch to metric is one line of 905 g', () => {
    addRecipeToList(app, buildRecipe(), 2);
    updateSettings(app, { units: 'metric' });
    addRecipeToList(app, buildRecipe(), 2);
    expect(getLineTexts(app)).toEqual(['905 g chicken wings']);
  });

  test('12 oz for 4 servings, set to 2, adds 6 oz', () => {
    const ingredients = [buildRecipeIngredient('shrimp', { qty: 12, unit: 'oz' })];
    addRecipeToList(app, buildRecipe({ baseServings: 4, ingredients }), 2);
    expect(getLineTexts(app)).toEqual(['6 oz shrimp']);
  });

  test('a different unit makes a separate line', () => {
    addRecipeToList(app, buildRecipe({ ingredients: [LIMES, { ...LIMES, unit: 'lb' }, LIMES] }), 2);
    expect(getLineTexts(app)).toEqual(['4 limes', '2 lb limes']);
  });

  test('a different recipe makes a separate line', () => {
    addRecipeToList(app, LIME_RECIPE, 2);
    addRecipeToList(app, { ...LIME_RECIPE, id: 'r-2' }, 1);
    expect(getLineTexts(app)).toEqual(['2 limes', '1 lime']);
  });

  test('summing into a checked line unchecks it', () => {
    addRecipeToList(app, LIME_RECIPE, 2);
    setItemsChecked(app, getListItems(app), true);
    addRecipeToList(app, LIME_RECIPE, 2);
    expect(getListItems(app)).toMatchObject([{ qty: 4, checked: false }]);
  });

  test('never adds water', () => {
    addRecipeToList(app, buildRecipe({ ingredients: [buildRecipeIngredient('water'), LIMES] }), 2);
    expect(getLineTexts(app)).toEqual(['2 limes']);
  });

  test('an ingredient without an amount survives a restart', () => {
    addRecipeToList(
      app,
      buildRecipe({ ingredients: [buildRecipeIngredient('salt', { qty: 0 })] }),
      2,
    );
    expect(getLineTexts(createTestApp({ catalog, ports: app.ports }))).toEqual(['salt']);
  });

  test('Undo reverts the addition and keeps later changes', () => {
    addRecipeToList(app, LIME_RECIPE, 2);
    addRecipeToList(app, buildRecipe({ ingredients: [LIMES, buildRecipeIngredient('egg')] }), 2);
    addManualItem(app, 'foil');
    pressUndo(app);
    expect(getLineTexts(app)).toEqual(['2 limes', 'foil']);
  });
});

describe('addMissingToList', () => {
  test('adds only the given ingredients', () => {
    addMissingToList(app, catalog.recipesById.get('r-102'), ['garlic']);
    expect(getLineTexts(app)).toEqual(['4 cloves garlic']);
  });

  test('adds nothing the second time', () => {
    addMissingToList(app, LIME_RECIPE, ['lime']);
    addMissingToList(app, LIME_RECIPE, ['lime']);
    expect(getLineTexts(app)).toEqual(['2 limes']);
    expect(getToastMessage(app)).toBe('Already on your list');
  });

  test('tops up to the servings last used', () => {
    addMissingToList(app, LIME_RECIPE, ['lime']);
    updateRecipePreferences(app, LIME_RECIPE.id, { servings: 5 });
    addMissingToList(app, LIME_RECIPE, ['lime']);
    expect(getLineTexts(app)).toEqual(['5 limes']);
  });
});

import { getToastMessage } from '../../../test/support/create-test-app';
import { createPlanApp, getEntries, getUndoHandler } from '../../../test/support/plan-app';
import { buildEntry, buildMeals, START_DATE } from '../../../test/support/plan-builders';
import { createCatalog } from '../../domain/catalog/catalog';
import { addEntry, removeEntry } from './entry-actions';
import { addWeekToList, fillWeek, repeatPreviousWeek, setTargets, swapEntry } from './week-actions';

describe('fillWeek', () => {
  test('plans each meal for the household', () => {
    const app = createPlanApp([], { stores: { settings: { householdSize: 5 } } });

    fillWeek(app, START_DATE);

    expect(getEntries(app).map((entry) => entry.servings)).toEqual(Array(14).fill(5));
  });

  test('says why slots stay empty', () => {
    const catalog = createCatalog({ recipes: buildMeals('main', 3), ingredients: [] });
    const app = createPlanApp([], { catalog });

    fillWeek(app, START_DATE);

    expect(getToastMessage(app)).toBe(
      'Planned 3 meals. 11 slots stay empty: no other main course fits your diet and allergens.',
    );
  });

  test('says how many days miss the targets', () => {
    const app = createPlanApp();
    setTargets(app, { kcal: 5000, proteinG: null });

    fillWeek(app, START_DATE);

    expect(getToastMessage(app)).toBe(
      'Planned 14 meals. Portions are doubled in 14 for your targets. The recipes can’t meet your targets on 7 days.',
    );
  });

  test('says that a full week is full', () => {
    const app = createPlanApp();
    fillWeek(app, START_DATE);

    fillWeek(app, START_DATE);

    expect(getToastMessage(app)).toBe('This week is full. Remove or swap a meal to change it.');
  });

  test('Undo keeps the entries added before and after the fill', () => {
    const app = createPlanApp([buildEntry('a')]);
    fillWeek(app, START_DATE);
    const undoFill = getUndoHandler(app);
    addEntry(app, { date: START_DATE, slot: 'lunch', recipeId: 'r-102', servings: 2 });

    undoFill();

    expect(getEntries(app).map((entry) => entry.recipeId)).toEqual(['r-101', 'r-102']);
  });
});

describe('repeatPreviousWeek', () => {
  const wings = buildEntry('wings', { date: '2027-02-01' });
  const salmon = buildEntry('salmon', { date: '2027-02-02', recipeId: 'r-103' });

  test('adds nothing the second time', () => {
    const app = createPlanApp([wings]);
    repeatPreviousWeek(app, START_DATE);

    repeatPreviousWeek(app, START_DATE);

    expect(getEntries(app).map((entry) => entry.date)).toEqual(['2027-02-01', '2027-02-08']);
  });

  test('omits a meal that no longer fits the diet', () => {
    const app = createPlanApp([wings, salmon], {
      stores: { settings: { dietPrefs: ['pescatarian'] } },
    });

    repeatPreviousWeek(app, START_DATE);

    expect(getEntries(app)).toMatchObject([
      wings,
      salmon,
      { date: '2027-02-09', recipeId: 'r-103' },
    ]);
    expect(getToastMessage(app)).toBe('Repeated 1 meal. Left out 1 for your diet and allergens.');
  });
});

describe('swapEntry', () => {
  test('changes the recipe and keeps the slot and servings', () => {
    const app = createPlanApp([buildEntry('a', { servings: 5 })]);

    swapEntry(app, 'a', START_DATE);

    expect(getEntries(app)).toMatchObject([{ date: START_DATE, slot: 'dinner', servings: 5 }]);
    expect(getEntries(app)[0].recipeId).not.toBe('r-101');
  });

  test('Undo restores the previous entry', () => {
    const app = createPlanApp([buildEntry('a')]);
    swapEntry(app, 'a', START_DATE);

    getUndoHandler(app)();

    expect(getEntries(app)).toEqual([buildEntry('a')]);
  });

  test('Undo does not restore an entry that was removed since', () => {
    const app = createPlanApp([buildEntry('a')]);
    swapEntry(app, 'a', START_DATE);
    const undoSwap = getUndoHandler(app);
    removeEntry(app, getEntries(app)[0].id);

    undoSwap();

    expect(getEntries(app)).toEqual([]);
  });
});

test('addWeekToList adds the meals of that week only', () => {
  const app = createPlanApp([
    buildEntry('a'),
    buildEntry('b', { date: '2027-02-15', recipeId: 'r-103' }),
  ]);

  addWeekToList(app, START_DATE);

  const recipeIds = app.stores.shoppingList.getState().items.map((item) => item.recipeId);
  expect(new Set(recipeIds)).toEqual(new Set(['r-101']));
});

import { addDays, getLocalDate } from '../../src/domain/plan/plan-dates';
import { getCatalog } from '../../src/state/catalog/selectors';
import { recordSwipe, resetDeckHistory, undoSwipe } from '../../src/state/discovery/deck-actions';
import { requestSurprise } from '../../src/state/discovery/request-surprise';
import { addFavorite, removeFavorite } from '../../src/state/favorites';
import { addPantryText } from '../../src/state/pantry/add-pantry-text';
import { addToPantryWithUndo, removePantryItem } from '../../src/state/pantry/pantry-actions';
import * as entryActions from '../../src/state/plan/entry-actions';
import * as weekActions from '../../src/state/plan/week-actions';
import { updateSettings } from '../../src/state/settings';
import { addMissingToList, addRecipeToList } from '../../src/state/shopping/add-to-list';
import * as listEdits from '../../src/state/shopping/edit-list';
import * as listRemovals from '../../src/state/shopping/remove-from-list';
import { shareList } from '../../src/state/shopping/share-list';
import { createItemAction, pickRecipe, SERVINGS, TYPED_TEXTS } from './action-arguments';

function pickWeek({ pickItem }) {
  return addDays(getLocalDate(Date.now()), pickItem([0, 0, 7]));
}

function pickSlot(walk) {
  return {
    date: addDays(pickWeek(walk), walk.pickItem([0, 1, 6])),
    slot: walk.pickItem(['lunch', 'dinner']),
  };
}

/** Settings, Discover, the pantry, the shopping list and the meal plan. */
export const PLANNING_ACTIONS = {
  changeSettings: ({ app, pickItem }) =>
    updateSettings(app, {
      units: pickItem(['us', 'metric']),
      tempFirst: pickItem(['F', 'C']),
      householdSize: pickItem(SERVINGS),
      dietPrefs: pickItem([[], [], ['vegetarian']]),
      avoidedAllergens: pickItem([[], [], ['milk', 'gluten']]),
    }),
  changeFryer: ({ app, pickItem }) =>
    updateSettings(app, {
      fryer: {
        basketSize: pickItem([1, 4, 5.7, 30]),
        basketUnit: pickItem(['qt', 'L']),
        drawerCount: pickItem([1, 2]),
        maxTempF: pickItem([null, 390]),
        usesPreheat: pickItem([true, false]),
        speed: pickItem(['fast', 'normal', 'slow']),
      },
    }),

  swipeCard(walk) {
    const swipe = recordSwipe(walk.app, pickRecipe(walk).id, walk.pickItem(['liked', 'skipped']));
    if (walk.pickItem([true, false, false])) undoSwipe(walk.app, swipe);
  },
  resetDeck: ({ app }) => resetDeckHistory(app),
  requestSurprise: ({ app }) =>
    requestSurprise(app, getCatalog(app).recipes, { requiresMainCourse: true }),
  addFavorite: (walk) => addFavorite(walk.app, pickRecipe(walk).id),
  removeFavorite: createItemAction('favorites', 'items', ({ app }, { recipeId }) =>
    removeFavorite(app, recipeId),
  ),

  pastePantryText({ app, pickItem }) {
    const names = Array.from({ length: 30 }, () => pickItem(getCatalog(app).ingredients).plural);
    addPantryText(app, [...names, pickItem(TYPED_TEXTS)].join(', '));
  },
  addPantryItem: ({ app, pickItem }) =>
    addToPantryWithUndo(app, pickItem(getCatalog(app).ingredients)),
  removePantryItem: createItemAction('pantry', 'items', ({ app }, item) =>
    removePantryItem(app, item),
  ),

  addRecipeToList: (walk) => addRecipeToList(walk.app, pickRecipe(walk), walk.pickItem(SERVINGS)),
  addMissingToList(walk) {
    const recipe = pickRecipe(walk);
    addMissingToList(walk.app, recipe, [walk.pickItem(recipe.ingredients).ingredientId]);
  },
  addManualItem: ({ app, pickItem }) => listEdits.addManualItem(app, pickItem(TYPED_TEXTS)),
  editListItem: createItemAction('shoppingList', 'items', ({ app, pickItem }, item) => {
    const result = listEdits.parseItemEdit(app, item, pickItem(TYPED_TEXTS));
    if (result.status === 'valid') listEdits.replaceItems(app, [result.value]);
  }),
  checkListItems({ app, getState, pickItem }) {
    const items = getState('shoppingList').items.filter(() => pickItem([true, false]));
    listEdits.setItemsChecked(app, items, pickItem([true, true, false]));
  },
  removeListItem: createItemAction('shoppingList', 'items', ({ app }, item) =>
    listRemovals.removeFromList(app, [item], item.name),
  ),
  clearCheckedItems: ({ app }) => listRemovals.clearCheckedItems(app),
  moveCheckedToPantry: ({ app }) => listRemovals.moveCheckedToPantry(app),
  shareList: ({ app }) => shareList(app),

  addEntry: (walk) =>
    entryActions.addEntry(walk.app, {
      ...pickSlot(walk),
      recipeId: pickRecipe(walk).id,
      servings: 2,
    }),
  removeEntry: createItemAction('plan', 'entries', ({ app }, { id }) =>
    entryActions.removeEntry(app, id),
  ),
  dragEntry: createItemAction('plan', 'entries', (walk, { id }) =>
    entryActions.moveEntry(walk.app, id, pickSlot(walk), 0),
  ),
  rescheduleEntry: createItemAction('plan', 'entries', (walk, { id }) =>
    entryActions.rescheduleEntry(walk.app, id, pickSlot(walk)),
  ),
  setEntryServings: createItemAction('plan', 'entries', ({ app, pickItem }, { id }) =>
    entryActions.setEntryServings(app, id, pickItem(SERVINGS)),
  ),
  swapEntry: createItemAction('plan', 'entries', ({ app }, { id, date }) =>
    weekActions.swapEntry(app, id, date),
  ),
  fillWeek: (walk) => weekActions.fillWeek(walk.app, pickWeek(walk)),
  repeatPreviousWeek: (walk) => weekActions.repeatPreviousWeek(walk.app, pickWeek(walk)),
  addWeekToList: (walk) => weekActions.addWeekToList(walk.app, pickWeek(walk)),
  setTargets: ({ app, pickItem }) =>
    weekActions.setTargets(app, { kcal: pickItem([null, 1200]), proteinG: pickItem([null, 90]) }),
};

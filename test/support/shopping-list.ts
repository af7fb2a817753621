import { formatLine } from '../../src/domain/shopping/list-line';
import { groupListByRecipe } from '../../src/domain/shopping/list-sections';
import { getCatalog } from '../../src/state/catalog/selectors';

export function getListItems(app) {
  return app.stores.shoppingList.getState().items;
}

/** The lines of the list as the user reads them. */
export function getLineTexts(app) {
  return groupListByRecipe(getListItems(app), getCatalog(app))
    .flatMap((section) => section.lines)
    .map((line) => formatLine(line, app.stores.settings.getState().units).text);
}

export function pressUndo(app) {
  app.stores.toast.getState().current.action.onPress();
}

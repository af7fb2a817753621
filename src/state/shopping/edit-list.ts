import { indexById } from '../../domain/catalog/catalog';
import { editItemAmount } from '../../domain/shopping/edit-item-amount';
import { getItemIngredient } from '../../domain/shopping/list-line';
import { parseItemName } from '../../domain/shopping/parse-item-name';
import type { ParseResult } from '../../domain/text/parse-result';
import type { ShoppingItem } from '../../domain/shopping/shopping-item';
import type { AppContext } from '../app-context';
import { getCatalog } from '../catalog/selectors';
import { getIngredientLookup } from '../pantry/get-ingredient-lookup';
import { createItemMetadata } from './create-item-metadata';

function resolveIngredientId(app: AppContext, name: string): string | null {
  return getIngredientLookup(getCatalog(app)).resolveName(name)?.id ?? null;
}

export function replaceItems(app: AppContext, replacements: readonly ShoppingItem[]): void {
  const replacementsById = indexById(replacements);
  app.stores.shoppingList.setState(({ items }) => ({
    items: items.map((item) => replacementsById.get(item.id) ?? item),
  }));
}

export function setItemsChecked(
  app: AppContext,
  items: readonly ShoppingItem[],
  checked: boolean,
): void {
  replaceItems(
    app,
    items.map((item) => ({ ...item, checked })),
  );
}

/** Returns the cleaned name. A checked manual item with the same name is unchecked instead. */
export function addManualItem(app: AppContext, text: string): ParseResult<string> {
  const result = parseItemName(text);
  if (result.status === 'invalid') return result;

  const name = result.value;
  const { items } = app.stores.shoppingList.getState();
  const duplicate = items.find(
    (item) => item.recipeId === null && item.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate?.checked) {
    setItemsChecked(app, [duplicate], false);
    return result;
  }
  if (duplicate) return { status: 'invalid', message: `“${name}” is already on your list.` };

  const item: ShoppingItem = {
    ...createItemMetadata(app),
    recipeId: null,
    ingredientId: resolveIngredientId(app, name),
    name,
    qty: null,
    unit: null,
    checked: false,
    reservedQtyByEntryId: {},
  };
  app.stores.shoppingList.setState({ items: [...items, item] });
  return result;
}

/** `text` is the new name of a manual item, or the new amount of a recipe's item. */
export function parseItemEdit(
  app: AppContext,
  item: ShoppingItem,
  text: string,
): ParseResult<ShoppingItem> {
  if (item.recipeId !== null) {
    return editItemAmount(item, text, getItemIngredient(item, getCatalog(app).ingredientsById));
  }
  const result = parseItemName(text);
  if (result.status === 'invalid') return result;
  const ingredientId = resolveIngredientId(app, result.value);
  return { status: 'valid', value: { ...item, name: result.value, ingredientId } };
}

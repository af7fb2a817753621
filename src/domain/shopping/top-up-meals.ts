import type { Recipe } from '../catalog/recipe';
import { groupByKey } from '../group-by-key';
import { indexByLineKey, QTY_EPSILON, topUpLines } from './add-lines';
import { getLineKey, getRecipeLines, type RecipeLine } from './recipe-lines';
import type { CreateItemMetadata, ShoppingItem, ShoppingList } from './shopping-item';

type Meal = { entryId: string; recipe: Recipe; servings: number };
type MealLine = RecipeLine & { entryId: string };
type Reservation = { entryId: string; qty: number };

function sumQuantities(reservations: readonly Reservation[]): number {
  return reservations.reduce((sum, { qty }) => sum + qty, 0);
}

function getReservations(item: ShoppingItem | undefined): Reservation[] {
  return Object.entries(item?.reservedQtyByEntryId ?? {}).map(([entryId, qty]) => ({
    entryId,
    qty,
  }));
}

/** The lines of `meals`, less what has already been bought for each meal. */
function getUnpurchasedLines(meals: readonly Meal[], purchasedItems: ShoppingItem[]): MealLine[] {
  const purchasedItemsByKey = groupByKey(purchasedItems, getLineKey);
  return meals.flatMap(({ entryId, recipe, servings }) =>
    getRecipeLines(recipe, servings).flatMap((line) => {
      const purchases = (purchasedItemsByKey.get(getLineKey(line)) ?? [])
        .flatMap(getReservations)
        .filter((reservation) => reservation.entryId === entryId);
      const qty = line.qty - sumQuantities(purchases);
      return purchases.length === 0 || qty > QTY_EPSILON ? { ...line, qty, entryId } : [];
    }),
  );
}

/**
 * Tops the list up to what `meals` need and reserves those quantities for them. Reservations go
 * by entry id, so they follow an entry to another date. Those of an entry that is no longer in
 * `planEntryIds` are released.
 */
export function topUpMeals(
  { items, purchasedItems }: ShoppingList,
  meals: readonly Meal[],
  planEntryIds: ReadonlySet<string>,
  createMetadata: CreateItemMetadata,
): ShoppingItem[] {
  const mealEntryIds = new Set(meals.map((meal) => meal.entryId));
  const itemsByKey = indexByLineKey(items);
  const mealLinesByKey = groupByKey(getUnpurchasedLines(meals, purchasedItems), getLineKey);
  const targetLines: RecipeLine[] = [];
  const reservationsByKey = new Map<string, Reservation[]>();

  for (const [key, mealLines] of mealLinesByKey) {
    const item = itemsByKey.get(key);
    const otherReservations = getReservations(item).filter(
      ({ entryId }) => planEntryIds.has(entryId) && !mealEntryIds.has(entryId),
    );
    // The user may have edited the item down to less than its reservations.
    const otherQty = Math.min(sumQuantities(otherReservations), item?.qty ?? 0);
    const [{ recipeId, ingredientId, name, unit }] = mealLines;
    const qty = otherQty + sumQuantities(mealLines);
    targetLines.push({ recipeId, ingredientId, name, unit, qty });
    reservationsByKey.set(key, [...otherReservations, ...mealLines]);
  }

  return topUpLines(items, targetLines, createMetadata).map((item) => {
    const reservations = reservationsByKey.get(getLineKey(item));
    if (!reservations) return item;
    const entries = reservations.map(({ entryId, qty }) => [entryId, qty] as const);
    return { ...item, reservedQtyByEntryId: Object.fromEntries(entries) };
  });
}

export function isReservedForAny(item: ShoppingItem, entryIds: ReadonlySet<string>): boolean {
  return getReservations(item).some(({ entryId }) => entryIds.has(entryId));
}

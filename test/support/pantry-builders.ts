const TIMESTAMP = '2027-01-04T12:00:00.000Z';

/** The state of a pantry store that contains `ingredientIds`. */
export function buildPantry(ingredientIds) {
  return {
    items: ingredientIds.map((id) => ({
      id: `pantry-${id}`,
      ingredientId: id,
      addedAt: TIMESTAMP,
    })),
  };
}

export function buildShoppingItem(recipeId, ingredientId, overrides = {}) {
  return {
    id: `${recipeId}-${ingredientId}`,
    recipeId,
    ingredientId,
    name: ingredientId,
    qty: 1,
    unit: '',
    checked: false,
    createdAt: TIMESTAMP,
    reservedQtyByEntryId: {},
    ...overrides,
  };
}

export function buildManualItem(name, overrides = {}) {
  return buildShoppingItem(null, null, { id: name, name, qty: null, unit: null, ...overrides });
}

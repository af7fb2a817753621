import { hasAccess } from '../../src/domain/entitlement/access';
import { getCatalog } from '../../src/state/catalog/selectors';
import { getCurrentTier } from '../../src/state/entitlement/tier';

export const SERVINGS = [1, 2, 3, 5, 12];
export const TYPED_TEXTS = [
  'foil',
  ' Foil ',
  'Jalapeños',
  '<b>\n🍋',
  '',
  '  ',
  'a'.repeat(61),
  '3',
  '1½ cups',
  '500 g',
  '0',
];

/** Runs `action` on one random element of a store's list, if the list has one. */
export function createItemAction(storeName, field, action) {
  return (walk) => {
    const item = walk.pickItem(walk.getState(storeName)[field]);
    if (item) action(walk, item);
  };
}

/** Favors one recipe, so that consecutive actions often concern the same one. */
export function pickRecipe({ app, pickItem }) {
  const tier = getCurrentTier(app);
  const recipes = getCatalog(app).recipes.filter((recipe) => hasAccess(tier, recipe));
  return pickItem([recipes[0], pickItem(recipes)]);
}

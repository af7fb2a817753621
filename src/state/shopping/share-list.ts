import { formatShareText } from '../../domain/shopping/format-share-text';
import { groupListByRecipe } from '../../domain/shopping/list-sections';
import type { AppContext } from '../app-context';
import { getCatalog, getRecipesById } from '../catalog/selectors';
import { showToast } from '../toast';

export async function shareList(app: AppContext): Promise<void> {
  const sections = groupListByRecipe(app.stores.shoppingList.getState().items, {
    recipesById: getRecipesById(app),
    ingredientsById: getCatalog(app).ingredientsById,
  });
  const text = formatShareText(sections, app.stores.settings.getState().units);

  const result = await app.ports.share.shareText(text);
  if (result === 'copied') showToast(app, 'List copied. Paste it into a message or a note.');
  if (result === 'failed') showToast(app, 'Couldn’t share the list. Try again.');
}

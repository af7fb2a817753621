import { meetsRestrictions } from '../../domain/catalog/restrictions';
import { formatFillSummary } from '../../domain/plan/format-fill-summary';
import type { PlanEntry, Targets } from '../../domain/plan/plan';
import {
  copyPreviousWeek,
  type EntryDraft,
  getWeekEntries,
  insertEntry,
} from '../../domain/plan/plan-entries';
import type { PlannerInput } from '../../domain/plan/rank-candidates';
import { suggestSwap } from '../../domain/plan/suggest-swap';
import { suggestWeek } from '../../domain/plan/suggest-week';
import { formatItemCount } from '../../domain/text/format-text';
import type { AppContext } from '../app-context';
import { getCatalog, getRecipesById } from '../catalog/selectors';
import { addPlanEntriesToList } from '../shopping/add-to-list';
import { showToast, showUndoToast } from '../toast';
import { deleteEntries, findEntry } from './entry-actions';
import { checkPlanAccess, updateEntries } from './plan-access';

function getPlannerInput(app: AppContext, startDate: string): PlannerInput {
  const { entries, targets } = app.stores.plan.getState();
  const { recipes, ingredientsById } = getCatalog(app);
  const settings = app.stores.settings.getState();
  return {
    recipes,
    ingredientsById,
    recipesById: getRecipesById(app),
    startDate,
    weekEntries: getWeekEntries(entries, startDate),
    restrictions: settings,
    householdSize: settings.householdSize,
    favoriteIds: new Set(app.stores.favorites.getState().items.map((item) => item.recipeId)),
    targets,
    getRandom: app.ports.system.getRandom,
  };
}

/** Adds `drafts` and shows `message`, with an Undo that removes only those entries. */
function commitDrafts(app: AppContext, drafts: readonly EntryDraft[], message: string): void {
  if (drafts.length === 0) {
    showToast(app, message);
    return;
  }
  const newEntries = drafts.map((draft) => ({ ...draft, id: app.ports.system.createId() }));
  const newEntryIds = newEntries.map((entry) => entry.id);
  updateEntries(app, (entries) =>
    newEntries.reduce((result, entry) => insertEntry(result, entry), entries),
  );
  showUndoToast(app, message, () => deleteEntries(app, newEntryIds));
}

export function fillWeek(app: AppContext, startDate: string): void {
  if (!checkPlanAccess(app)) return;
  const input = getPlannerInput(app, startDate);
  const drafts = suggestWeek(input);
  commitDrafts(app, drafts, formatFillSummary(input, drafts));
}

export function repeatPreviousWeek(app: AppContext, startDate: string): void {
  if (!checkPlanAccess(app)) return;
  const copies = copyPreviousWeek(app.stores.plan.getState().entries, startDate);
  if (copies.length === 0) {
    showToast(app, 'Last week has no meals for this week’s empty slots.');
    return;
  }
  const recipesById = getRecipesById(app);
  const drafts = copies.filter(({ recipeId }) => {
    const recipe = recipesById.get(recipeId);
    return recipe !== undefined && meetsRestrictions(recipe, app.stores.settings.getState());
  });

  const skippedCount = copies.length - drafts.length;
  const sentences = [`Repeated ${formatItemCount(drafts.length, 'meal')}.`];
  if (skippedCount > 0) sentences.push(`Left out ${skippedCount} for your diet and allergens.`);
  commitDrafts(app, drafts, sentences.join(' '));
}

/** Changes an entry's dish and keeps its slot, order and servings. */
function replaceDish(
  app: AppContext,
  entryId: string,
  { id, recipeId, rejectedRecipeIds }: Pick<PlanEntry, 'id' | 'recipeId' | 'rejectedRecipeIds'>,
): void {
  updateEntries(app, (entries) =>
    entries.map((entry) =>
      entry.id === entryId ? { ...entry, id, recipeId, rejectedRecipeIds } : entry,
    ),
  );
}

export function swapEntry(app: AppContext, entryId: string, startDate: string): void {
  const entry = findEntry(app, entryId);
  if (!entry || !checkPlanAccess(app)) return;
  const swap = suggestSwap(getPlannerInput(app, startDate), entry);
  if (!swap) {
    showToast(app, 'Every other recipe that fits your diet and allergens is already in this week.');
    return;
  }
  // A new id releases what the shopping list reserved for the previous dish.
  const id = app.ports.system.createId();
  const { recipe, rejectedRecipeIds } = swap;
  replaceDish(app, entryId, { id, recipeId: recipe.id, rejectedRecipeIds });
  showUndoToast(app, `Swapped for ${recipe.title}`, () => replaceDish(app, id, entry));
}

export function addWeekToList(app: AppContext, startDate: string): void {
  if (!checkPlanAccess(app)) return;
  addPlanEntriesToList(app, getWeekEntries(app.stores.plan.getState().entries, startDate));
}

export function setTargets(app: AppContext, targets: Targets): void {
  if (checkPlanAccess(app)) app.stores.plan.setState({ targets });
}

import type { PlanEntry, PlanSlot } from '../../domain/plan/plan';
import { formatSlot } from '../../domain/plan/plan-dates';
import { type EntryDraft, getSlotEntries, insertEntry } from '../../domain/plan/plan-entries';
import { setDoublePortion } from '../../domain/plan/portions';
import type { AppContext } from '../app-context';
import { showUndoToast } from '../toast';
import { checkPlanAccess, updateEntries } from './plan-access';

export function findEntry(app: AppContext, entryId: string): PlanEntry | undefined {
  return app.stores.plan.getState().entries.find(({ id }) => id === entryId);
}

function getSlotIndex(app: AppContext, entry: PlanEntry): number {
  return getSlotEntries(app.stores.plan.getState().entries, entry).indexOf(entry);
}

export function deleteEntries(app: AppContext, entryIds: readonly string[]): boolean {
  return updateEntries(app, (entries) => entries.filter(({ id }) => !entryIds.includes(id)));
}

export function addEntry(app: AppContext, draft: EntryDraft): void {
  const id = app.ports.system.createId();
  if (!updateEntries(app, (entries) => insertEntry(entries, { ...draft, id }))) return;
  showUndoToast(app, `Added to ${formatSlot(draft)}`, () => deleteEntries(app, [id]));
}

export function removeEntry(app: AppContext, entryId: string): void {
  const entry = findEntry(app, entryId);
  if (!entry) return;
  const index = getSlotIndex(app, entry);
  if (!deleteEntries(app, [entryId])) return;
  showUndoToast(app, `Removed from ${formatSlot(entry)}`, () =>
    updateEntries(app, (entries) => insertEntry(entries, entry, index)),
  );
}

/** Moves an entry to `index` of a slot, by default last. */
export function moveEntry(
  app: AppContext,
  entryId: string,
  { date, slot }: PlanSlot,
  index?: number,
): void {
  const entry = findEntry(app, entryId);
  if (entry) updateEntries(app, (entries) => insertEntry(entries, { ...entry, date, slot }, index));
}

/** Moves an entry and says where it went, because `destination` may be in another week. */
export function rescheduleEntry(app: AppContext, entryId: string, destination: PlanSlot): void {
  const entry = findEntry(app, entryId);
  if (!entry || !checkPlanAccess(app)) return;
  const index = getSlotIndex(app, entry);
  moveEntry(app, entryId, destination);
  showUndoToast(app, `Moved to ${formatSlot(destination)}`, () =>
    moveEntry(app, entryId, entry, index),
  );
}

export function setEntryServings(app: AppContext, entryId: string, servings: number): void {
  updateEntries(app, (entries) =>
    entries.map((entry) => (entry.id === entryId ? { ...entry, servings } : entry)),
  );
}

export function setEntryDoublePortion(
  app: AppContext,
  entryId: string,
  isDoublePortion: boolean,
): void {
  updateEntries(app, (entries) =>
    entries.map((entry) =>
      entry.id === entryId ? setDoublePortion(entry, isDoublePortion) : entry,
    ),
  );
}

import { type PlanEntry, type PlanSlot, SLOT_NAMES } from './plan';
import { addDays, DAYS_PER_WEEK, isCalendarDate, listWeekDates } from './plan-dates';

/** An entry before it has an id and a position in its slot. */
export type EntryDraft = PlanSlot & Pick<PlanEntry, 'recipeId' | 'servings' | 'isDoublePortion'>;

/** Validates the parameters of a link. */
export function parseSlot(params: { date: string; slot: string }): PlanSlot | null {
  const slot = SLOT_NAMES.find((name) => name === params.slot);
  return slot && isCalendarDate(params.date) ? { date: params.date, slot } : null;
}

export function isSameSlot(first: PlanSlot, second: PlanSlot): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function listWeekSlots(startDate: string): PlanSlot[] {
  return listWeekDates(startDate).flatMap((date) => SLOT_NAMES.map((slot) => ({ date, slot })));
}

export function getWeekEntries(entries: readonly PlanEntry[], startDate: string): PlanEntry[] {
  const nextStartDate = addDays(startDate, DAYS_PER_WEEK);
  return entries.filter(({ date }) => date >= startDate && date < nextStartDate);
}

export function getSlotEntries(entries: readonly PlanEntry[], slot: PlanSlot): PlanEntry[] {
  return entries
    .filter((entry) => isSameSlot(entry, slot))
    .sort((first, second) => first.order - second.order);
}

export function listEmptySlots(entries: readonly PlanEntry[], startDate: string): PlanSlot[] {
  const weekEntries = getWeekEntries(entries, startDate);
  return listWeekSlots(startDate).filter(
    (slot) => !weekEntries.some((entry) => isSameSlot(entry, slot)),
  );
}

/**
 * Puts `entry` at `index` of its slot, by default last, and renumbers that slot. An entry with the
 * same id is taken out first, so this also moves an entry.
 */
export function insertEntry(
  entries: readonly PlanEntry[],
  entry: Omit<PlanEntry, 'order'>,
  index = Infinity,
): PlanEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  const siblings = getSlotEntries(otherEntries, entry);
  const slotEntries = [...siblings.slice(0, index), entry, ...siblings.slice(index)];
  return [
    ...otherEntries.filter((other) => !isSameSlot(other, entry)),
    ...slotEntries.map((slotEntry, order) => ({ ...slotEntry, order })),
  ];
}

/** Copies of the previous week's entries for the slots that are empty in this week. */
export function copyPreviousWeek(entries: readonly PlanEntry[], startDate: string): EntryDraft[] {
  const previousEntries = getWeekEntries(entries, addDays(startDate, -DAYS_PER_WEEK));
  return listEmptySlots(entries, startDate).flatMap(({ date, slot }) =>
    getSlotEntries(previousEntries, { date: addDays(date, -DAYS_PER_WEEK), slot }).map(
      ({ recipeId, servings, isDoublePortion }) => ({
        date,
        slot,
        recipeId,
        servings,
        isDoublePortion,
      }),
    ),
  );
}

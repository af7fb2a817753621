import { formatItemCount } from '../text/format-text';
import { getTotals } from './day-totals';
import { type EntryDraft, listEmptySlots } from './plan-entries';
import type { PlannerInput } from './rank-candidates';
import { meetsTargets } from './targets';

/** Says what "Plan my week" added with `drafts`, and what it could not achieve. */
export function formatFillSummary(input: PlannerInput, drafts: readonly EntryDraft[]): string {
  const { weekEntries, startDate, recipesById, targets } = input;
  const emptySlotCount = listEmptySlots(weekEntries, startDate).length;
  if (emptySlotCount === 0) return 'This week is full. Remove or swap a meal to change it.';

  const unfilledSlotCount = emptySlotCount - drafts.length;
  const offTargetDates = [...new Set(drafts.map((draft) => draft.date))].filter((date) => {
    const dayEntries = [...weekEntries, ...drafts].filter((entry) => entry.date === date);
    return !meetsTargets(getTotals(dayEntries, recipesById), targets);
  });

  const sentences = [];
  if (drafts.length > 0) sentences.push(`Planned ${formatItemCount(drafts.length, 'meal')}.`);
  const doublePortionCount = drafts.filter((draft) => draft.isDoublePortion).length;
  if (doublePortionCount > 0) {
    sentences.push(`Portions are doubled in ${doublePortionCount} for your targets.`);
  }
  if (unfilledSlotCount > 0) {
    const subject = formatItemCount(unfilledSlotCount, 'slot stays', 'slots stay');
    sentences.push(`${subject} empty: no other main course fits your diet and allergens.`);
  }
  if (offTargetDates.length > 0) {
    const days = formatItemCount(offTargetDates.length, 'day');
    sentences.push(`The recipes can’t meet your targets on ${days}.`);
  }
  return sentences.join(' ');
}

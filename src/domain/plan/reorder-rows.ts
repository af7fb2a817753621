import type { PlanEntry, PlanSlot } from './plan';
import { getSlotEntries, listWeekSlots } from './plan-entries';

export type ReorderRow =
  | { kind: 'heading'; key: string; slot: PlanSlot }
  | { kind: 'entry'; key: string; entry: PlanEntry };

/** The week as one column: each slot's heading, followed by its entries. */
export function listReorderRows(
  weekEntries: readonly PlanEntry[],
  startDate: string,
): ReorderRow[] {
  return listWeekSlots(startDate).flatMap((slot): ReorderRow[] => [
    { kind: 'heading', key: `${slot.date}/${slot.slot}`, slot },
    ...getSlotEntries(weekEntries, slot).map((entry): ReorderRow => ({
      kind: 'entry',
      key: entry.id,
      entry,
    })),
  ]);
}

/**
 * The slot and index that the row at `rowIndex` of the reordered `rows` was dropped on: those of
 * the nearest heading above it, or the start of the first slot when it is above every heading.
 */
export function getDropPosition(
  rows: readonly ReorderRow[],
  rowIndex: number,
): { slot: PlanSlot; index: number } | null {
  const headings = rows.flatMap((row, headingIndex) =>
    row.kind === 'heading' ? { slot: row.slot, headingIndex } : [],
  );
  const heading =
    headings.filter(({ headingIndex }) => headingIndex < rowIndex).pop() ?? headings[0];
  if (!heading) return null;
  return { slot: heading.slot, index: Math.max(rowIndex - heading.headingIndex - 1, 0) };
}

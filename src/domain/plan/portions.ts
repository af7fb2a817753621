import { MAX_SERVINGS } from '../amounts/scale-amount';
import { getTotals } from './day-totals';
import type { EntryDraft } from './plan-entries';
import type { PlannerInput } from './rank-candidates';
import { getDeviation, getKcalRange, meetsTargets } from './targets';

/** The slots of a day to double, in order of preference. */
const DOUBLED_SLOT_OPTIONS: EntryDraft['slot'][][] = [
  [],
  ['dinner'],
  ['lunch'],
  ['lunch', 'dinner'],
];

export function canDoubleServings(servings: number): boolean {
  return servings * 2 <= MAX_SERVINGS;
}

/**
 * Also scales `servings`, so that the entry feeds the same number of people. An entry with too many
 * servings to double is returned unchanged.
 */
export function setDoublePortion<Entry extends EntryDraft>(
  entry: Entry,
  isDoublePortion: boolean,
): Entry {
  if (isDoublePortion === Boolean(entry.isDoublePortion)) return entry;
  if (isDoublePortion && !canDoubleServings(entry.servings)) return entry;
  const servings = isDoublePortion ? entry.servings * 2 : Math.ceil(entry.servings / 2);
  return { ...entry, servings, isDoublePortion };
}

/**
 * Doubles the fewest of one day's `drafts` that meet the targets, or else those that come closest
 * without exceeding the calorie range.
 */
export function choosePortions(drafts: EntryDraft[], input: PlannerInput): EntryDraft[] {
  const { weekEntries, recipesById, targets } = input;
  const plannedEntries = weekEntries.filter(({ date }) => date === drafts[0]?.date);
  const { maxKcal } = getKcalRange(targets);
  let closest = { drafts, deviation: Infinity };
  for (const doubledSlots of DOUBLED_SLOT_OPTIONS) {
    const option = drafts.map((draft) =>
      setDoublePortion(draft, doubledSlots.includes(draft.slot)),
    );
    const totals = getTotals([...plannedEntries, ...option], recipesById);
    if (meetsTargets(totals, targets)) return option;
    if (totals.kcal !== null && totals.kcal > maxKcal) continue;
    const deviation = getDeviation(totals, targets);
    if (deviation < closest.deviation) closest = { drafts: option, deviation };
  }
  return closest.drafts;
}

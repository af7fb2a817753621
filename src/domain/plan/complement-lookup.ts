import { groupByKey } from '../group-by-key';
import type { Totals } from './day-totals';
import type { Targets } from './plan';
import { getKcalRange } from './targets';

const BUCKET_WIDTH_KCAL = 100;
/** Keeps floating-point error from missing a target that a sum meets exactly. */
const EPSILON = 1e-6;

type ComparableItem = { index: number; kcal: number; proteinG: number };

/** Returns null if a value that has a target is unknown, because no sum with it meets the target. */
function createComparableItem(
  { kcal, proteinG }: Totals,
  index: number,
  targets: Targets,
): ComparableItem | null {
  if (kcal === null && targets.kcal !== null) return null;
  if (proteinG === null && targets.proteinG !== null) return null;
  return { index, kcal: kcal ?? 0, proteinG: proteinG ?? 0 };
}

/**
 * Returns a memoized function that lists, in ascending order, the indexes of the other items whose
 * sum with `items[index]` meets `targets`. Items are bucketed by calories and sorted by protein, so
 * that an unreachable target does not compare every pair of recipes.
 */
export function createComplementLookup(items: readonly Totals[], targets: Targets) {
  const { minKcal, maxKcal } = getKcalRange(targets);
  const comparableItems = items.map((totals, index) =>
    createComparableItem(totals, index, targets),
  );
  const itemsByProtein = comparableItems
    .filter((item) => item !== null)
    .sort((first, second) => second.proteinG - first.proteinG);
  const buckets = [
    ...groupByKey(itemsByProtein, ({ kcal }) => Math.floor(kcal / BUCKET_WIDTH_KCAL)),
  ].map(([bucketIndex, members]) => ({ startKcal: bucketIndex * BUCKET_WIDTH_KCAL, members }));
  const cachedResults: number[][] = [];

  // Compares numbers in place, because without a JIT a call for each pair dominates planning.
  function findComplements({ index, kcal, proteinG }: ComparableItem): number[] {
    const minMemberKcal = minKcal - kcal - EPSILON;
    const maxMemberKcal = maxKcal - kcal + EPSILON;
    const minMemberProteinG = (targets.proteinG ?? 0) - proteinG - EPSILON;
    const indexes = [];
    for (const { startKcal, members } of buckets) {
      if (startKcal > maxMemberKcal || startKcal + BUCKET_WIDTH_KCAL < minMemberKcal) continue;
      for (const member of members) {
        if (member.proteinG < minMemberProteinG) break;
        const isInKcalRange = member.kcal >= minMemberKcal && member.kcal <= maxMemberKcal;
        if (isInKcalRange && member.index !== index) indexes.push(member.index);
      }
    }
    if (indexes.length === 0) return indexes;
    // A typed array sorts numerically with no comparator calls.
    return Array.from(new Uint32Array(indexes).sort());
  }

  return function listComplements(index: number): number[] {
    const item = comparableItems[index];
    if (!item) return [];
    return (cachedResults[index] ??= findComplements(item));
  };
}

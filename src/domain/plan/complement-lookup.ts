import { groupByKey } from '../group-by-key';
import { addTotals, type Totals } from './day-totals';
import type { Targets } from './plan';
import { getKcalRange, meetsProteinTarget, meetsTargets } from './targets';

const BUCKET_WIDTH_KCAL = 100;

/**
 * Returns a memoized function that lists, in ascending order, the indexes of the other items whose
 * sum with `items[index]` meets `targets`. Items are bucketed by calories and sorted by protein, so
 * that an unreachable target does not compare every pair of recipes.
 */
export function createComplementLookup(items: readonly Totals[], targets: Targets) {
  const { minKcal, maxKcal } = getKcalRange(targets);
  const itemsByProtein = items
    .map((totals, index) => ({ totals, index }))
    .sort((first, second) => (second.totals.proteinG ?? -1) - (first.totals.proteinG ?? -1));
  const buckets = [
    ...groupByKey(itemsByProtein, ({ totals }) =>
      Math.floor((totals.kcal ?? 0) / BUCKET_WIDTH_KCAL),
    ),
  ].map(([bucketIndex, members]) => ({ startKcal: bucketIndex * BUCKET_WIDTH_KCAL, members }));
  const cachedResults: number[][] = [];

  function findComplements(totals: Totals): number[] {
    const indexes = [];
    for (const { startKcal, members } of buckets) {
      const lowestSumKcal = (totals.kcal ?? 0) + startKcal;
      if (lowestSumKcal > maxKcal || lowestSumKcal + BUCKET_WIDTH_KCAL < minKcal) continue;
      for (const member of members) {
        const sum = addTotals(totals, member.totals);
        if (!meetsProteinTarget(sum, targets)) break;
        if (meetsTargets(sum, targets)) indexes.push(member.index);
      }
    }
    // A typed array sorts numerically with no comparator calls.
    return Array.from(new Uint32Array(indexes).sort());
  }

  return function listComplements(index: number): number[] {
    const totals = items[index];
    if (!totals) return [];
    return (cachedResults[index] ??= findComplements(totals).filter((other) => other !== index));
  };
}

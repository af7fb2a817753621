import type { FryerProfile } from '../fryer/fryer-profile';
import { getEarliestStartSec, type Load, type ScheduledBatch, scheduleLoad } from './basket-load';
import { findSharingConflict } from './basket-sharing';
import type { Dish } from './dish';

export type Schedule = {
  /** The loads of each drawer in cooking order. The drawer that starts first comes first. */
  drawers: Load[][];
  durationSec: number;
};

/** The time to check one load and empty the basket before the next goes in. */
const CHANGEOVER_SEC = 60;

/** Every sequence of non-empty groups that uses each item once. Three items give 13. */
function listOrderedPartitions<Item>([item, ...otherItems]: Item[]): Item[][][] {
  if (item === undefined) return [[]];
  return listOrderedPartitions(otherItems).flatMap((groups) => [
    ...groups.flatMap((group, index) => [
      [...groups.slice(0, index), [item], ...groups.slice(index)],
      [...groups.slice(0, index), [item, ...group], ...groups.slice(index + 1)],
    ]),
    [...groups, [item]],
  ]);
}

/** The dishes of `group` share their last batches. Each earlier batch is a load of its own. */
function listLoadContents(group: Dish[]): Dish[][] {
  const earlierLoads = group.flatMap((dish) =>
    Array.from({ length: dish.batchCount - 1 }, () => [dish]),
  );
  return [...earlierLoads, group];
}

/** The latest end that leaves time for `dishes` to rest and for the loads of `drawer`. */
function getLatestEndSec(dishes: Dish[], drawer: Load[]): number {
  const restSec = Math.max(...dishes.map((dish) => dish.restSec));
  return Math.min(-restSec, getEarliestStartSec(drawer) - CHANGEOVER_SEC);
}

/** Starts from cold the first load, and each load that follows a gap long enough to reheat in. */
function addWarmUps(drawer: Load[], fryer: FryerProfile): Load[] {
  return drawer.map((load, loadIndex) => {
    const dishes = load.batches.map(({ dish }) => dish);
    const coldLoad = scheduleLoad(dishes, { fryer, endSec: load.endSec, isDrawerHot: false });
    const previousEndSec = drawer[loadIndex - 1]?.endSec ?? -Infinity;
    return coldLoad.startSec > previousEndSec + CHANGEOVER_SEC ? coldLoad : load;
  });
}

/** Works backward from the meal, and gives each load to the drawer in which it can end latest. */
function scheduleGroups(groups: Dish[][], fryer: FryerProfile): Schedule {
  const hotDrawers = Array.from({ length: fryer.drawerCount }, (): Load[] => []);
  for (const dishes of groups.flatMap(listLoadContents).reverse()) {
    const drawer = hotDrawers.reduce((best, other) =>
      getLatestEndSec(dishes, other) > getLatestEndSec(dishes, best) ? other : best,
    );
    const endSec = getLatestEndSec(dishes, drawer);
    drawer.unshift(scheduleLoad(dishes, { fryer, endSec, isDrawerHot: true }));
  }

  const drawers = hotDrawers
    .map((drawer) => addWarmUps(drawer, fryer))
    .sort((first, second) => getEarliestStartSec(first) - getEarliestStartSec(second));
  return { drawers, durationSec: -getEarliestStartSec(drawers.flat()) };
}

export function listBatches({ drawers }: Schedule): ScheduledBatch[] {
  return drawers.flat().flatMap((load) => load.batches);
}

/** The time between the end of the rest of `batch` and the meal. */
export function getWaitSec(batch: ScheduledBatch): number {
  return Math.abs(batch.endSec) - batch.dish.restSec;
}

function getWaitCost(schedule: Schedule): number {
  return listBatches(schedule).reduce(
    (sum, batch) => sum + getWaitSec(batch) * batch.dish.waitPenalty,
    0,
  );
}

/** One basket shares whenever it can. Two drawers share only if that shortens the waits. */
function compareSchedules(first: Schedule, second: Schedule, fryer: FryerProfile): number {
  const loadCountDifference = first.drawers.flat().length - second.drawers.flat().length;
  const waitCostDifference = getWaitCost(first) - getWaitCost(second);
  const durationDifference = first.durationSec - second.durationSec;
  return fryer.drawerCount === 1
    ? loadCountDifference || waitCostDifference || durationDifference
    : waitCostDifference || -loadCountDifference || durationDifference;
}

/** Tries every grouping and order of `dishes`, and returns the highest-ranked schedule. */
export function scheduleDishes(dishes: Dish[], fryer: FryerProfile): Schedule {
  return listOrderedPartitions(dishes)
    .filter((groups) => groups.every((group) => findSharingConflict(group, fryer) === null))
    .map((groups) => scheduleGroups(groups, fryer))
    .reduce((best, other) => (compareSchedules(other, best, fryer) < 0 ? other : best));
}

import { SAFE_MINIMUMS_BY_RAW_PROTEIN } from '../catalog/food-safety';
import type { FryerProfile } from '../fryer/fryer-profile';
import { getSoloTempF, type ScheduledBatch, scheduleLoad } from './basket-load';
import type { Dish } from './dish';

export type SharingConflict = 'temperature' | 'stages' | 'capacity' | 'raw-protein';

const MAX_TEMP_DIFFERENCE_F = 25;
/** Absorbs the floating-point error of a sum such as 1/3 + 2/3. */
const FRACTION_TOLERANCE = 1e-9;
/** Food is nearly done when less than this time, or this fraction of its time, remains. */
const NEARLY_DONE_SEC = 300;
const NEARLY_DONE_FRACTION = 0.25;

function hasUniformStages({ stages, tempF }: Dish): boolean {
  return stages.every((stage) => stage.tempF === tempF && stage.pauseSec === 0);
}

/** Whether `batch` cooks long enough, and hot enough, after it meets `neighbor`. */
function isSafeBeside(batch: ScheduledBatch, neighbor: ScheduledBatch): boolean {
  const { rawProtein } = neighbor.dish;
  if (batch === neighbor || rawProtein === null) return true;

  const sharedSec = batch.endSec - Math.max(batch.startSec, neighbor.startSec);
  const cookSec = batch.endSec - batch.startSec;
  const isNearlyDone = sharedSec < Math.max(NEARLY_DONE_SEC, cookSec * NEARLY_DONE_FRACTION);
  const { doneTempF } = batch.dish;
  const isBelowSafeMinimum =
    doneTempF !== null && doneTempF < SAFE_MINIMUMS_BY_RAW_PROTEIN[rawProtein].doneTempF;
  return !isNearlyDone && !isBelowSafeMinimum;
}

/** Why one batch of each of `dishes` cannot share a basket, or null if they can. */
export function findSharingConflict(dishes: Dish[], fryer: FryerProfile): SharingConflict | null {
  if (dishes.length === 1) return null;

  const tempsF = dishes.map((dish) => getSoloTempF(dish, fryer));
  if (Math.max(...tempsF) - Math.min(...tempsF) > MAX_TEMP_DIFFERENCE_F) return 'temperature';
  if (!dishes.every(hasUniformStages)) return 'stages';

  const totalFraction = dishes.reduce((sum, dish) => sum + dish.basketFraction, 0);
  if (totalFraction > 1 + FRACTION_TOLERANCE) return 'capacity';

  // The position of the load in its drawer is not known yet, and a cold start changes its times.
  const isSafe = [true, false].every((isDrawerHot) => {
    const { batches } = scheduleLoad(dishes, { fryer, endSec: 0, isDrawerHot });
    return batches.every((batch) => batches.every((other) => isSafeBeside(batch, other)));
  });
  return isSafe ? null : 'raw-protein';
}

import type { DisplayUnits } from '../amounts/localize-text';
import type { RawProtein } from '../catalog/enums';
import type { Turn } from '../catalog/recipe';
import type { CookSetting } from '../fryer/adjust-cook-setting';
import type { FryerProfile } from '../fryer/fryer-profile';

/** A period of cooking at one temperature, before any adjustment to the user's fryer. */
export type Stage = CookSetting & {
  turns: Turn[];
  /** The manual steps that precede the stage. */
  handsOnTexts: string[];
  /** The timed part of those steps, during which the food does not cook. */
  pauseSec: number;
  /** The recipe's text for the stage. null for a chart food. */
  cookText: string | null;
};

/** A recipe or a chart food, in the form that the scheduler takes. */
export type Dish = {
  name: string;
  batchCount: number;
  /** The fraction of one drawer that each batch fills. */
  basketFraction: number;
  /** The temperature of the first stage. */
  tempF: number;
  stages: Stage[];
  /** 0 when the times already assume a cold fryer. */
  preheatSec: number;
  restSec: number;
  feedbackPercent: number;
  rawProtein: RawProtein | null;
  doneTempF: number | null;
  /** A value of WAIT_PENALTIES. */
  waitPenalty: number;
  /** The steps to complete before the timeline starts. */
  prepTexts: string[];
  /** What to check or do when the food leaves the basket. */
  removalTexts: string[];
  finishTexts: string[];
};

export type DishOptions = { servings: number; fryer: FryerProfile; displayUnits: DisplayUnits };

/** Estimates of the relative loss of quality per second that cooked food waits. */
export const WAIT_PENALTIES = { sweet: 1, meat: 4, tender: 8, crisp: 12, delicate: 16 };

/** Divides `servings` into equal batches. Only an indivisible dish sets `maxBatchServings`. */
export function divideIntoBatches(
  servings: number,
  drawerCapacity: number,
  maxBatchServings = drawerCapacity,
): Pick<Dish, 'batchCount' | 'basketFraction'> {
  const batchCount = Math.ceil(servings / maxBatchServings);
  return { batchCount, basketFraction: servings / drawerCapacity / batchCount };
}

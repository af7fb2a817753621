import {
  adjustCookSetting,
  type AdjustmentOptions,
  COLD_START_EXTRA_SEC,
  type CookSetting,
} from '../fryer/adjust-cook-setting';
import type { FryerProfile } from '../fryer/fryer-profile';
import type { Dish, Stage } from './dish';

/** Seconds relative to the moment at which the meal is ready, so none is positive. */
type Interval = { startSec: number; endSec: number };

export type ScheduledStage = Interval & { stage: Stage; tempF: number };
export type ScheduledBatch = Interval & { dish: Dish; stages: ScheduledStage[] };

/** The batches that are in one basket at the same time. The interval includes the preheat. */
export type Load = Interval & {
  batches: ScheduledBatch[];
  initialTempF: number;
  preheatSec: number;
  /** True when the previous load has left the drawer hot. */
  isDrawerHot: boolean;
};

type LoadOptions = { fryer: FryerProfile; endSec: number; isDrawerHot: boolean };
type BasketConditions = Pick<AdjustmentOptions, 'fryer' | 'isColdStart' | 'tempLimitF'>;

function adjustDishSetting(dish: Dish, setting: CookSetting, conditions: BasketConditions) {
  const { feedbackPercent, rawProtein } = dish;
  const hasRawProtein = rawProtein !== null;
  return adjustCookSetting(setting, { ...conditions, feedbackPercent, hasRawProtein });
}

/** The temperature at which `dish` starts on `fryer` when it cooks alone. */
export function getSoloTempF(dish: Dish, fryer: FryerProfile): number {
  const setting = { tempF: dish.tempF, durationSec: 0 };
  return adjustDishSetting(dish, setting, { fryer, isColdStart: false }).tempF;
}

/** Raw protein sets the temperature. Among equals the lowest wins, so that nothing burns. */
function getInitialTempF(dishes: Dish[], fryer: FryerProfile): number {
  const rawDishes = dishes.filter((dish) => dish.rawProtein !== null);
  const decidingDishes = rawDishes.length > 0 ? rawDishes : dishes;
  return Math.min(...decidingDishes.map((dish) => getSoloTempF(dish, fryer)));
}

/** `tempLimitF` is the shared temperature. A dish that cooks hotter than usual keeps its time. */
function scheduleBatch(dish: Dish, endSec: number, conditions: BasketConditions): ScheduledBatch {
  const stages: ScheduledStage[] = [];
  let cursorSec = endSec;
  for (const stage of [...dish.stages].reverse()) {
    const isColdStart = conditions.isColdStart && stage === dish.stages[0];
    const setting = adjustDishSetting(dish, stage, { ...conditions, isColdStart });
    const tempF = conditions.tempLimitF ?? setting.tempF;
    stages.unshift({ stage, tempF, startSec: cursorSec - setting.durationSec, endSec: cursorSec });
    cursorSec -= setting.durationSec + stage.pauseSec;
  }
  return { dish, stages, startSec: cursorSec, endSec };
}

export function getEarliestStartSec(intervals: readonly Interval[]): number {
  return Math.min(...intervals.map(({ startSec }) => startSec));
}

/** Staggers one batch of each of `dishes` so that all of them end at `endSec`. */
export function scheduleLoad(dishes: Dish[], { fryer, endSec, isDrawerHot }: LoadOptions): Load {
  const initialTempF = getInitialTempF(dishes, fryer);
  const tempLimitF = dishes.length > 1 ? initialTempF : undefined;
  const hotBatches = dishes.map((dish) =>
    scheduleBatch(dish, endSec, { fryer, tempLimitF, isColdStart: false }),
  );

  const skipsPreheat = !isDrawerHot && !fryer.usesPreheat;
  const warmUpEndSec = getEarliestStartSec(hotBatches) + COLD_START_EXTRA_SEC;
  const scheduledBatches = hotBatches.map((batch) => {
    const isColdStart = skipsPreheat && batch.dish.preheatSec > 0 && batch.startSec < warmUpEndSec;
    return isColdStart
      ? scheduleBatch(batch.dish, endSec, { fryer, tempLimitF, isColdStart })
      : batch;
  });

  const needsPreheat = !isDrawerHot && fryer.usesPreheat;
  const preheatSec = needsPreheat ? Math.max(...dishes.map((dish) => dish.preheatSec)) : 0;
  const startSec = getEarliestStartSec(scheduledBatches) - preheatSec;
  return { batches: scheduledBatches, initialTempF, preheatSec, isDrawerHot, startSec, endSec };
}

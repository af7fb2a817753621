import type { Turn } from '../catalog/recipe';
import { adjustCookSetting, type CookSetting } from './adjust-cook-setting';
import type { ChartFood } from './chart-food';
import { getChartDurationSec, getEvenTurns } from './chart-timer';
import type { FryerProfile } from './fryer-profile';

/** A single-stage cook without a recipe: a chart food or a converted oven setting. */
export type QuickCook = Pick<
  ChartFood,
  | 'name'
  | 'tempF'
  | 'minMinutes'
  | 'maxMinutes'
  | 'turnAction'
  | 'turnCount'
  | 'doneTempF'
  | 'doneCue'
  | 'restMin'
  | 'rawProtein'
>;

/** The setting and turns of `cook` on the user's fryer. */
export type QuickCookPlan = CookSetting & {
  cook: QuickCook;
  turns: Turn[];
  /** True when the fryer profile changed the temperature or the duration. */
  isAdjusted: boolean;
};

export function planQuickCook(cook: QuickCook, fryer: FryerProfile): QuickCookPlan {
  const baseSetting = { tempF: cook.tempF, durationSec: getChartDurationSec(cook) };
  const { tempF, durationSec } = adjustCookSetting(baseSetting, {
    fryer,
    hasRawProtein: cook.rawProtein !== null,
    isColdStart: !fryer.usesPreheat,
  });
  return {
    cook,
    tempF,
    durationSec,
    turns: getEvenTurns(cook.turnAction, cook.turnCount, durationSec),
    isAdjusted: tempF !== baseSetting.tempF || durationSec !== baseSetting.durationSec,
  };
}

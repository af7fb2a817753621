import { localizeText } from '../amounts/localize-text';
import { DEFAULT_PREHEAT_SEC } from '../fryer/adjust-cook-setting';
import type { ChartFood, ChartGroup } from '../fryer/chart-food';
import { getChartDurationSec, getEvenTurns } from '../fryer/chart-timer';
import { getDrawerCapacity } from '../fryer/fryer-profile';
import { type Dish, type DishOptions, divideIntoBatches, WAIT_PENALTIES } from './dish';

const WAIT_PENALTIES_BY_GROUP: Record<ChartGroup, number> = {
  baked: WAIT_PENALTIES.sweet,
  fruit: WAIT_PENALTIES.sweet,
  poultry: WAIT_PENALTIES.meat,
  meat: WAIT_PENALTIES.meat,
  vegetables: WAIT_PENALTIES.tender,
  meatless: WAIT_PENALTIES.tender,
  breakfast: WAIT_PENALTIES.tender,
  potatoes: WAIT_PENALTIES.crisp,
  snacks: WAIT_PENALTIES.crisp,
  seafood: WAIT_PENALTIES.delicate,
};

export function createChartDish(food: ChartFood, options: DishOptions): Dish {
  const { name, tempF, rawProtein, doneTempF } = food;
  const durationSec = getChartDurationSec(food);
  const turns = getEvenTurns(food.turnAction, food.turnCount, durationSec);
  return {
    ...divideIntoBatches(options.servings, getDrawerCapacity(food.servingsPerLoad, options.fryer)),
    name,
    tempF,
    stages: [{ tempF, durationSec, turns, handsOnTexts: [], pauseSec: 0, cookText: null }],
    preheatSec: DEFAULT_PREHEAT_SEC,
    restSec: food.restMin * 60,
    feedbackPercent: 0,
    rawProtein,
    doneTempF,
    waitPenalty: WAIT_PENALTIES_BY_GROUP[food.group],
    prepTexts: [],
    removalTexts: [`${localizeText(food.doneCue, options.displayUnits)}.`],
    finishTexts: [],
  };
}

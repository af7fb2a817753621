import { DEFAULT_FRYER_PROFILE } from '../../src/domain/fryer/fryer-profile';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { WAIT_PENALTIES } from '../../src/domain/together/dish';
import { resolveSelection } from '../../src/domain/together/resolve-selection';
import { readBuiltCatalog, readBuiltJson } from './built-catalog';

export const ONE_BASKET = DEFAULT_FRYER_PROFILE;
export const LARGE_BASKET = { ...ONE_BASKET, basketSize: 6 };
export const TWO_DRAWERS = { ...ONE_BASKET, drawerCount: 2 };

export const SALMON = { source: 'recipe', id: 'r-103', servings: 2 };
export const FRIES = { source: 'chart', id: 'frozen-fries', servings: 2 };

export function buildStage(overrides = {}) {
  return {
    tempF: 400,
    durationSec: 600,
    turns: [],
    handsOnTexts: [],
    pauseSec: 0,
    cookText: null,
    ...overrides,
  };
}

/** A dish of one stage that fills half of a basket. */
export function buildDish(name, { tempF = 400, cookMin = 10, turns = [], ...overrides } = {}) {
  return {
    name,
    batchCount: 1,
    basketFraction: 0.5,
    tempF: overrides.stages?.[0].tempF ?? tempF,
    stages: [buildStage({ tempF, durationSec: cookMin * 60, turns })],
    preheatSec: 180,
    restSec: 0,
    feedbackPercent: 0,
    rawProtein: null,
    doneTempF: null,
    waitPenalty: WAIT_PENALTIES.tender,
    prepTexts: [],
    removalTexts: [],
    finishTexts: [],
    ...overrides,
  };
}

/** Returns a function that resolves a selection against the built catalog and chart. */
export function createDishResolver() {
  const sources = { ...readBuiltCatalog(), chart: readBuiltJson('bundled/chart.json') };
  return (selection, { fryer = ONE_BASKET, tier = 'pro', preferences = [] } = {}) => {
    const settings = { ...DEFAULT_SETTINGS, fryer };
    return resolveSelection(selection, { ...sources, settings, tier, preferences }).dish;
  };
}

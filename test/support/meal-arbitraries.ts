import * as fc from 'fast-check';

import { RAW_PROTEINS } from '../../src/domain/catalog/enums';
import { SAFE_MINIMUMS_BY_RAW_PROTEIN } from '../../src/domain/catalog/food-safety';
import { getDrawerCapacity } from '../../src/domain/fryer/fryer-profile';
import { divideIntoBatches, WAIT_PENALTIES } from '../../src/domain/together/dish';
import { readBuiltCatalog, readBuiltJson } from './built-catalog';
import { buildDish, buildStage, createDishResolver } from './together';

const servingsArbitrary = fc.oneof(fc.constantFrom(1, 2), fc.integer({ min: 1, max: 12 }));
const feedbackArbitrary = fc.constantFrom(0, 0, -30, -10, 20, 50);

const fryerArbitrary = fc.record({
  basketSize: fc.constantFrom(2, 3.7, 4, 6, 8, 10),
  basketUnit: fc.constantFrom('qt', 'L'),
  drawerCount: fc.constantFrom(1, 2),
  maxTempF: fc.constantFrom(null, 392, 360),
  usesPreheat: fc.boolean(),
  speed: fc.constantFrom('fast', 'normal', 'slow'),
});

const stageArbitrary = fc
  .record({
    tempF: fc.constantFrom(320, 360, 375, 380, 390, 400),
    cookMin: fc.integer({ min: 3, max: 45 }),
    pauseSec: fc.constantFrom(0, 0, 300),
    hasTurn: fc.boolean(),
  })
  .map(({ cookMin, hasTurn, ...fields }) => {
    const turns = hasTurn ? [{ atSec: cookMin * 30, action: 'shake' }] : [];
    return buildStage({ ...fields, durationSec: cookMin * 60, turns });
  });

const dishFieldsArbitrary = fc.record({
  firstStage: stageArbitrary,
  laterStages: fc.oneof(fc.constant([]), fc.array(stageArbitrary, { maxLength: 2 })),
  servings: servingsArbitrary,
  servingsPerLoad: fc.integer({ min: 1, max: 6 }),
  rawProtein: fc.oneof(fc.constant(null), fc.constantFrom(...RAW_PROTEINS)),
  preheatSec: fc.constantFrom(0, 180, 300),
  restSec: fc.constantFrom(0, 0, 180, 1800),
  feedbackPercent: feedbackArbitrary,
  waitPenalty: fc.constantFrom(...Object.values(WAIT_PENALTIES)),
});

function buildGeneratedDish({ firstStage, laterStages, ...fields }, fryer) {
  return buildDish('Dish', {
    ...fields,
    ...divideIntoBatches(fields.servings, getDrawerCapacity(fields.servingsPerLoad, fryer)),
    stages: [{ ...firstStage, pauseSec: 0 }, ...laterStages],
    doneTempF: SAFE_MINIMUMS_BY_RAW_PROTEIN[fields.rawProtein]?.doneTempF ?? null,
  });
}

const resolveDish = createDishResolver();
const catalogEntryArbitrary = fc.record({
  entry: fc.constantFrom(
    ...readBuiltCatalog().recipes.map(({ id, servingsPerLoad }) => ({
      source: 'recipe',
      id,
      servingsPerLoad,
    })),
    ...readBuiltJson('bundled/chart.json').map(({ id, servingsPerLoad }) => ({
      source: 'chart',
      id,
      servingsPerLoad,
    })),
  ),
  servings: servingsArbitrary,
  feedbackPercent: feedbackArbitrary,
});

function buildCatalogDish({ entry, servings, feedbackPercent }, fryer) {
  const preferences = [{ recipeId: entry.id, feedbackPercent }];
  const dish = resolveDish({ ...entry, servings }, { fryer, preferences });
  return { ...dish, servings, servingsPerLoad: entry.servingsPerLoad };
}

/** Each dish also carries `servings` and `servingsPerLoad`, for capacity checks. */
function createMealArbitrary(fieldsArbitrary, createDish) {
  return fc
    .tuple(fc.array(fieldsArbitrary, { minLength: 2, maxLength: 3 }), fryerArbitrary)
    .map(([dishFields, fryer]) => ({
      fryer,
      dishes: dishFields.map((fields) => createDish(fields, fryer)),
    }));
}

export const generatedMealArbitrary = createMealArbitrary(dishFieldsArbitrary, buildGeneratedDish);
export const catalogMealArbitrary = createMealArbitrary(catalogEntryArbitrary, buildCatalogDish);

import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  catalogMealArbitrary,
  generatedMealArbitrary,
} from '../../../test/support/meal-arbitraries';
import { adjustCookSetting } from '../fryer/adjust-cook-setting';
import { getDrawerCapacity } from '../fryer/fryer-profile';
import { DEFAULT_SETTINGS } from '../settings';
import { buildTimeline } from './build-timeline';
import { listMoments } from './moments';
import { getWaitSec, listBatches, scheduleDishes } from './schedule';
import { timelineSchema } from './timeline';

function listOverlappingPairs(intervals) {
  return intervals.flatMap((first) =>
    intervals
      .filter((second) => second !== first)
      .filter((second) => first.startSec < second.endSec && second.startSec < first.endSec)
      .map((second) => [first, second]),
  );
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function getRequiredSec({ dish }, { stage, tempF }, fryer, isColdStart) {
  const options = { fryer, isColdStart, tempLimitF: tempF, feedbackPercent: dish.feedbackPercent };
  return adjustCookSetting(stage, { ...options, hasRawProtein: dish.rawProtein !== null })
    .durationSec;
}

describe.each([
  ['generated dishes', generatedMealArbitrary],
  ['the catalog and the chart', catalogMealArbitrary],
])('over %s', (_description, mealArbitrary) => {
  function assertProperty(checkSchedule) {
    const property = fc.property(mealArbitrary, ({ dishes, fryer }) => {
      // buildTimeline refuses an oversized dish before it reaches the scheduler.
      fc.pre(dishes.every((dish) => dish.basketFraction <= 1));
      const schedule = scheduleDishes(dishes, fryer);
      const baskets = schedule.drawers.map((loads) => loads.flatMap((load) => load.batches));
      checkSchedule({ dishes, fryer, schedule, baskets });
    });
    fc.assert(property, { seed: 6, numRuns: 400 });
  }

  test('no dish gets less than its time for the temperature used', () => {
    assertProperty(({ schedule, fryer }) => {
      for (const batch of listBatches(schedule)) {
        for (const stage of batch.stages) {
          expect(stage.endSec - stage.startSec).toBeGreaterThanOrEqual(
            getRequiredSec(batch, stage, fryer, false),
          );
        }
      }
    });
  });

  test('the first food in a drawer gets a preheat or the cold start time, once', () => {
    assertProperty(({ baskets, fryer, schedule }) => {
      for (const batches of baskets.filter((basket) => basket.length > 0)) {
        const [batch] = [...batches].sort((first, second) => first.startSec - second.startSec);
        const isColdStart = !fryer.usesPreheat && batch.dish.preheatSec > 0;
        const preheatSec = fryer.usesPreheat ? batch.dish.preheatSec : 0;

        expect(batch.startSec + schedule.durationSec).toBeGreaterThanOrEqual(preheatSec);
        expect(batch.stages.map(({ startSec, endSec }) => endSec - startSec)).toEqual(
          batch.stages.map((stage, index) =>
            getRequiredSec(batch, stage, fryer, isColdStart && index === 0),
          ),
        );
      }
    });
  });

  test('no basket is overfull when all servings are cooked', () => {
    assertProperty(({ baskets, fryer }) => {
      function getFraction({ dish }) {
        const batchCount = baskets.flat().filter((batch) => batch.dish === dish).length;
        return dish.servings / batchCount / getDrawerCapacity(dish.servingsPerLoad, fryer);
      }
      for (const batches of baskets) {
        for (const { startSec } of batches) {
          const contents = batches.filter(
            (batch) => batch.startSec <= startSec && startSec < batch.endSec,
          );
          expect(sumValues(contents.map(getFraction))).toBeLessThan(1.000001);
        }
      }
    });
  });

  test('no basket is at two temperatures', () => {
    assertProperty(({ baskets }) => {
      const pairs = baskets.flatMap((batches) =>
        listOverlappingPairs(batches.flatMap((batch) => batch.stages)),
      );

      expect(pairs.filter(([first, second]) => first.tempF !== second.tempF)).toEqual([]);
    });
  });

  test('every temperature is on the dial and within 25 °F of what the dish gets alone', () => {
    assertProperty(({ schedule, fryer }) => {
      const maxTempF = fryer.maxTempF ?? Infinity;
      for (const { stage, tempF } of listBatches(schedule).flatMap((batch) => batch.stages)) {
        expect(tempF).toBeLessThanOrEqual(maxTempF);
        expect(Math.abs(tempF - Math.min(stage.tempF, maxTempF))).toBeLessThanOrEqual(25);
      }
    });
  });

  test('food that meets raw protein is not nearly done and stays until that is cooked', () => {
    let checkedPairCount = 0;
    assertProperty(({ baskets }) => {
      const pairs = baskets
        .flatMap(listOverlappingPairs)
        .filter(([batch]) => batch.dish.rawProtein);
      for (const [rawBatch, other] of pairs) {
        const remainingSec = other.endSec - Math.max(rawBatch.startSec, other.startSec);
        expect(remainingSec).toBeGreaterThanOrEqual(
          Math.max(300, (other.endSec - other.startSec) / 4),
        );
        expect(other.endSec).toBeGreaterThanOrEqual(rawBatch.endSec);
      }
      checkedPairCount += pairs.length;
    });

    expect(checkedPairCount).toBeGreaterThan(20);
  });

  test('every rest is over when the meal is served', () => {
    assertProperty(({ schedule }) => {
      expect(Math.min(...listBatches(schedule).map(getWaitSec))).toBe(0);
    });
  });

  test('every add, turn and removal of every batch has an instruction', () => {
    assertProperty(({ dishes, schedule }) => {
      const instructions = listMoments(schedule, DEFAULT_SETTINGS).flatMap(
        (moment) => moment.instructions,
      );
      const countKinds = (...kinds) =>
        instructions.filter(({ kind }) => kinds.includes(kind)).length;
      const batchCount = sumValues(dishes.map((dish) => dish.batchCount));
      const turnCount = sumValues(
        dishes.map((dish) => dish.batchCount * dish.stages.flatMap(({ turns }) => turns).length),
      );

      expect([countKinds('add'), countKinds('shake', 'flip'), countKinds('remove')]).toEqual([
        batchCount,
        turnCount,
        batchCount,
      ]);
    });
  });

  test('the timeline spans its duration and survives storage', () => {
    assertProperty(({ dishes, fryer }) => {
      const { status, timeline } = buildTimeline(dishes, fryer, DEFAULT_SETTINGS);
      fc.pre(status === 'ready');

      const { moments } = v.parse(timelineSchema, JSON.parse(JSON.stringify(timeline)));

      expect([moments[0].atSec, moments.at(-1).atSec]).toEqual([0, timeline.durationSec]);
    });
  });
});

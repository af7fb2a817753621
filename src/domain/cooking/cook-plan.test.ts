import * as fc from 'fast-check';

import { buildRecipe, buildStep } from '../../../test/support/builders';
import { readBuiltCatalog } from '../../../test/support/built-catalog';
import { DEFAULT_FRYER_PROFILE } from '../fryer/fryer-profile';
import { buildCookPlan } from './cook-plan';
import { formatPlanAdjustment, formatStepNote } from './format-cook-plan';
import { createStepTimerRequest } from './step-timer';

const { recipes, recipesById } = readBuiltCatalog();

function buildPlan({
  recipe = recipesById.get('r-101'),
  servings = 2,
  feedbackPercent = 0,
  ...fryer
} = {}) {
  return buildCookPlan(recipe, {
    servings,
    feedbackPercent,
    fryer: { ...DEFAULT_FRYER_PROFILE, ...fryer },
  });
}

function filterSteps(plan, kind) {
  return plan.steps.filter(({ step }) => step.kind === kind);
}

function listCookDurationsSec(plan) {
  return filterSteps(plan, 'cook').map((plannedStep) => plannedStep.timerSec);
}

describe('batches', () => {
  test.each([
    [{ servings: 2 }, 1, 27],
    [{ servings: 5 }, 3, 71],
    [{ servings: 5, basketSize: 6 }, 2, 49],
    [{ servings: 2, basketSize: 3.7 }, 1, 27],
    [{ servings: 5, basketSize: 4.75, basketUnit: 'L', drawerCount: 2 }, 1, 27],
  ])('wings with %j take %i batches and %i minutes', (options, batchCount, totalMin) => {
    expect(buildPlan(options)).toMatchObject({ batchCount, totalMin });
  });

  test('each load step says how much to load', () => {
    const plan = buildPlan({ servings: 4 });

    expect(
      plan.steps.flatMap((plannedStep) => formatStepNote(plan, plannedStep, 'F') ?? []),
    ).toEqual([
      'Divide the food into 2 batches and load the first.',
      'Move the cooked batch to a clean plate, then load the rest.',
    ]);
  });

  test.each([
    [4, 3, 1],
    [5, 4, 2],
    [8, 6, 2],
    [8, 8, 1],
  ])(
    'a roast for 4, set to %i servings in %i qt, takes %i batches',
    (servings, basketSize, batchCount) => {
      const recipe = buildRecipe({ isIndivisible: true, baseServings: 4, servingsPerLoad: 4 });

      expect(buildPlan({ recipe, servings, basketSize }).batchCount).toBe(batchCount);
    },
  );

  test('a cook that needs two drawers says to preheat and use both', () => {
    const plan = buildPlan({ servings: 4, drawerCount: 2 });

    expect(
      plan.steps.flatMap((plannedStep) => formatStepNote(plan, plannedStep, 'F') ?? []),
    ).toEqual(['Preheat both drawers.', 'Use both drawers.']);
  });

  test('the fryer preheats once', () => {
    expect(filterSteps(buildPlan({ servings: 5 }), 'preheat')).toHaveLength(1);
  });

  test('the cook time of a batch is never multiplied by servings', () => {
    expect(listCookDurationsSec(buildPlan({ servings: 5 }))).toEqual([1320, 1320, 1320]);
  });

  test('one batch on the default fryer takes the stated total of every recipe', () => {
    const totalsMin = recipes.map((recipe) => buildPlan({ recipe, servings: 1 }).totalMin);

    expect(totalsMin).toEqual(recipes.map((recipe) => Math.round(recipe.totalMin)));
  });
});

test('doneness is checked after the step that names it, not after a later side dish', () => {
  const steps = ['Cook the steak to 145 °F.', 'Cook the fries.'].map((text, index) =>
    buildStep({ index, text, kind: 'cook', timerSec: 600 }),
  );

  const plan = buildPlan({ recipe: buildRecipe({ steps, doneTempF: 145 }) });

  expect(plan.steps.map(({ doneTempF }) => doneTempF)).toEqual([145, null]);
});

describe('adjustments', () => {
  test('the default fryer adds no line', () => {
    expect(formatPlanAdjustment(buildPlan(), 'F')).toBeNull();
  });

  test('a dial that stops at 200 °C gets that setting and a longer estimate', () => {
    expect(formatPlanAdjustment(buildPlan({ maxTempF: 390 }), 'C')).toBe(
      'On your fryer: 200 °C · 390 °F for 24 min (estimate)',
    );
  });

  test('skipping the preheat lengthens only the first batch', () => {
    expect(listCookDurationsSec(buildPlan({ servings: 4, usesPreheat: false }))).toEqual([
      1440, 1320,
    ]);
  });

  test('the shake stays halfway through an adjusted step', () => {
    const [plannedStep] = filterSteps(buildPlan({ usesPreheat: false }), 'cook');

    expect(plannedStep.turns).toEqual([{ atSec: 720, action: 'shake' }]);
  });

  test('"needed more" lengthens the timer', () => {
    expect(listCookDurationsSec(buildPlan({ feedbackPercent: 10 }))).toEqual([1500]);
  });

  const rawProteinOptions = fc.record({
    recipe: fc.constantFrom(...recipes.filter((recipe) => recipe.rawProtein !== null)),
    servings: fc.integer({ min: 1, max: 12 }),
    feedbackPercent: fc.integer({ min: -30, max: 50 }),
    speed: fc.constantFrom('fast', 'normal', 'slow'),
    maxTempF: fc.constantFrom(null, 360, 390, 400),
    usesPreheat: fc.boolean(),
  });

  test('no combination cuts raw protein by more than 10%', () => {
    fc.assert(
      fc.property(rawProteinOptions, (options) => {
        for (const { step, timerSec } of filterSteps(buildPlan(options), 'cook')) {
          expect(timerSec * 10).toBeGreaterThanOrEqual(step.timerSec * 9);
        }
      }),
      { seed: 2, numRuns: 1000 },
    );
  });

  test('the last alert names the unchanged doneness temperature', () => {
    fc.assert(
      fc.property(rawProteinOptions, (options) => {
        const plan = buildPlan(options);
        const requests = plan.steps.flatMap(
          (plannedStep) => createStepTimerRequest(plan, plannedStep, 'F') ?? [],
        );
        expect(requests.at(-1).endMessage).toContain(`Check for ${options.recipe.doneTempF} °F`);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

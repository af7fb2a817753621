import { buildRecipe } from '../../../test/support/builders';
import { DEFAULT_FRYER_PROFILE } from '../fryer/fryer-profile';
import { buildCookPlan } from './cook-plan';
import { splitByBatch } from './split-by-batch';

/** The recipe has a preheat, two per-batch steps and a rest. A batch is 2 servings. */
function listSections(servings) {
  const plan = buildCookPlan(buildRecipe(), {
    servings,
    fryer: DEFAULT_FRYER_PROFILE,
    feedbackPercent: 0,
  });
  return splitByBatch(plan).map(({ steps, ...section }) => ({
    ...section,
    stepCount: steps.length,
  }));
}

test('a single batch is one section without a label', () => {
  expect(listSections(2)).toEqual([{ batchLabel: null, startIndex: 0, stepCount: 4 }]);
});

test('each of several batches is a section between the shared steps', () => {
  expect(listSections(4)).toEqual([
    { batchLabel: null, startIndex: 0, stepCount: 1 },
    { batchLabel: 'Batch 1 of 2', startIndex: 1, stepCount: 2 },
    { batchLabel: 'Batch 2 of 2', startIndex: 3, stepCount: 2 },
    { batchLabel: null, startIndex: 5, stepCount: 1 },
  ]);
});

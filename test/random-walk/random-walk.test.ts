import { STORE_DEFINITIONS } from '../../src/state/persistence/store-definitions';
import { SAMPLE_TIME_MS } from '../support/stored-data';
import { COOKING_ACTIONS } from './cooking-actions';
import { createWalk, flushPendingTasks } from './create-walk';
import { DEVICE_ACTIONS } from './device-actions';
import { INVARIANTS, takeSnapshot } from './invariants';
import { PLANNING_ACTIONS } from './planning-actions';

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEP_COUNT = 1000;
const ACTIONS = Object.entries({ ...PLANNING_ACTIONS, ...COOKING_ACTIONS, ...DEVICE_ACTIONS });

function pressToastAction({ app, getState }) {
  const { action } = getState('toast').current;
  app.stores.toast.setState({ current: null });
  action.onPress();
}

/** An Undo stays available across later actions, as it does on screen. */
function pickAction({ getState, pickItem }) {
  const pressesToast = getState('toast').current?.action && pickItem([true, false, false, false]);
  return pressesToast ? ['pressToastAction', pressToastAction] : pickItem(ACTIONS);
}

function checkInvariants(step) {
  for (const [description, checkInvariant] of Object.entries(INVARIANTS)) {
    try {
      checkInvariant(step);
    } catch (error) {
      throw new Error(
        `Step ${step.stepIndex} (${step.actionName}) violates "${description}"\n${error.message}`,
      );
    }
  }
}

afterEach(() => jest.useRealTimers());

test(`${STEP_COUNT} random actions with seed ${SEED} keep every invariant`, async () => {
  jest.useFakeTimers({ now: SAMPLE_TIME_MS });
  const walk = await createWalk(SEED);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const [actionName, runAction] = pickAction(walk);
    const previous = takeSnapshot(walk.app);
    await runAction(walk);
    await flushPendingTasks();
    checkInvariants({ ...walk, stepIndex, actionName, previous, current: takeSnapshot(walk.app) });
  }

  // A store that was never written has no action in the walk.
  const storeKeys = Object.values(STORE_DEFINITIONS).map(({ key }) => key);
  expect(walk.ports.storage.listKeys().sort()).toEqual(storeKeys.sort());
});

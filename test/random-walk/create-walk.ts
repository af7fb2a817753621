import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createAppContext } from '../../src/state/app-context';
import { startApp } from '../../src/state/start-app';
import { readBuiltCatalog } from '../support/built-catalog';
import { createFakePorts } from '../support/fake-ports';

/** Few enough that actions often meet the same recipe. */
const RECIPE_COUNT = 30;
/** Long enough for the zero-delay timeouts that an action or a launch chains. */
const FLUSH_DURATION_MS = 20;

export function flushPendingTasks() {
  return jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS);
}

/** A launched app and a seeded source of choices. Requires Jest's fake timers. */
export async function createWalk(seed) {
  const generator = mersenne(seed);
  const ports = createFakePorts();
  const { recipes: allRecipes, ingredients } = readBuiltCatalog();
  let revisionCount = 0;
  let stopApp;

  function pickItem(items) {
    return items[Math.floor(uniformFloat64(generator) * items.length)];
  }

  const walk = {
    app: null,
    ports,
    pickItem,
    getState: (storeName) => walk.app.stores[storeName].getState(),
    replaceBundledRecipes() {
      const recipes = [
        ...new Set(Array.from({ length: RECIPE_COUNT }, () => pickItem(allRecipes))),
      ];
      ports.bundledCatalog.revision = `revision-${++revisionCount}`;
      ports.bundledCatalog.loadRecords = async () => ({ recipes, ingredients });
    },
    async restartApp() {
      stopApp?.();
      walk.app = createAppContext(ports);
      stopApp = startApp(walk.app);
      await flushPendingTasks();
    },
  };
  walk.replaceBundledRecipes();
  await walk.restartApp();
  return walk;
}

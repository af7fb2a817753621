import { buildCookPlan } from '../../src/domain/cooking/cook-plan';
import { applyCookFeedback } from '../../src/domain/cooking/recipe-preferences';
import { findStepTimer } from '../../src/domain/cooking/step-timer';
import { hasAccess } from '../../src/domain/entitlement/access';
import { createPlainTimerRequest } from '../../src/domain/fryer/plain-timer';
import { planQuickCook } from '../../src/domain/fryer/quick-cook';
import { createQuickCookTimerRequest } from '../../src/domain/fryer/quick-cook-timer';
import {
  acknowledgeCue,
  addMinute,
  pauseTimer,
  restartTimer,
  resumeTimer,
} from '../../src/domain/timers/transitions';
import { buildTimeline } from '../../src/domain/together/build-timeline';
import { resolveSelection } from '../../src/domain/together/resolve-selection';
import { getCatalog, getRecipesById } from '../../src/state/catalog/selectors';
import * as cookMode from '../../src/state/cooking/cook-mode-actions';
import { startStepTimer } from '../../src/state/cooking/cook-plan';
import * as preferences from '../../src/state/cooking/recipe-preferences';
import { getCurrentTier } from '../../src/state/entitlement/tier';
import { startQuickTimer } from '../../src/state/fryer/start-quick-timer';
import { cancelTimer, updateTimer } from '../../src/state/timers/timer-actions';
import { getActiveRun } from '../../src/state/together/active-run';
import * as together from '../../src/state/together/together-actions';
import { createItemAction, pickRecipe, SERVINGS, TYPED_TEXTS } from './action-arguments';

const TIMER_TRANSITIONS = [pauseTimer, resumeTimer, restartTimer, addMinute, acknowledgeCue];

function getCookPlan({ app, getState }, recipe) {
  const { feedbackPercent } = preferences.getRecipePreferences(app, recipe.id);
  const servings = preferences.getRecipeServings(app, recipe);
  return buildCookPlan(recipe, { servings, feedbackPercent, fryer: getState('settings').fryer });
}

/** Timers, Cook Mode and Cook together. An action repeats the condition that shows its button. */
export const COOKING_ACTIONS = {
  giveCookFeedback(walk) {
    const { app, pickItem } = walk;
    const { id, rawProtein } = pickRecipe(walk);
    const feedbackPercent = applyCookFeedback(
      preferences.getRecipePreferences(app, id).feedbackPercent,
      pickItem(['needed-more', 'needed-less']),
      rawProtein !== null,
    );
    preferences.updateRecipePreferences(app, id, {
      feedbackPercent,
      servings: pickItem(SERVINGS),
      note: pickItem(TYPED_TEXTS),
    });
  },
  startStepTimer(walk) {
    const plan = getCookPlan(walk, pickRecipe(walk));
    const planned = walk.pickItem(plan.steps.filter(({ timerSec }) => timerSec !== null));
    const timer = findStepTimer(walk.getState('timers').items, plan.recipe.id, planned);
    if (timer) cancelTimer(walk.app, timer);
    startStepTimer(walk.app, plan, planned);
  },
  startPlainTimer: ({ app, pickItem }) =>
    startQuickTimer(app, createPlainTimerRequest(pickItem(TYPED_TEXTS), pickItem([5, 600]), [])),
  startChartTimer({ app, getState, pickItem }) {
    const settings = getState('settings');
    const plan = planQuickCook(pickItem(app.ports.bundledCatalog.getChart()), settings.fryer);
    startQuickTimer(app, createQuickCookTimerRequest(plan, settings));
  },
  updateTimer: createItemAction('timers', 'items', ({ app, pickItem }, { id }) =>
    updateTimer(app, id, pickItem(TIMER_TRANSITIONS)),
  ),
  cancelTimers({ app, getState, pickItem }) {
    const timers = getState('timers').items.filter(() => pickItem([true, false]));
    for (const timer of timers) cancelTimer(app, timer);
  },

  openCookMode(walk) {
    if (!hasAccess(getCurrentTier(walk.app), 'cook-mode')) return;
    cookMode.openCookSession(walk.app, getCookPlan(walk, pickRecipe(walk)));
  },
  moveCookMode: createItemAction('cookSessions', 'items', (walk, { recipeId }) => {
    const plan = getCookPlan(walk, getRecipesById(walk.app).get(recipeId));
    cookMode.moveCookSession(walk.app, plan, walk.pickItem([1, 1, -1]));
  }),
  leaveCookMode: createItemAction('cookSessions', 'items', ({ app, pickItem }, { recipeId }) => {
    cookMode.closeCookSession(app, recipeId);
  }),

  addTogetherDishes(walk) {
    const { app, pickItem } = walk;
    const food = pickItem(app.ports.bundledCatalog.getChart());
    together.addTogetherDish(app, { source: 'recipe', id: pickRecipe(walk).id, servings: 2 });
    together.addTogetherDish(app, { source: 'chart', id: food.id, servings: 2 });
  },
  removeTogetherDish: createItemAction('together', 'dishes', ({ app }, dish) =>
    together.removeTogetherDish(app, dish),
  ),
  setTogetherServings: createItemAction('together', 'dishes', ({ app, pickItem }, dish) =>
    together.setTogetherServings(app, dish, pickItem(SERVINGS)),
  ),
  restoreLastDishes({ app }) {
    if (!getActiveRun(app)) together.restoreLastDishes(app);
  },
  startTogetherRun({ app, getState }) {
    const settings = getState('settings');
    const sources = {
      recipesById: getRecipesById(app),
      ingredientsById: getCatalog(app).ingredientsById,
      chart: app.ports.bundledCatalog.getChart(),
      preferences: getState('recipePreferences').items,
      settings,
      tier: getCurrentTier(app),
    };
    const dishes = getState('together').dishes.map((dish) => resolveSelection(dish, sources).dish);
    if (dishes.includes(null)) return;
    const result = buildTimeline(dishes, settings.fryer, settings);
    if (result.status === 'ready') together.startTogetherRun(app, result.timeline);
  },
};

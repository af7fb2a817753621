import type { Timeline } from '../../domain/together/timeline';
import { createTimelineTimerRequest } from '../../domain/together/timeline-timer';
import {
  type DishKey,
  type DishSelection,
  isSameDish,
  MAX_DISH_COUNT,
} from '../../domain/together/together-draft';
import type { AppContext } from '../app-context';
import { startTimer } from '../timers/timer-actions';
import { showToast } from '../toast';
import { getActiveRun } from './active-run';

/** Adds `selection` to the dishes, or shows a toast with the reason why it cannot. */
export function addTogetherDish(app: AppContext, selection: DishSelection): void {
  const { dishes } = app.stores.together.getState();
  if (getActiveRun(app)) {
    showToast(app, 'Finish or stop this cook before you add a dish.');
  } else if (dishes.some((dish) => isSameDish(dish, selection))) {
    showToast(app, 'That dish is already here.');
  } else if (dishes.length >= MAX_DISH_COUNT) {
    showToast(app, 'Three dishes is the most. Remove one to add another.');
  } else {
    app.stores.together.setState({ dishes: [...dishes, selection] });
  }
}

export function removeTogetherDish(app: AppContext, key: DishKey): void {
  app.stores.together.setState(({ dishes }) => ({
    dishes: dishes.filter((dish) => !isSameDish(dish, key)),
  }));
}

export function setTogetherServings(app: AppContext, key: DishKey, servings: number): void {
  app.stores.together.setState(({ dishes }) => ({
    dishes: dishes.map((dish) => (isSameDish(dish, key) ? { ...dish, servings } : dish)),
  }));
}

/** Moves the dishes into a run, so the selection is empty however the run's timer ends. */
export function startTogetherRun(app: AppContext, timeline: Timeline): void {
  if (getActiveRun(app)) return;
  const timerId = startTimer(app, createTimelineTimerRequest(timeline));
  app.stores.together.setState(({ dishes }) => ({
    dishes: [],
    run: { timerId, dishes, timeline },
  }));
}

export function restoreLastDishes(app: AppContext): void {
  app.stores.together.setState(({ dishes, run }) => ({ dishes: run?.dishes ?? dishes }));
}

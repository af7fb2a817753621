import {
  type DishSelection,
  isSameDish,
  MAX_DISH_COUNT,
} from '../../domain/together/together-draft';
import type { AppContext } from '../app-context';
import { showToast } from '../toast';

function hasActiveRun({ stores }: AppContext): boolean {
  const { run } = stores.together.getState();
  return stores.timers.getState().items.some(({ id }) => id === run?.timerId);
}

/** Adds `selection` to the dishes, or shows a toast with the reason why it cannot. */
export function addTogetherDish(app: AppContext, selection: DishSelection): void {
  const { dishes } = app.stores.together.getState();
  if (hasActiveRun(app)) {
    showToast(app, 'Finish or stop this cook before you add a dish.');
  } else if (dishes.some((dish) => isSameDish(dish, selection))) {
    showToast(app, 'That dish is already here.');
  } else if (dishes.length >= MAX_DISH_COUNT) {
    showToast(app, 'Three dishes is the most. Remove one to add another.');
  } else {
    app.stores.together.setState({ dishes: [...dishes, selection] });
  }
}

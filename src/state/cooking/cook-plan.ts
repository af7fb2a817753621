import { useMemo } from 'react';

import { formatStepText } from '../../domain/amounts/format-step-text';
import type { Recipe } from '../../domain/catalog/recipe';
import { buildCookPlan, type CookPlan, type PlannedStep } from '../../domain/cooking/cook-plan';
import { getDefaultServings } from '../../domain/cooking/recipe-preferences';
import { createStepTimerRequest } from '../../domain/cooking/step-timer';
import type { AppContext } from '../app-context';
import { useCatalog } from '../catalog/selectors';
import { useSettings } from '../settings';
import { startTimer } from '../timers/timer-actions';
import { useRecipePreferences } from './recipe-preferences';

export function useCookPlan(recipe: Recipe): CookPlan {
  const { fryer, householdSize } = useSettings();
  const { feedbackPercent, servings: lastServings } = useRecipePreferences(recipe.id);
  const servings = lastServings ?? getDefaultServings(recipe, householdSize);
  return useMemo(
    () => buildCookPlan(recipe, { servings, fryer, feedbackPercent }),
    [recipe, servings, fryer, feedbackPercent],
  );
}

/** Returns a function that formats a step of `recipe` in the user's units. */
export function useStepFormatter(recipe: Recipe): (plannedStep: PlannedStep) => string {
  const displayUnits = useSettings();
  const { ingredientsById } = useCatalog();
  return ({ step, servings }) =>
    formatStepText(step, { recipe, servings, displayUnits, ingredientsById });
}

export function startStepTimer(app: AppContext, plan: CookPlan, plannedStep: PlannedStep): void {
  const request = createStepTimerRequest(
    plan,
    plannedStep,
    app.stores.settings.getState().tempFirst,
  );
  if (request) startTimer(app, request);
}

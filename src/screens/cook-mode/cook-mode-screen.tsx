import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { RecipeGate } from '../../containers/cooking/recipe-gate';
import { Screen } from '../../containers/screen';
import type { Recipe } from '../../domain/catalog/recipe';
import { type CookPlan, formatBatchLabel } from '../../domain/cooking/cook-plan';
import { getSessionPlanIndex } from '../../domain/cooking/cook-session';
import { formatStepNote } from '../../domain/cooking/format-cook-plan';
import { findStepTimer } from '../../domain/cooking/step-timer';
import { pauseTimer, resumeTimer } from '../../domain/timers/transitions';
import {
  closeCookSession,
  findSession,
  moveCookSession,
  openCookSession,
  updateTimersByVoice,
} from '../../state/cooking/cook-mode-actions';
import { useCookPlan, useStepFormatter } from '../../state/cooking/cook-plan';
import { useSettings } from '../../state/settings';
import { useTimers } from '../../state/timers/use-timers';
import { useApp } from '../../state/use-app';
import { Announcement } from '../../ui/announcement';
import { ColorsContext, DARK_COLORS } from '../../ui/theme';
import { CookModeControls } from './cook-mode-controls';
import { CookModeHeader } from './cook-mode-header';
import { CuePrompt } from './cue-prompt';
import { DonenessPage, formatDonenessCheck } from './doneness-page';
import { StepPage } from './step-page';
import { SwipePage } from './swipe-page';
import { useHandsFree } from './use-hands-free';

function formatTitle(plan: CookPlan, planIndex: number): string {
  const plannedStep = plan.steps[planIndex];
  if (!plannedStep) return 'Is it done?';
  const stepLabel = `Step ${planIndex + 1} of ${plan.steps.length}`;
  const batchLabel = formatBatchLabel(plan, plannedStep);
  return batchLabel ? `${stepLabel} · ${batchLabel}` : stepLabel;
}

/** Holds the session and the wake lock while the screen is mounted. Returns the step index. */
function useCookSession(plan: CookPlan): number {
  const app = useApp();
  const recipeId = plan.recipe.id;
  const openSession = useEffectEvent(() => openCookSession(app, plan));

  useLayoutEffect(() => {
    openSession();
    return () => closeCookSession(app, recipeId);
  }, [app, recipeId]);
  useEffect(() => app.ports.wakeLock.acquire(), [app]);

  const session = useStore(app.stores.cookSessions, () => findSession(app, recipeId));
  return session ? getSessionPlanIndex(session, plan) : 0;
}

function CookMode({ recipe }: { recipe: Recipe }) {
  const app = useApp();
  const { tempFirst, readsStepsAloud } = useSettings();
  const isFocused = useIsFocused();
  const plan = useCookPlan(recipe);
  const planIndex = useCookSession(plan);
  const timers = useTimers();
  const formatStep = useStepFormatter(recipe);

  const plannedStep = plan.steps[planIndex];
  const timer = plannedStep && findStepTimer(timers, recipe.id, plannedStep);
  const title = formatTitle(plan, planIndex);
  const text = plannedStep ? formatStep(plannedStep) : formatDonenessCheck(recipe, tempFirst);
  const note = plannedStep && formatStepNote(plan, plannedStep, tempFirst);
  const voice = useHandsFree(note ? `${note} ${text}` : text, {
    next: () => moveCookSession(app, plan, 1),
    back: () => moveCookSession(app, plan, -1),
    pause: () => updateTimersByVoice(app, recipe.id, pauseTimer),
    resume: () => updateTimersByVoice(app, recipe.id, resumeTimer),
  });

  return (
    <ColorsContext value={DARK_COLORS}>
      {isFocused && <StatusBar style="light" />}
      <Screen
        hidesHeader
        title={`Cook Mode: ${recipe.title}`}
        width="wide"
        displayedTimerId={timer?.id}
        footer={<CookModeControls plan={plan} planIndex={planIndex} timer={timer} />}
      >
        <CookModeHeader
          title={title}
          planIndex={planIndex}
          stepCount={plan.steps.length}
          voice={voice}
        />
        <SwipePage key={planIndex} onSwipe={(offset) => moveCookSession(app, plan, offset)}>
          {plannedStep ? (
            <StepPage plan={plan} plannedStep={plannedStep} text={text} timer={timer} />
          ) : (
            <DonenessPage recipe={recipe} text={text} />
          )}
        </SwipePage>
        {timer && <CuePrompt timer={timer} />}
        <Announcement message={readsStepsAloud ? '' : text} />
      </Screen>
    </ColorsContext>
  );
}

export function CookModeScreen() {
  return <RecipeGate feature="cook-mode" Content={CookMode} />;
}

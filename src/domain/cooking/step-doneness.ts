import type { Recipe, Step } from '../catalog/recipe';

/**
 * Returns the doneness temperature to check at the end of `step`, or null. It belongs to the cook
 * steps that name it, because a side dish can cook after the meat, and otherwise to the last one.
 */
export function getStepDoneTempF({ steps, doneTempF }: Recipe, step: Step): number | null {
  const cookSteps = steps.filter(({ kind, timerSec }) => kind === 'cook' && timerSec !== null);
  const namingSteps = cookSteps.filter(({ text }) => text.includes(`${doneTempF} °F`));
  const checkedSteps = namingSteps.length > 0 ? namingSteps : cookSteps.slice(-1);
  return checkedSteps.includes(step) ? doneTempF : null;
}

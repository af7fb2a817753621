import { type CookPlan, formatBatchLabel, type PlannedStep } from './cook-plan';

type Section = { batchLabel: string | null; startIndex: number; steps: PlannedStep[] };

/** Groups consecutive steps of one batch. `startIndex` is an index of `plan.steps`. */
export function splitByBatch(plan: CookPlan): Section[] {
  const sections: Section[] = [];
  plan.steps.forEach((plannedStep, index) => {
    const batchLabel = formatBatchLabel(plan, plannedStep);
    const lastSection = sections.at(-1);
    if (lastSection?.batchLabel === batchLabel) lastSection.steps.push(plannedStep);
    else sections.push({ batchLabel, startIndex: index, steps: [plannedStep] });
  });
  return sections;
}

import Flame from '@lucide/icons/icons/flame';
import Hourglass from '@lucide/icons/icons/hourglass';
import SlidersHorizontal from '@lucide/icons/icons/sliders-horizontal';
import Thermometer from '@lucide/icons/icons/thermometer';

import { BatchSummary } from '../../containers/cooking/batch-summary';
import { FeedbackSummary } from '../../containers/cooking/cook-feedback';
import { formatDonenessLabel, getTemperatureLabels } from '../../domain/amounts/temperature';
import type { CookPlan } from '../../domain/cooking/cook-plan';
import { formatPlanAdjustment, formatRecipeStages } from '../../domain/cooking/format-cook-plan';
import { formatMinutes } from '../../domain/text/format-duration';
import { useSettings } from '../../state/settings';
import { FryerPanel } from '../../ui/fryer-panel';
import { FryerReadout } from '../../ui/fryer-readout';
import { IconText } from '../../ui/icon';
import { CookTimeline } from './cook-timeline';

export function RecipeFryerPanel({ plan }: { plan: CookPlan }) {
  const { recipe } = plan;
  const { tempFirst } = useSettings();
  const stagesText = formatRecipeStages(recipe, tempFirst);
  const adjustmentText = formatPlanAdjustment(plan, tempFirst);

  return (
    <FryerPanel role="group" aria-label="Fryer settings">
      <FryerReadout
        temperatureLabels={getTemperatureLabels(recipe.tempF, tempFirst, recipe.tempC)}
        durationText={formatMinutes(recipe.cookMin)}
      />
      <CookTimeline recipe={recipe} />
      {stagesText !== null && <IconText icon={Flame}>{stagesText}</IconText>}
      {recipe.doneTempF !== null && (
        <IconText icon={Thermometer}>{formatDonenessLabel(recipe.doneTempF, tempFirst)}</IconText>
      )}
      {recipe.waitMin > 0 && (
        <IconText
          icon={Hourglass}
        >{`Plan ahead: ${formatMinutes(recipe.waitMin)} of waiting`}</IconText>
      )}
      <BatchSummary plan={plan} />
      {adjustmentText !== null && (
        <IconText icon={SlidersHorizontal} color="accent">
          {adjustmentText}
        </IconText>
      )}
      <FeedbackSummary recipeId={recipe.id} />
    </FryerPanel>
  );
}

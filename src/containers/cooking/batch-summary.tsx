import Layers from 'lucide-react-native/icons/layers';

import type { CookPlan } from '../../domain/cooking/cook-plan';
import { formatFryerSize, getDrawerCapacity } from '../../domain/fryer/fryer-profile';
import { formatMinutes } from '../../domain/text/format-duration';
import { formatItemCount } from '../../domain/text/format-text';
import { useSettings } from '../../state/settings';
import { IconText } from '../../ui/icon';

export function BatchSummary({ plan }: { plan: CookPlan }) {
  const { fryer } = useSettings();
  const usesBothDrawers =
    plan.servings / plan.batchCount > getDrawerCapacity(plan.recipe.servingsPerLoad, fryer);
  const batchText = formatItemCount(plan.batchCount, 'batch', 'batches');
  const fryerText = `${usesBothDrawers ? 'both drawers of ' : ''}your ${formatFryerSize(fryer)} fryer`;
  return (
    <IconText
      icon={Layers}
    >{`${batchText} in ${fryerText} · about ${formatMinutes(plan.totalMin)}`}</IconText>
  );
}

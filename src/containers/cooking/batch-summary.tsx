import Layers from '@lucide/icons/icons/layers';
import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';

import type { CookPlan } from '../../domain/cooking/cook-plan';
import { formatSizeAdvice } from '../../domain/cooking/format-cook-plan';
import { formatFryerSize } from '../../domain/fryer/fryer-profile';
import { formatMinutes } from '../../domain/text/format-duration';
import { formatItemCount } from '../../domain/text/format-text';
import { useSettings } from '../../state/settings';
import { IconText } from '../../ui/icon';

/** Renders nothing for a cook that fits one drawer as written. */
export function BatchSummary({ plan }: { plan: CookPlan }) {
  const { fryer } = useSettings();
  const batchText = formatItemCount(plan.batchCount, 'batch', 'batches');
  const fryerText = plan.usesBothDrawers ? 'both drawers' : `your ${formatFryerSize(fryer)} fryer`;
  const summary = `${batchText} in ${fryerText} · about ${formatMinutes(plan.totalMin)}`;
  const sizeAdvice = formatSizeAdvice(plan, fryer);
  return (
    <>
      {(plan.batchCount > 1 || plan.usesBothDrawers) && (
        <IconText icon={Layers}>{summary}</IconText>
      )}
      {sizeAdvice !== null && (
        <IconText icon={TriangleExclamationPoint} color="accent">
          {sizeAdvice}
        </IconText>
      )}
    </>
  );
}

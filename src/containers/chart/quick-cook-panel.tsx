import Eye from '@lucide/icons/icons/eye';
import Flame from '@lucide/icons/icons/flame';
import Hourglass from '@lucide/icons/icons/hourglass';

import { localizeText } from '../../domain/amounts/localize-text';
import { getTemperatureLabels } from '../../domain/amounts/temperature';
import {
  formatPreheatAdvice,
  formatQuickCookAdjustment,
  formatTimeRange,
} from '../../domain/fryer/format-quick-cook';
import type { QuickCookPlan } from '../../domain/fryer/quick-cook';
import { formatMinutes } from '../../domain/text/format-duration';
import { useSettings } from '../../state/settings';
import { FryerPanel } from '../../ui/fryer-panel';
import { FryerReadout } from '../../ui/fryer-readout';
import { IconText } from '../../ui/icon';
import { Column, Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TurnsAndDoneness } from './turns-and-doneness';

/** The cook's own figures, followed by the setting for the user's fryer if that differs. */
export function QuickCookPanel({ plan }: { plan: QuickCookPlan }) {
  const settings = useSettings();
  const { tempFirst, fryer } = settings;
  const { cook } = plan;
  const adjustmentText = formatQuickCookAdjustment(plan, tempFirst);

  return (
    <FryerPanel role="region" aria-label="Air fryer setting">
      <FryerReadout
        temperatureLabels={getTemperatureLabels(cook.tempF, tempFirst)}
        durationText={formatTimeRange(cook)}
      />
      {adjustmentText !== null && (
        <Text variant="bodyStrong" color="accent">
          {adjustmentText}
        </Text>
      )}
      <Divider />
      <Column gap="sm">
        <IconText icon={Flame}>{formatPreheatAdvice(fryer)}</IconText>
        <TurnsAndDoneness plan={plan} />
        <IconText icon={Eye}>{localizeText(cook.doneCue, settings)}</IconText>
        {cook.restMin > 0 && (
          <IconText icon={Hourglass}>Rest {formatMinutes(cook.restMin)}</IconText>
        )}
      </Column>
    </FryerPanel>
  );
}

import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { localizeText } from '../../domain/amounts/localize-text';
import { formatInternalTemperature, getTemperatureLabels } from '../../domain/amounts/temperature';
import { formatTurns } from '../../domain/cooking/format-cook-plan';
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
        <IconText icon={Vibrate}>{formatTurns(plan.turns)}</IconText>
        {cook.doneTempF !== null && (
          <IconText icon={Thermometer}>
            Done at {formatInternalTemperature(cook.doneTempF, tempFirst)} inside
          </IconText>
        )}
        <IconText icon={Eye}>{localizeText(cook.doneCue, settings)}</IconText>
        {cook.restMin > 0 && (
          <IconText icon={Hourglass}>Rest {formatMinutes(cook.restMin)}</IconText>
        )}
      </Column>
    </FryerPanel>
  );
}

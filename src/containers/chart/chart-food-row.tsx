import Play from 'lucide-react-native/icons/play';
import { Keyboard, StyleSheet } from 'react-native';

import { localizeText } from '../../domain/amounts/localize-text';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import type { ChartFood } from '../../domain/fryer/chart-food';
import { formatChartSource } from '../../domain/fryer/chart-labels';
import {
  formatQuickCookAdjustment,
  formatTimeRange,
  formatTurnsAndDoneness,
} from '../../domain/fryer/format-quick-cook';
import { planQuickCook } from '../../domain/fryer/quick-cook';
import { createQuickCookTimerRequest } from '../../domain/fryer/quick-cook-timer';
import { formatCountdown, formatDuration } from '../../domain/text/format-duration';
import { startQuickTimer } from '../../state/fryer/start-quick-timer';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

type ChartFoodRowProps = {
  food: ChartFood;
  /** Omits the turns, doneness and source. */
  isCompact?: boolean;
  onOpen(food: ChartFood): void;
};

export function ChartFoodRow({ food, isCompact, onOpen }: ChartFoodRowProps) {
  const app = useApp();
  const colors = useColors();
  const settings = useSettings();
  const plan = planQuickCook(food, settings.fryer);
  const adjustmentText = formatQuickCookAdjustment(plan, settings.tempFirst);
  const sizeText = localizeText(food.size, settings);

  function openFood() {
    Keyboard.dismiss();
    onOpen(food);
  }

  function startFoodTimer() {
    Keyboard.dismiss();
    startQuickTimer(app, createQuickCookTimerRequest(plan, settings));
  }

  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Shows the details" onPress={openFood} style={styles.summary}>
        <Text variant="bodyStrong">{food.name}</Text>
        <Text variant="captionStrong" color="accent">
          {formatFryerTemperature(food.tempF, settings.tempFirst)} · {formatTimeRange(food)}
        </Text>
        {adjustmentText !== null && <Text variant="captionStrong">{adjustmentText}</Text>}
        {!isCompact && (
          <Text variant="caption">{formatTurnsAndDoneness(plan, settings.tempFirst)}</Text>
        )}
        <Text variant="caption" color="muted">
          {isCompact ? sizeText : `${sizeText} · ${formatChartSource(food)}`}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Start ${formatDuration(plan.durationSec)} timer for ${food.name}`}
        onPress={startFoodTimer}
        style={[styles.startButton, { backgroundColor: colors.fill }]}
      >
        <Icon icon={Play} color="accent" size={18} isFilled />
        <Text variant="label">{formatCountdown(plan.durationSec)}</Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingRight: SPACING.md,
  },
  summary: { flex: 1, paddingVertical: SPACING.sm },
  startButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 54,
    minHeight: 54,
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});

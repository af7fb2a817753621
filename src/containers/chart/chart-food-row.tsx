import Eye from '@lucide/icons/icons/eye';
import Play from '@lucide/icons/icons/play';
import { Keyboard, StyleSheet } from 'react-native';

import { localizeText } from '../../domain/amounts/localize-text';
import { formatFryerTemperature } from '../../domain/amounts/temperature';
import type { ChartFood } from '../../domain/fryer/chart-food';
import { formatChartSource } from '../../domain/fryer/chart-labels';
import { formatQuickCookAdjustment, formatTimeRange } from '../../domain/fryer/format-quick-cook';
import { planQuickCook } from '../../domain/fryer/quick-cook';
import { createQuickCookTimerRequest } from '../../domain/fryer/quick-cook-timer';
import { formatCountdown, formatDuration } from '../../domain/text/format-duration';
import { startQuickTimer } from '../../state/fryer/start-quick-timer';
import { useSettings } from '../../state/settings';
import { useApp } from '../../state/use-app';
import { Icon, IconText } from '../../ui/icon';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RestrictionBadge } from '../restriction-warning';
import { TurnsAndDoneness } from './turns-and-doneness';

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

  function openFood() {
    Keyboard.dismiss();
    onOpen(food);
  }

  function startFoodTimer() {
    Keyboard.dismiss();
    startQuickTimer(app, createQuickCookTimerRequest(plan, settings));
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Row>
        <Touchable
          accessibilityHint="Shows the details"
          onPress={openFood}
          style={LAYOUT_STYLES.fill}
        >
          <Text variant="bodyStrong">{food.name}</Text>
          <Text variant="caption" color="muted">
            {localizeText(food.size, settings)}
          </Text>
          <Text variant="captionStrong" color="accent">
            {formatFryerTemperature(food.tempF, settings.tempFirst)} · {formatTimeRange(food)}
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
      </Row>
      <RestrictionBadge food={food} />
      {adjustmentText !== null && <Text variant="captionStrong">{adjustmentText}</Text>}
      {!isCompact && (
        <Row wraps style={[styles.details, { borderColor: colors.line }]}>
          <Column style={LAYOUT_STYLES.shrink}>
            <TurnsAndDoneness plan={plan} color="muted" />
            {food.doneTempF === null && (
              <IconText icon={Eye} color="muted">
                {localizeText(food.doneCue, settings)}
              </IconText>
            )}
          </Column>
          <Text variant="label" color="muted">
            {formatChartSource(food)}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  details: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: 2,
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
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

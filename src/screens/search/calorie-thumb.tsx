import { StyleSheet, View } from 'react-native';

import { formatKcalBound } from '../../domain/discovery/active-filters';
import { MAX_KCAL } from '../../domain/discovery/filters';
import {
  type BoundIndex,
  getBoundLimits,
  KCAL_STEP,
  type KcalRange,
} from '../../domain/discovery/kcal-range';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme';

export const BOUND_LABELS = ['Minimum calories', 'Maximum calories'] as const;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Keyed by screen reader action or by keyboard key. */
const KCAL_DELTAS_BY_COMMAND: Record<string, number> = {
  increment: KCAL_STEP,
  decrement: -KCAL_STEP,
  ArrowRight: KCAL_STEP,
  ArrowUp: KCAL_STEP,
  ArrowLeft: -KCAL_STEP,
  ArrowDown: -KCAL_STEP,
  End: MAX_KCAL,
  Home: -MAX_KCAL,
};

export type BoundControlProps = {
  range: KcalRange;
  boundIndex: BoundIndex;
  onMoveBound(boundIndex: BoundIndex, kcal: number): void;
};

export function getTrackPercentage(kcal: number): `${number}%` {
  return `${(kcal / MAX_KCAL) * 100}%`;
}

export function CalorieThumb({ range, boundIndex, onMoveBound }: BoundControlProps) {
  const colors = useColors();
  const kcal = range[boundIndex];
  const { min, max } = getBoundLimits(range, boundIndex);

  function runCommand(command: string) {
    const deltaKcal = KCAL_DELTAS_BY_COMMAND[command];
    if (deltaKcal !== undefined) onMoveBound(boundIndex, kcal + deltaKcal);
  }

  // react-native-web supports onKeyDown, but React Native's types omit it.
  const keyboardProps = {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key in KCAL_DELTAS_BY_COMMAND) event.preventDefault();
      runCommand(event.key);
    },
  };

  return (
    <View
      {...keyboardProps}
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={BOUND_LABELS[boundIndex]}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={kcal}
      aria-valuetext={`${formatKcalBound(kcal)} kcal`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => runCommand(nativeEvent.actionName)}
      style={[styles.target, { left: getTrackPercentage(kcal) }]}
    >
      <View
        style={[styles.circle, { backgroundColor: colors.surface, borderColor: colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
  circle: { width: 26, height: 26, borderWidth: 3, borderRadius: RADIUS.pill },
});

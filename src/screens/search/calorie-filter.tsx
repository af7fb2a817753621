import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { formatKcalBound } from '../../domain/discovery/active-filters';
import {
  type BoundIndex,
  getBoundLimits,
  KCAL_STEP,
  type KcalRange,
  moveBound,
} from '../../domain/discovery/kcal-range';
import { IconButton } from '../../ui/button';
import { Card, Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { CalorieSlider } from './calorie-slider';
import { BOUND_LABELS, type BoundControlProps } from './calorie-thumb';

function BoundStepper({ range, boundIndex, onMoveBound }: BoundControlProps) {
  const kcal = range[boundIndex];
  const { min, max } = getBoundLimits(range, boundIndex);
  const name = BOUND_LABELS[boundIndex].toLowerCase();
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Lower ${name}`}
        disabled={kcal <= min}
        onPress={() => onMoveBound(boundIndex, kcal - KCAL_STEP)}
      />
      <Text variant="captionStrong" aria-live="polite" style={styles.value}>
        {formatKcalBound(kcal)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Raise ${name}`}
        disabled={kcal >= max}
        onPress={() => onMoveBound(boundIndex, kcal + KCAL_STEP)}
      />
    </Card>
  );
}

type CalorieFilterProps = { range: KcalRange; onChange(range: KcalRange): void };

export function CalorieFilter({ range, onChange }: CalorieFilterProps) {
  function changeBound(boundIndex: BoundIndex, kcal: number) {
    const nextRange = moveBound(range, boundIndex, kcal);
    if (nextRange[boundIndex] !== range[boundIndex]) onChange(nextRange);
  }

  return (
    <Column role="group" aria-label="Calories per serving">
      <Text variant="captionStrong" color="muted">
        Calories per serving
      </Text>
      <CalorieSlider range={range} onMoveBound={changeBound} />
      <Row wraps gap="xs" style={LAYOUT_STYLES.spaceBetween}>
        <BoundStepper range={range} boundIndex={0} onMoveBound={changeBound} />
        <BoundStepper range={range} boundIndex={1} onMoveBound={changeBound} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: RADIUS.pill },
  value: { minWidth: 46, textAlign: 'center' },
});

import { formatKcalBound } from '../../domain/discovery/active-filters';
import {
  type BoundIndex,
  getBoundLimits,
  KCAL_STEP,
  type KcalRange,
  moveBound,
} from '../../domain/discovery/kcal-range';
import { Column, LAYOUT_STYLES, Row } from '../../ui/layout';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { CalorieSlider } from './calorie-slider';
import { BOUND_LABELS, type BoundControlProps } from './calorie-thumb';

function BoundStepper({ range, boundIndex, onMoveBound }: BoundControlProps) {
  const kcal = range[boundIndex];
  const { min, max } = getBoundLimits(range, boundIndex);
  const name = BOUND_LABELS[boundIndex].toLowerCase();
  return (
    <Stepper
      valueText={formatKcalBound(kcal)}
      minValueWidth={40}
      decrement={{
        label: `Lower ${name}`,
        disabled: kcal <= min,
        onPress: () => onMoveBound(boundIndex, kcal - KCAL_STEP),
      }}
      increment={{
        label: `Raise ${name}`,
        disabled: kcal >= max,
        onPress: () => onMoveBound(boundIndex, kcal + KCAL_STEP),
      }}
    />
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

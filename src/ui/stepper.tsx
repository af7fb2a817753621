import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet } from 'react-native';

import { IconButton } from './button';
import { Card } from './layout';
import { LiveText } from './live-text';
import { RADIUS } from './theme';

type StepAction = { label: string; disabled: boolean; onPress(): void };

type StepperProps = {
  valueText: string;
  /** Keeps the buttons in position as the length of `valueText` changes. */
  minValueWidth: number;
  decrement: StepAction;
  increment: StepAction;
};

export function Stepper({ valueText, minValueWidth, decrement, increment }: StepperProps) {
  return (
    <Card style={styles.stepper}>
      <IconButton icon={Minus} {...decrement} />
      <LiveText variant="bodyStrong" style={[styles.value, { minWidth: minValueWidth }]}>
        {valueText}
      </LiveText>
      <IconButton icon={Plus} {...increment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    padding: 0,
    borderRadius: RADIUS.pill,
  },
  value: { flexShrink: 1, textAlign: 'center' },
});

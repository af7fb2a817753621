import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { MAX_SERVINGS, MIN_SERVINGS } from '../domain/amounts/scale-amount';
import { formatItemCount } from '../domain/text/format-text';
import { IconButton } from './button';
import { Card } from './layout';
import { Text } from './text';
import { RADIUS } from './theme';

type ServingsStepperProps = {
  value: number;
  onChange(value: number): void;
  /** Singular and plural of what is counted. */
  nouns?: [string, string];
};

export function ServingsStepper({
  value,
  onChange,
  nouns = ['serving', 'servings'],
}: ServingsStepperProps) {
  const [singular, plural] = nouns;
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Fewer ${plural}`}
        disabled={value <= MIN_SERVINGS}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="bodyStrong" aria-live="polite" style={styles.value}>
        {formatItemCount(value, singular, plural)}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${plural}`}
        disabled={value >= MAX_SERVINGS}
        onPress={() => onChange(value + 1)}
      />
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
  value: { flexShrink: 1, minWidth: 84, textAlign: 'center' },
});

import { MAX_SERVINGS, MIN_SERVINGS } from '../domain/amounts/scale-amount';
import { formatItemCount } from '../domain/text/format-text';
import { Stepper } from './stepper';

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
    <Stepper
      valueText={formatItemCount(value, singular, plural)}
      minValueWidth={84}
      decrement={{
        label: `Fewer ${plural}`,
        disabled: value <= MIN_SERVINGS,
        onPress: () => onChange(value - 1),
      }}
      increment={{
        label: `More ${plural}`,
        disabled: value >= MAX_SERVINGS,
        onPress: () => onChange(value + 1),
      }}
    />
  );
}

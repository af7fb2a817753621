import type { ReactNode } from 'react';

import { Chip } from './chip';
import { Column, Row } from './layout';
import { Text } from './text';

type GroupProps<Value> = {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hidesLabel?: boolean;
  options: readonly { value: Value; label: string }[];
};

type LabeledGroupProps = Pick<GroupProps<unknown>, 'label' | 'hidesLabel'> & {
  role: 'radiogroup' | 'group';
  children: ReactNode;
};

function LabeledGroup({ label, hidesLabel, role, children }: LabeledGroupProps) {
  return (
    <Column gap="sm">
      {!hidesLabel && (
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <Row wraps role={role} aria-label={label}>
        {children}
      </Row>
    </Column>
  );
}

type RadioChipsProps<Value> = GroupProps<Value> & { value: Value; onChange(value: Value): void };

export function RadioChips<Value>({ options, value, onChange, ...group }: RadioChipsProps<Value>) {
  return (
    <LabeledGroup {...group} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </LabeledGroup>
  );
}

type CheckboxChipsProps<Value> = GroupProps<Value> & {
  values: readonly Value[];
  onChange(values: Value[]): void;
};

export function CheckboxChips<Value>(props: CheckboxChipsProps<Value>) {
  const { options, values, onChange, ...group } = props;

  function toggleValue(value: Value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <LabeledGroup {...group} role="group">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </LabeledGroup>
  );
}

import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { NumericField } from '../../containers/chart/numeric-field';
import {
  extractNumberText,
  type OvenScale,
  resolveOvenScale,
} from '../../domain/fryer/oven-temperature';
import { RadioChips } from '../../ui/chip-group';
import type { OvenForm } from './use-oven-form';

const SCALE_OPTIONS: { value: OvenScale; label: string }[] = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
  { value: 'fan-F', label: 'Fan °F' },
  { value: 'fan-C', label: 'Fan °C' },
  { value: 'gas', label: 'Gas' },
];

const PLACEHOLDERS_BY_SCALE: Record<OvenScale, string> = {
  F: 'Such as 400',
  C: 'Such as 200',
  'fan-F': 'Such as 375',
  'fan-C': 'Such as 180',
  gas: 'Gas mark, such as 6',
};

export function OvenSettingFields({ form }: { form: OvenForm }) {
  const { values, updateValues } = form;
  const timeInputRef = useRef<TextInput>(null);
  const activeScale = resolveOvenScale(values.temperatureText, values.scale);

  function selectScale(scale: OvenScale) {
    // A typed unit would override the selection, so only the number is kept.
    updateValues({ scale, temperatureText: extractNumberText(values.temperatureText) });
  }

  return (
    <>
      <RadioChips
        label="Oven scale"
        options={SCALE_OPTIONS}
        value={activeScale}
        onChange={selectScale}
      />
      <NumericField
        label="Oven temperature"
        placeholder={PLACEHOLDERS_BY_SCALE[activeScale]}
        value={values.temperatureText}
        onChangeText={(temperatureText) => updateValues({ temperatureText })}
        parseResult={form.temperature}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => timeInputRef.current?.focus()}
      />
      <NumericField
        ref={timeInputRef}
        label="Oven time"
        placeholder="25, 25-30 or 1h 15"
        value={values.timeText}
        onChangeText={(timeText) => updateValues({ timeText })}
        parseResult={form.time}
        enterKeyHint="done"
      />
    </>
  );
}

import { useState } from 'react';

import type { RawProtein } from '../../domain/catalog/enums';
import { convertOvenRecipe } from '../../domain/fryer/oven-conversion';
import { type OvenScale, parseOvenTemperature } from '../../domain/fryer/oven-temperature';
import { parseOvenTime } from '../../domain/fryer/oven-time';

type OvenFormValues = {
  scale: OvenScale;
  temperatureText: string;
  timeText: string;
  rawProtein: RawProtein | null;
  shakeCount: number;
};

export type OvenForm = ReturnType<typeof useOvenForm>;

/** `conversion` is null until both the temperature and the time are valid. */
export function useOvenForm(initialScale: OvenScale) {
  const [values, setValues] = useState<OvenFormValues>({
    scale: initialScale,
    temperatureText: '',
    timeText: '',
    rawProtein: null,
    shakeCount: 0,
  });

  function updateValues(changes: Partial<OvenFormValues>) {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
  }

  const temperature = parseOvenTemperature(values.temperatureText, values.scale);
  const time = parseOvenTime(values.timeText);
  const conversion =
    temperature.status === 'valid' && time.status === 'valid'
      ? convertOvenRecipe({ ...values, temperature: temperature.value, time: time.value })
      : null;

  return { values, updateValues, temperature, time, conversion };
}

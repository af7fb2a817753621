import { type ComponentProps, useEffect, useState } from 'react';

import type { LiveParseResult } from '../../domain/text/parse-result';
import { TextField } from '../../ui/text-field';

const MAX_TEXT_LENGTH = 40;
/** "1" and "18" are out of range on the way to "180", so errors wait for a pause in typing. */
const ERROR_DEBOUNCE_MS = 800;

type NumericFieldProps = ComponentProps<typeof TextField> & {
  value: string;
  parseResult: LiveParseResult<unknown>;
};

/** A field for a number with an optional unit. */
export function NumericField({ value, parseResult, ...props }: NumericFieldProps) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), ERROR_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [value]);

  const showsError = parseResult.status === 'invalid' && debouncedValue === value;
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      {...props}
      value={value}
      error={showsError ? parseResult.message : null}
    />
  );
}

import { useState } from 'react';

import type { FryerProfile } from '../../domain/fryer/fryer-profile';
import { parseBasketSize } from '../../domain/fryer/parse-basket-size';
import { RadioChips } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';

const UNIT_OPTIONS = [
  { value: 'qt', label: 'Quarts' },
  { value: 'L', label: 'Liters' },
] as const;

type BasketSizeFieldProps = { fryer: FryerProfile; onChange(changes: Partial<FryerProfile>): void };

export function BasketSizeField({ fryer, onChange }: BasketSizeFieldProps) {
  const [text, setText] = useState(String(fryer.basketSize));

  function updateText(nextText: string) {
    setText(nextText);
    const result = parseBasketSize(nextText);
    if (result.status === 'valid') onChange({ basketSize: result.value });
  }

  const size = parseBasketSize(text);
  const error =
    size.status === 'invalid' ? `${size.message} Using ${fryer.basketSize} for now.` : null;
  return (
    <Column gap="sm">
      <TextField
        label={fryer.drawerCount === 1 ? 'Basket size' : 'Size of each drawer'}
        inputMode="decimal"
        value={text}
        onChangeText={updateText}
        error={error}
      />
      <RadioChips
        hidesLabel
        label="Size unit"
        options={UNIT_OPTIONS}
        value={fryer.basketUnit}
        onChange={(basketUnit) => onChange({ basketUnit })}
      />
    </Column>
  );
}

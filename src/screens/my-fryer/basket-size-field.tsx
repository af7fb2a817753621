import { useState } from 'react';

import {
  type FryerProfile,
  MAX_BASKET_SIZE,
  MIN_BASKET_SIZE,
} from '../../domain/fryer/fryer-profile';
import { parseDecimal } from '../../domain/text/parse-decimal';
import { RadioChips } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';

const UNIT_OPTIONS = [
  { value: 'qt', label: 'Quarts' },
  { value: 'L', label: 'Liters' },
] as const;

function parseBasketSize(text: string): number | null {
  const size = parseDecimal(text);
  return size !== null && size >= MIN_BASKET_SIZE && size <= MAX_BASKET_SIZE ? size : null;
}

type BasketSizeFieldProps = { fryer: FryerProfile; onChange(changes: Partial<FryerProfile>): void };

export function BasketSizeField({ fryer, onChange }: BasketSizeFieldProps) {
  const [text, setText] = useState(String(fryer.basketSize));

  function updateText(nextText: string) {
    setText(nextText);
    const basketSize = parseBasketSize(nextText);
    if (basketSize !== null) onChange({ basketSize });
  }

  const rangeMessage = `Enter a number from ${MIN_BASKET_SIZE} to ${MAX_BASKET_SIZE}. Using ${fryer.basketSize} for now.`;
  return (
    <Column gap="sm">
      <TextField
        label={fryer.drawerCount === 1 ? 'Basket size' : 'Size of each drawer'}
        inputMode="decimal"
        value={text}
        onChangeText={updateText}
        error={parseBasketSize(text) === null ? rangeMessage : null}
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

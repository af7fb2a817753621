import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import { useState } from 'react';

import { SORT_ORDERS, type SortOrder } from '../../domain/discovery/sort-recipes';
import { Button } from '../../ui/button';
import { RadioChips } from '../../ui/chip-group';
import { Sheet } from '../../ui/sheet';

const SORT_LABELS: Record<SortOrder, string> = {
  relevance: 'Relevance',
  time: 'Shortest time',
  calories: 'Fewest calories',
  protein: 'Most protein',
};

const SORT_OPTIONS = SORT_ORDERS.map((value) => ({ value, label: SORT_LABELS[value] }));

type SortButtonProps = { value: SortOrder; onChange(value: SortOrder): void };

export function SortButton({ value, onChange }: SortButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOrder(order: SortOrder) {
    onChange(order);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        variant="link"
        icon={ArrowUpDown}
        label={`Sort: ${SORT_LABELS[value]}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Sort by" onClose={() => setIsSheetOpen(false)}>
          <RadioChips
            hidesLabel
            label="Sort by"
            options={SORT_OPTIONS}
            value={value}
            onChange={selectOrder}
          />
        </Sheet>
      )}
    </>
  );
}

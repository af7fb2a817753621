import { RadioChips } from '../../ui/chip-group';

const OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 1, label: 'Once' },
  { value: 2, label: 'Twice' },
  { value: 3, label: '3 times' },
];

type ShakeCountChipsProps = { value: number; onChange(shakeCount: number): void };

export function ShakeCountChips(props: ShakeCountChipsProps) {
  return <RadioChips label="Shake reminder" options={OPTIONS} {...props} />;
}

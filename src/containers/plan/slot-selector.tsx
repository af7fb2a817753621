import { type PlanSlot, SLOT_NAMES } from '../../domain/plan/plan';
import {
  addDays,
  formatDayLabel,
  getWeekStartOffset,
  listWeekDates,
} from '../../domain/plan/plan-dates';
import { getSlotEntries } from '../../domain/plan/plan-entries';
import { capitalizeText, formatList } from '../../domain/text/format-text';
import { useRecipesById } from '../../state/catalog/selectors';
import { usePlan } from '../../state/plan/use-plan';
import { useToday } from '../../state/plan/use-today';
import { RadioChips } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { LiveText } from '../../ui/live-text';
import { WeekStepper } from './week-stepper';

const SLOT_OPTIONS = SLOT_NAMES.map((value) => ({ value, label: capitalizeText(value) }));

type SlotSelectorProps = { value: PlanSlot; onChange(value: PlanSlot): void };

/** Selects a day of any week and its lunch or dinner, and names what is already planned there. */
export function SlotSelector({ value, onChange }: SlotSelectorProps) {
  const today = useToday();
  const recipesById = useRecipesById();
  const startDate = addDays(today, getWeekStartOffset(value.date, today));
  const dayOptions = listWeekDates(startDate).map((date) => ({
    value: date,
    label: formatDayLabel(date, today),
  }));
  const plannedTitles = getSlotEntries(usePlan().entries, value).flatMap(
    ({ recipeId }) => recipesById.get(recipeId)?.title ?? [],
  );

  return (
    <Column gap="md">
      <WeekStepper
        startDate={startDate}
        onShift={(dayCount) => onChange({ ...value, date: addDays(value.date, dayCount) })}
      />
      <RadioChips
        hidesLabel
        label="Day"
        options={dayOptions}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <RadioChips
        label="Meal"
        options={SLOT_OPTIONS}
        value={value.slot}
        onChange={(slot) => onChange({ ...value, slot })}
      />
      <LiveText variant="caption" color="muted">
        {plannedTitles.length > 0
          ? `Already planned: ${formatList(plannedTitles)}`
          : 'Nothing is planned for this meal yet.'}
      </LiveText>
    </Column>
  );
}

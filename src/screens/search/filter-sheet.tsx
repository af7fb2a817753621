import { DIET_TAGS, DIFFICULTIES } from '../../domain/catalog/enums';
import { formatMaxTime } from '../../domain/discovery/active-filters';
import { capitalizeText, formatItemCount } from '../../domain/text/format-text';
import {
  clearFilters,
  updateFilters,
  useActiveFilters,
  useFilters,
} from '../../state/discovery/filters';
import { useApp } from '../../state/use-app';
import { Button } from '../../ui/button';
import { CheckboxChips, RadioChips } from '../../ui/chip-group';
import { LAYOUT_STYLES } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { CalorieFilter } from './calorie-filter';
import { CuisineFilter } from './cuisine-filter';

const ANY_OPTION = { value: null, label: 'Any' };
const TIME_OPTIONS = [
  ANY_OPTION,
  ...[15, 30, 45, 60].map((value) => ({ value, label: formatMaxTime(value) })),
];
const PROTEIN_OPTIONS = [
  ANY_OPTION,
  ...[20, 30, 40].map((value) => ({ value, label: `${value}+ g` })),
];
const DIFFICULTY_OPTIONS = DIFFICULTIES.map((value) => ({ value, label: capitalizeText(value) }));
const DIET_OPTIONS = DIET_TAGS.map((value) => ({ value, label: capitalizeText(value) }));

type FilterSheetProps = { resultCount: number; onClose(): void };

/** Every change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ resultCount, onClose }: FilterSheetProps) {
  const app = useApp();
  const filters = useFilters();
  const hasFilters = useActiveFilters().length > 0;

  const footer = (
    <>
      <Button
        variant="link"
        label="Clear all"
        disabled={!hasFilters}
        onPress={() => clearFilters(app)}
      />
      <Button
        variant="primary"
        size="large"
        label={`Show ${formatItemCount(resultCount, 'recipe')}`}
        aria-live="polite"
        onPress={onClose}
        style={LAYOUT_STYLES.fill}
      />
    </>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <RadioChips
        label="Maximum total time"
        options={TIME_OPTIONS}
        value={filters.maxTotalMin}
        onChange={(maxTotalMin) => updateFilters(app, { maxTotalMin })}
      />
      <CuisineFilter
        values={filters.cuisines}
        onChange={(cuisines) => updateFilters(app, { cuisines })}
      />
      <CheckboxChips
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
        values={filters.difficulties}
        onChange={(difficulties) => updateFilters(app, { difficulties })}
      />
      <CheckboxChips
        label="Diet"
        options={DIET_OPTIONS}
        values={filters.dietTags}
        onChange={(dietTags) => updateFilters(app, { dietTags })}
      />
      <CalorieFilter
        range={filters.kcalRange}
        onChange={(kcalRange) => updateFilters(app, { kcalRange })}
      />
      <RadioChips
        label="Minimum protein per serving"
        options={PROTEIN_OPTIONS}
        value={filters.minProteinG}
        onChange={(minProteinG) => updateFilters(app, { minProteinG })}
      />
    </Sheet>
  );
}

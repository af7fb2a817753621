import { capitalizeText, formatTitleCase } from '../text/format-text';
import { EMPTY_FILTERS, type Filters, MAX_KCAL } from './filters';

/** One removable condition. Applying `removal` to the filters removes only that condition. */
type ActiveFilter = { label: string; removal: Partial<Filters> };

export function formatMaxTime(maxTotalMin: number): string {
  return `≤${maxTotalMin} min`;
}

/** Such as "450", "1,000" or, at the top of the range, "1,200+". */
export function formatKcalBound(kcal: number): string {
  // The first call of toLocaleString loads locale data, which delays the filter sheet.
  const groupedDigits = String(kcal).replace(/\B(?=\d{3}$)/, ',');
  return `${groupedDigits}${kcal >= MAX_KCAL ? '+' : ''}`;
}

function formatKcalRange([minKcal, maxKcal]: Filters['kcalRange']): string {
  if (minKcal === 0) return `≤${formatKcalBound(maxKcal)} kcal`;
  if (maxKcal >= MAX_KCAL) return `${formatKcalBound(minKcal)}+ kcal`;
  return `${formatKcalBound(minKcal)}–${formatKcalBound(maxKcal)} kcal`;
}

function omitValue<Value>(values: Value[], omittedValue: Value): Value[] {
  return values.filter((value) => value !== omittedValue);
}

export function getActiveFilters(filters: Filters): ActiveFilter[] {
  const { maxTotalMin, cuisines, difficulties, dietTags, kcalRange, minProteinG } = filters;
  const activeFilters: ActiveFilter[] = [];

  function addFilter(label: string, removal: Partial<Filters>): void {
    activeFilters.push({ label, removal });
  }

  if (maxTotalMin !== null) addFilter(formatMaxTime(maxTotalMin), { maxTotalMin: null });
  for (const cuisine of cuisines) {
    addFilter(formatTitleCase(cuisine), { cuisines: omitValue(cuisines, cuisine) });
  }
  for (const difficulty of difficulties) {
    addFilter(capitalizeText(difficulty), { difficulties: omitValue(difficulties, difficulty) });
  }
  for (const tag of dietTags) {
    addFilter(capitalizeText(tag), { dietTags: omitValue(dietTags, tag) });
  }
  if (kcalRange[0] > 0 || kcalRange[1] < MAX_KCAL) {
    addFilter(formatKcalRange(kcalRange), { kcalRange: EMPTY_FILTERS.kcalRange });
  }
  if (minProteinG !== null) addFilter(`${minProteinG}+ g protein`, { minProteinG: null });
  return activeFilters;
}

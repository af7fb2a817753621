import { ALLERGEN_LABELS } from '../../domain/catalog/labels';
import { capitalizeText, formatList } from '../../domain/text/format-text';
import type { BackupData } from './backup-data';

export type Change = { label: string; summary: string; removesData: boolean };

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Compares the stored form, which has no undefined fields. Ignores the order of keys. */
function isSameJson(first: unknown, second: unknown): boolean {
  return (
    JSON.stringify(first) === JSON.stringify(second) ||
    JSON.stringify(first, sortObjectKeys) === JSON.stringify(second, sortObjectKeys)
  );
}

function compareItems<Item>(
  label: string,
  current: Item[],
  next: Item[],
  idField: keyof Item,
): Change | null {
  const currentById = new Map(current.map((item) => [item[idField], item]));
  const keptItems = next.filter((item) => currentById.has(item[idField]));
  const counts = {
    added: next.length - keptItems.length,
    changed: keptItems.filter((item) => !isSameJson(item, currentById.get(item[idField]))).length,
    removed: current.length - keptItems.length,
  };
  const summary = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([verb, count]) => `${count} ${verb}`)
    .join(', ');
  return summary === '' ? null : { label, summary, removesData: counts.removed > 0 };
}

/** Names each value, because an allergen that is no longer avoided must not go unnoticed. */
function compareChoices(label: string, current: string[], next: string[]): Change | null {
  const added = next.filter((value) => !current.includes(value));
  const removed = current.filter((value) => !next.includes(value));
  const summary = Object.entries({ added, removed })
    .filter(([, values]) => values.length > 0)
    .map(([verb, values]) => `${formatList(values).toLowerCase()} ${verb}`)
    .join('; ');
  if (summary === '') return null;
  return { label, summary: capitalizeText(summary), removesData: removed.length > 0 };
}

function compareValues(label: string, current: unknown, next: unknown): Change | null {
  return isSameJson(current, next) ? null : { label, summary: 'Replaced', removesData: false };
}

function listAllergenLabels({ settings }: BackupData): string[] {
  return settings.avoidedAllergens.map((allergen) => ALLERGEN_LABELS[allergen]);
}

function listOtherSettings({ settings }: BackupData): unknown[] {
  const { units, tempFirst, householdSize, readsStepsAloud, includesSubstitutes } = settings;
  return [units, tempFirst, householdSize, readsStepsAloud, includesSubstitutes];
}

/** What replacing `current` with `next` changes. Removals come first. */
export function describeChanges(current: BackupData, next: BackupData): Change[] {
  return [
    compareItems('Favorites', current.favorites.items, next.favorites.items, 'recipeId'),
    compareItems('Pantry', current.pantry.items, next.pantry.items, 'ingredientId'),
    compareItems('Shopping list', current.shoppingList.items, next.shoppingList.items, 'id'),
    compareItems('Planned meals', current.plan.entries, next.plan.entries, 'id'),
    compareItems(
      'Recipe notes and adjustments',
      current.recipePreferences.items,
      next.recipePreferences.items,
      'recipeId',
    ),
    compareItems(
      '“For You” history',
      current.deckHistory.items,
      next.deckHistory.items,
      'recipeId',
    ),
    compareChoices('Allergens to avoid', listAllergenLabels(current), listAllergenLabels(next)),
    compareChoices('Diets', current.settings.dietPrefs, next.settings.dietPrefs),
    compareValues('Daily targets', current.plan.targets, next.plan.targets),
    compareValues('My fryer', current.settings.fryer, next.settings.fryer),
    compareValues('Other settings', listOtherSettings(current), listOtherSettings(next)),
  ]
    .filter((change) => change !== null)
    .sort((a, b) => Number(b.removesData) - Number(a.removesData));
}

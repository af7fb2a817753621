import { MAX_PANTRY_ITEMS } from '../../domain/pantry/pantry-item';
import { parseTarget } from '../../domain/plan/parse-target';
import type { Targets } from '../../domain/plan/plan';
import { isCalendarDate } from '../../domain/plan/plan-dates';
import { parseItemName } from '../../domain/shopping/parse-item-name';
import type { BackupData } from './backup-data';

type Rule = { violation: string; isMet(data: BackupData): boolean };

function isUniqueBy<Item>(items: readonly Item[], field: keyof Item): boolean {
  return new Set(items.map((item) => item[field])).size === items.length;
}

function isValidTarget(targets: Targets, nutrient: keyof Targets): boolean {
  const result = parseTarget(nutrient, String(targets[nutrient] ?? ''));
  return result.status === 'valid' && result.value === targets[nutrient];
}

// Actions enforce these rules, and an import bypasses the actions. They are not in the store
// schemas, where a single violation would quarantine a whole store at launch.
const RULES: Rule[] = [
  {
    violation: 'its settings list a diet or an allergen twice',
    isMet: ({ settings }) =>
      [settings.dietPrefs, settings.avoidedAllergens].every(
        (values) => new Set<string>(values).size === values.length,
      ),
  },
  {
    violation: 'it lists a favorite twice',
    isMet: ({ favorites }) => isUniqueBy(favorites.items, 'recipeId'),
  },
  {
    violation: 'its “For You” history lists a recipe twice',
    isMet: ({ deckHistory }) => isUniqueBy(deckHistory.items, 'recipeId'),
  },
  {
    violation: 'it has two notes for one recipe',
    isMet: ({ recipePreferences }) => isUniqueBy(recipePreferences.items, 'recipeId'),
  },
  {
    violation: 'it holds two copies of one recipe',
    isMet: ({ retainedRecipes }) => isUniqueBy(retainedRecipes.items, 'id'),
  },
  {
    violation: `its pantry has more than ${MAX_PANTRY_ITEMS} items`,
    isMet: ({ pantry }) => pantry.items.length <= MAX_PANTRY_ITEMS,
  },
  {
    violation: 'its pantry lists an item twice',
    isMet: ({ pantry }) =>
      isUniqueBy(pantry.items, 'id') && isUniqueBy(pantry.items, 'ingredientId'),
  },
  {
    violation: 'its shopping list has the same line twice',
    isMet: ({ shoppingList }) =>
      isUniqueBy([...shoppingList.items, ...shoppingList.purchasedItems], 'id'),
  },
  {
    violation: 'its shopping list has a name that is blank or too long',
    isMet: ({ shoppingList }) =>
      shoppingList.items.every(
        ({ recipeId, name }) => recipeId !== null || parseItemName(name).status === 'valid',
      ),
  },
  {
    violation: 'its meal plan has the same entry twice',
    isMet: ({ plan }) => isUniqueBy(plan.entries, 'id'),
  },
  {
    violation: 'its meal plan has a date that doesn’t exist',
    isMet: ({ plan }) => plan.entries.every(({ date }) => isCalendarDate(date)),
  },
  {
    violation: 'its calorie or protein target is out of range',
    isMet: ({ plan }) =>
      isValidTarget(plan.targets, 'kcal') && isValidTarget(plan.targets, 'proteinG'),
  },
];

/** Describes the first rule that `data` violates, as a clause for the user. */
export function findRuleViolation(data: BackupData): string | undefined {
  return RULES.find((rule) => !rule.isMet(data))?.violation;
}

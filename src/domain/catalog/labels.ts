import { formatMinutes } from '../text/format-duration';
import type { Aisle, Allergen, Category } from './enums';
import type { Recipe } from './recipe';

export const CATEGORY_LABELS: Record<Category, string> = {
  chicken: 'Chicken',
  seafood: 'Seafood',
  meat: 'Beef, pork & lamb',
  vegetables: 'Vegetables',
  snacks: 'Snacks',
  breakfast: 'Breakfast',
  desserts: 'Desserts',
  other: 'Other',
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  gluten: 'gluten',
  crustaceans: 'crustaceans',
  eggs: 'eggs',
  fish: 'fish',
  peanuts: 'peanuts',
  soy: 'soy',
  milk: 'milk',
  nuts: 'tree nuts',
  celery: 'celery',
  mustard: 'mustard',
  sesame: 'sesame',
  sulfites: 'sulfites',
  lupin: 'lupin',
  molluscs: 'mollusks',
};

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Fruit & vegetables',
  bakery: 'Bakery',
  meat: 'Meat & poultry',
  seafood: 'Fish & seafood',
  dairy: 'Dairy, eggs & chilled',
  grains: 'Rice, pasta & grains',
  canned: 'Cans & jars',
  condiments: 'Oils & sauces',
  spices: 'Spices & seasonings',
  baking: 'Baking',
  snacks: 'Nuts & snacks',
  drinks: 'Drinks',
  frozen: 'Frozen',
  other: 'Other',
};

/** An unknown value is a dash, never 0. */
export function formatNutrient(value: number | null, unit: string): string {
  if (value === null) return '–';
  return value > 0 && value < 1 ? `<1 ${unit}` : `${Math.round(value)} ${unit}`;
}

/** Such as "27 min · 410 kcal". */
export function formatRecipeSummary({ totalMin, nutrition }: Recipe): string {
  const timeText = formatMinutes(totalMin);
  if (nutrition.kcal === null) return timeText;
  return `${timeText} · ${formatNutrient(nutrition.kcal, 'kcal')}`;
}

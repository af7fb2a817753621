export const CATEGORIES = [
  'chicken',
  'seafood',
  'meat',
  'vegetables',
  'snacks',
  'breakfast',
  'desserts',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const COURSES = ['main', 'side', 'snack', 'breakfast', 'dessert'] as const;
export type Course = (typeof COURSES)[number];

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const DIET_TAGS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten-free',
  'dairy-free',
  'low-carb',
  'high-protein',
] as const;
export type DietTag = (typeof DIET_TAGS)[number];

/** The 14 allergens of Regulation (EU) 1169/2011, Annex II. `nuts` means tree nuts. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulfites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** In the order of a typical route through a supermarket. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'seafood',
  'dairy',
  'grains',
  'canned',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'drinks',
  'frozen',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

/** Raw foods that have a minimum safe internal temperature. */
export const RAW_PROTEINS = ['poultry', 'ground-meat', 'whole-meat', 'seafood', 'egg'] as const;
export type RawProtein = (typeof RAW_PROTEINS)[number];

export const TURN_ACTIONS = ['shake', 'flip'] as const;
export type TurnAction = (typeof TURN_ACTIONS)[number];

import { createLazyComponent } from './lazy-loading';

/** Every screen except Discover. */
export const LAZY_SCREENS = {
  Recipe: createLazyComponent((bundle) => bundle.RecipeScreen),
  Search: createLazyComponent((bundle) => bundle.SearchScreen),
  Pantry: createLazyComponent((bundle) => bundle.PantryScreen),
  Matches: createLazyComponent((bundle) => bundle.MatchesScreen),
  Plan: createLazyComponent((bundle) => bundle.PlanScreen),
  PlanPicker: createLazyComponent((bundle) => bundle.PlanPickerScreen),
  ShoppingList: createLazyComponent((bundle) => bundle.ShoppingListScreen),
  Steps: createLazyComponent((bundle) => bundle.StepsScreen),
  CookMode: createLazyComponent((bundle) => bundle.CookModeScreen),
  Paywall: createLazyComponent((bundle) => bundle.PaywallScreen),
  Chart: createLazyComponent((bundle) => bundle.ChartScreen),
  Oven: createLazyComponent((bundle) => bundle.OvenScreen),
  Timer: createLazyComponent((bundle) => bundle.TimerScreen),
  Together: createLazyComponent((bundle) => bundle.TogetherScreen),
  Settings: createLazyComponent((bundle) => bundle.SettingsScreen),
  MyFryer: createLazyComponent((bundle) => bundle.MyFryerScreen),
  Privacy: createLazyComponent((bundle) => bundle.PrivacyScreen),
};

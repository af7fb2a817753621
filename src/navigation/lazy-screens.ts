import type { Catalog } from '../domain/catalog/catalog';
import { yieldToEventLoop } from '../state/yield-to-event-loop';
import { createLazyScreen } from './create-lazy-screen';

/** Every screen except Discover, in preload order. */
export const LAZY_SCREENS = {
  Recipe: createLazyScreen((bundle) => bundle.RecipeScreen),
  Search: createLazyScreen((bundle) => bundle.SearchScreen),
  Pantry: createLazyScreen((bundle) => bundle.PantryScreen),
  Matches: createLazyScreen((bundle) => bundle.MatchesScreen),
  Plan: createLazyScreen((bundle) => bundle.PlanScreen),
  PlanPicker: createLazyScreen((bundle) => bundle.PlanPickerScreen),
  ShoppingList: createLazyScreen((bundle) => bundle.ShoppingListScreen),
  Steps: createLazyScreen((bundle) => bundle.StepsScreen),
  CookMode: createLazyScreen((bundle) => bundle.CookModeScreen),
  Paywall: createLazyScreen((bundle) => bundle.PaywallScreen),
  Chart: createLazyScreen((bundle) => bundle.ChartScreen),
  Oven: createLazyScreen((bundle) => bundle.OvenScreen),
  Timer: createLazyScreen((bundle) => bundle.TimerScreen),
  Together: createLazyScreen((bundle) => bundle.TogetherScreen),
  Settings: createLazyScreen((bundle) => bundle.SettingsScreen),
  MyFryer: createLazyScreen((bundle) => bundle.MyFryerScreen),
  Privacy: createLazyScreen((bundle) => bundle.PrivacyScreen),
};

export async function preloadScreens(): Promise<void> {
  for (const screen of Object.values(LAZY_SCREENS)) {
    await yieldToEventLoop();
    await screen.preload();
  }
}

export async function preloadIndexes(catalog: Catalog): Promise<void> {
  const { buildCatalogIndexes } = await import('./lazy-bundle');
  await buildCatalogIndexes(catalog);
}

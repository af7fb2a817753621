import { createLazyScreen } from './create-lazy-screen';

/** Every screen except Discover, in preload order. */
export const LAZY_SCREENS = {
  Recipe: createLazyScreen(
    async () => (await import('../screens/recipe/recipe-screen')).RecipeScreen,
  ),
  Search: createLazyScreen(
    async () => (await import('../screens/search/search-screen')).SearchScreen,
  ),
  Pantry: createLazyScreen(
    async () => (await import('../screens/pantry/pantry-screen')).PantryScreen,
  ),
  Matches: createLazyScreen(
    async () => (await import('../screens/matches/matches-screen')).MatchesScreen,
  ),
  Plan: createLazyScreen(async () => (await import('../screens/plan/plan-screen')).PlanScreen),
  PlanPicker: createLazyScreen(
    async () => (await import('../screens/plan-picker/plan-picker-screen')).PlanPickerScreen,
  ),
  ShoppingList: createLazyScreen(
    async () => (await import('../screens/shopping-list/shopping-list-screen')).ShoppingListScreen,
  ),
  Steps: createLazyScreen(async () => (await import('../screens/steps/steps-screen')).StepsScreen),
  CookMode: createLazyScreen(
    async () => (await import('../screens/cook-mode/cook-mode-screen')).CookModeScreen,
  ),
  Paywall: createLazyScreen(
    async () => (await import('../screens/paywall/paywall-screen')).PaywallScreen,
  ),
  Chart: createLazyScreen(async () => (await import('../screens/chart/chart-screen')).ChartScreen),
  Oven: createLazyScreen(async () => (await import('../screens/oven/oven-screen')).OvenScreen),
  Timer: createLazyScreen(async () => (await import('../screens/timer/timer-screen')).TimerScreen),
  Together: createLazyScreen(
    async () => (await import('../screens/together/together-screen')).TogetherScreen,
  ),
  Settings: createLazyScreen(
    async () => (await import('../screens/settings/settings-screen')).SettingsScreen,
  ),
  MyFryer: createLazyScreen(
    async () => (await import('../screens/my-fryer/my-fryer-screen')).MyFryerScreen,
  ),
  Privacy: createLazyScreen(
    async () => (await import('../screens/privacy/privacy-screen')).PrivacyScreen,
  ),
};

export async function preloadScreens(): Promise<void> {
  for (const screen of Object.values(LAZY_SCREENS)) {
    // A screen whose preload fails is loaded again when it opens.
    await screen.preload().catch(() => {});
  }
}

// Everything that the first screen can paint without. Import it only with import(), and add no
// second entry: Metro moves the modules that two entries share into a script that start-up loads.
export { ChartScreen } from '../screens/chart/chart-screen';
export { CookModeScreen } from '../screens/cook-mode/cook-mode-screen';
export { CollectionGrid } from '../screens/discover/collection-grid';
export { SwipeCard } from '../screens/discover/swipe-card';
export { MatchesScreen } from '../screens/matches/matches-screen';
export { MyFryerScreen } from '../screens/my-fryer/my-fryer-screen';
export { OvenScreen } from '../screens/oven/oven-screen';
export { PantryScreen } from '../screens/pantry/pantry-screen';
export { PaywallScreen } from '../screens/paywall/paywall-screen';
export { PlanPickerScreen } from '../screens/plan-picker/plan-picker-screen';
export { PlanScreen } from '../screens/plan/plan-screen';
export { PrivacyScreen } from '../screens/privacy/privacy-screen';
export { RecipeScreen } from '../screens/recipe/recipe-screen';
export { SearchScreen } from '../screens/search/search-screen';
export { SettingsScreen } from '../screens/settings/settings-screen';
export { ShoppingListScreen } from '../screens/shopping-list/shopping-list-screen';
export { StepsScreen } from '../screens/steps/steps-screen';
export { TimerScreen } from '../screens/timer/timer-screen';
export { TogetherScreen } from '../screens/together/together-screen';
export { buildCatalogIndexes } from '../state/catalog/build-catalog-indexes';

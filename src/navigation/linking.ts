import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from './routes';

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['airfryerrecipe://'],
  config: {
    // Puts the tabs beneath a deep link, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          Search: 'search',
          PantryTab: {
            initialRouteName: 'Pantry',
            screens: { Pantry: 'pantry', Matches: 'matches' },
          },
          Plan: 'plan',
          List: 'list',
        },
      },
      Recipe: 'recipe/:recipeId',
      Steps: 'recipe/:recipeId/steps',
      CookMode: 'recipe/:recipeId/cook',
      Paywall: 'pro',
      PlanPicker: 'plan/:date/:slot',
      Chart: 'chart',
      Oven: 'oven',
      Timer: 'timer',
      Together: 'together',
      Settings: 'settings',
      MyFryer: 'settings/fryer',
      Privacy: 'privacy',
    },
  },
};

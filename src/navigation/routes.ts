import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  type NavigatorScreenParams,
  type ParamListBase,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { PaidFeature } from '../domain/entitlement/access';

export type PantryStackParams = { Pantry: undefined; Matches: undefined };

export type TabParams = {
  Discover: undefined;
  Search: undefined;
  PantryTab: NavigatorScreenParams<PantryStackParams> | undefined;
  Plan: undefined;
  List: undefined;
};

export type TabNavigation = Pick<
  BottomTabBarProps['navigation'],
  'emit' | 'getState' | 'navigate' | 'preload'
>;

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recipe: { recipeId: string };
  Steps: { recipeId: string };
  CookMode: { recipeId: string };
  Paywall: { feature?: PaidFeature } | undefined;
  PlanPicker: { date: string; slot: 'lunch' | 'dinner' };
  Chart: { foodId?: string } | undefined;
  Oven: undefined;
  Timer: undefined;
  Together: undefined;
  Settings: undefined;
  MyFryer: undefined;
  Privacy: undefined;
};

export function useAppNavigation<Params extends ParamListBase = RootStackParams>() {
  return useNavigation<NativeStackNavigationProp<Params>>();
}

/** A link can supply any value, so a screen must handle parameters that match nothing. */
export function useRouteParams<Name extends keyof RootStackParams>() {
  return useRoute<RouteProp<RootStackParams, Name>>().params as RootStackParams[Name];
}

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TimerAnnouncer } from '../containers/timers/timer-announcer';
import { TimerSheet } from '../containers/timers/timer-sheet';
import { STACK_OPTIONS } from '../device/views/covered-screens';
import { findInterruptedSession } from '../state/cooking/cook-session';
import { useApp } from '../state/use-app';
import { useColors } from '../ui/theme';
import { LAZY_SCREENS } from './lazy-screens';
import { LINKING } from './linking';
import type { RootStackParams } from './routes';
import { renderScreenLayout } from './screen-layout';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const app = useApp();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<RootStackParams>();

  function resumeCookMode() {
    const session = findInterruptedSession(app);
    const wasOpenedByLink = navigationRef.getCurrentRoute()?.name !== 'Discover';
    if (session && !wasOpenedByLink)
      navigationRef.navigate('CookMode', { recipeId: session.recipeId });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={resumeCookMode}
      linking={LINKING}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Recipe" component={LAZY_SCREENS.Recipe} />
        <Stack.Screen name="Steps" component={LAZY_SCREENS.Steps} />
        <Stack.Screen
          name="CookMode"
          component={LAZY_SCREENS.CookMode}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Paywall" component={LAZY_SCREENS.Paywall} />
        <Stack.Screen name="PlanPicker" component={LAZY_SCREENS.PlanPicker} />
        <Stack.Screen name="Chart" component={LAZY_SCREENS.Chart} />
        <Stack.Screen name="Oven" component={LAZY_SCREENS.Oven} />
        <Stack.Screen name="Timer" component={LAZY_SCREENS.Timer} />
        <Stack.Screen name="Together" component={LAZY_SCREENS.Together} />
        <Stack.Screen name="Settings" component={LAZY_SCREENS.Settings} />
        <Stack.Screen name="MyFryer" component={LAZY_SCREENS.MyFryer} />
        <Stack.Screen name="Privacy" component={LAZY_SCREENS.Privacy} />
      </Stack.Navigator>
      <TimerSheet />
      <TimerAnnouncer />
    </NavigationContainer>
  );
}

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from './containers/toast-host';
import { GestureRoot } from './device/views/gesture-root';
import { RootNavigator } from './navigation/root-navigator';
import type { Ports } from './ports/ports';
import { ConnectScreen } from './screens/connect/connect-screen';
import { createAppContext } from './state/app-context';
import { startApp } from './state/start-app';
import { AppReactContext } from './state/use-app';
import { AppErrorFallback } from './ui/error-notice';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS } from './ui/theme';
import { FONT_SOURCES } from './ui/typography';
import { WindowLayoutProvider } from './ui/window-layout';

/** A browser has no initial metrics, and the provider would render nothing until it has measured. */
const INITIAL_METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function createApp(ports: Ports): ComponentType {
  const app = createAppContext(ports);

  return function App() {
    useEffect(() => startApp(app), []);
    const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
    const catalogStatus = useStore(app.stores.catalog, (state) => state.status);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const status = areFontsLoaded || fontError ? catalogStatus : 'loading';
    // The splash screen stays up until the first view renders.
    if (status === 'loading') return null;

    return (
      <AppReactContext value={app}>
        <ColorsContext value={colors}>
          <GestureRoot style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.background }}>
            <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
              <WindowLayoutProvider>
                <StatusBar style="auto" />
                <ErrorBoundary FallbackComponent={AppErrorFallback}>
                  {status === 'ready' ? <RootNavigator /> : <ConnectScreen />}
                  <ToastHost />
                </ErrorBoundary>
              </WindowLayoutProvider>
            </SafeAreaProvider>
          </GestureRoot>
        </ColorsContext>
      </AppReactContext>
    );
  };
}

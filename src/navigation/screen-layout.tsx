import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen, ScreenScroll } from '../containers/screen';
import { HiddenWhileCovered } from '../device/views/covered-screens';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LAYOUT_STYLES } from '../ui/layout';
import { useAppNavigation } from './routes';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  const content = (
    <ScreenScroll>
      <EmptyState
        icon={TriangleExclamationPoint}
        title="This screen couldn’t open"
        message="Your saved data and timers are not affected."
      >
        <Button variant="primary" label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
      </EmptyState>
    </ScreenScroll>
  );
  // The error can come from Screen itself, which renders the timer tray.
  return (
    <ErrorBoundary fallback={<SafeAreaView style={LAYOUT_STYLES.fill}>{content}</SafeAreaView>}>
      <Screen title="Sorry">{content}</Screen>
    </ErrorBoundary>
  );
}

/** A screen that mounts out of view renders in slices that input can interrupt. */
function DeferredIfCovered({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, useIsFocused());
  return isMounted && children;
}

/** Confines a screen's render errors to that screen. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <HiddenWhileCovered>
      <ErrorBoundary FallbackComponent={ErrorFallback}>
        <DeferredIfCovered>{children}</DeferredIfCovered>
      </ErrorBoundary>
    </HiddenWhileCovered>
  );
}

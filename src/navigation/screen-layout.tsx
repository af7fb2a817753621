import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen, ScreenScroll } from '../containers/screen';
import { HiddenWhileCovered } from '../device/views/covered-screens';
import { ErrorNotice } from '../ui/error-notice';
import { LAYOUT_STYLES } from '../ui/layout';
import { useAppNavigation } from './routes';

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  const content = (
    <ScreenScroll>
      <ErrorNotice
        onRetry={resetErrorBoundary}
        onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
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

import TriangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { LAYOUT_STYLES } from './layout';

export function ErrorNotice({ onRetry, onGoBack }: { onRetry(): void; onGoBack?(): void }) {
  return (
    <EmptyState
      icon={TriangleExclamationPoint}
      title="This screen couldn’t open"
      message="Your saved data and timers are not affected."
    >
      <Button variant="primary" label="Try again" onPress={onRetry} />
      {onGoBack && <Button label="Go back" onPress={onGoBack} />}
    </EmptyState>
  );
}

/** Replaces the whole app after a render error outside any screen. */
export function AppErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <SafeAreaView style={LAYOUT_STYLES.fill}>
      <ErrorNotice onRetry={resetErrorBoundary} />
    </SafeAreaView>
  );
}

import { type ComponentType, lazy, Suspense, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { LAYOUT_STYLES } from '../ui/layout';
import { useColors } from '../ui/theme';

export type LazyScreen = ComponentType & { preload(): Promise<unknown> };

export function LoadingFallback() {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().accent} style={LAYOUT_STYLES.fill} />
  );
}

/**
 * Splits a screen out of the start-up bundle. React.lazy alone suspends even for a loaded module,
 * and React then holds the fallback for 300 ms, so a preloaded screen bypasses it.
 */
export function createLazyScreen(
  selectComponent: (bundle: typeof import('./lazy-bundle')) => ComponentType,
): LazyScreen {
  let loadedComponent: ComponentType | undefined;

  async function preload() {
    loadedComponent = selectComponent(await import('./lazy-bundle'));
    return { default: loadedComponent };
  }

  function Screen() {
    // React.lazy caches a rejection, so each mount gets its own and "Try again" loads again.
    // Suspense is inside, because a component that suspends on mount loses its state.
    const [Component] = useState(() => loadedComponent ?? lazy(preload));
    return (
      <Suspense fallback={<LoadingFallback />}>
        <Component />
      </Suspense>
    );
  }

  return Object.assign(Screen, { preload });
}

import { type ComponentType, lazy, Suspense, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { LoadingIndicator } from '../ui/loading-indicator';

type LazyBundle = typeof import('./lazy-bundle');

const bundleStore = createStore<{ bundle: LazyBundle | null }>(() => ({ bundle: null }));

export async function loadLazyBundle(): Promise<LazyBundle> {
  const bundle = bundleStore.getState().bundle ?? (await import('./lazy-bundle'));
  bundleStore.setState({ bundle });
  return bundle;
}

/** null until `loadLazyBundle` has succeeded. */
export function useLazyBundle(): LazyBundle | null {
  return useStore(bundleStore, (state) => state.bundle);
}

/**
 * Splits a component out of the start-up bundle. React.lazy alone suspends even for a loaded
 * module, and React then holds the fallback for 300 ms, so a loaded bundle bypasses it.
 */
export function createLazyComponent<Props extends object>(
  selectComponent: (bundle: LazyBundle) => ComponentType<Props>,
): ComponentType<Props> {
  function resolveComponent(): ComponentType<Props> {
    const { bundle } = bundleStore.getState();
    if (bundle) return selectComponent(bundle);
    return lazy(async () => ({ default: selectComponent(await loadLazyBundle()) }));
  }

  return function LazyComponent(props) {
    // React.lazy caches a rejection, so each mount gets its own and "Try again" loads again.
    // Suspense is inside, because a component that suspends on mount loses its state.
    const [Component] = useState(resolveComponent);
    return (
      <Suspense fallback={<LoadingIndicator />}>
        <Component {...props} />
      </Suspense>
    );
  };
}

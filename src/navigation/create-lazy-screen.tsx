import { type ComponentType, lazy, useState } from 'react';

export type LazyScreen = ComponentType & { preload(): Promise<unknown> };

/**
 * Splits a screen out of the start-up bundle. React.lazy alone suspends even for a loaded module,
 * and React then holds the fallback for 300 ms, so a preloaded screen bypasses it.
 */
export function createLazyScreen(loadComponent: () => Promise<ComponentType>): LazyScreen {
  let loadedComponent: ComponentType | undefined;

  async function preload() {
    loadedComponent = await loadComponent();
    return { default: loadedComponent };
  }

  const suspendingComponent = lazy(preload);

  function Screen() {
    const [Component] = useState(() => loadedComponent ?? suspendingComponent);
    return <Component />;
  }

  return Object.assign(Screen, { preload });
}

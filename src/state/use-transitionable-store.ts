import { useLayoutEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like `useStore`, but a change made inside `startTransition` renders as part of that transition. */
export function useTransitionableStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useLayoutEffect(() => {
    const copyState = () => setState(store.getState());
    // `store` can change between the render and this effect.
    copyState();
    return store.subscribe(copyState);
  }, [store]);
  return state;
}

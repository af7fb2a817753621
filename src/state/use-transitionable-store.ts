import { useLayoutEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like `useStore`, but a change made inside `startTransition` renders as part of that transition. */
export function useTransitionableStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useLayoutEffect(() => store.subscribe((nextState) => setState(nextState)), [store]);
  return state;
}

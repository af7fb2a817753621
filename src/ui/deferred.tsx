import { type ReactNode, useDeferredValue } from 'react';

/** Mounts and updates `children` just after the rest of the screen has responded to an input. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}

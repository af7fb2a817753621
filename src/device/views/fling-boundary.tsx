import type { ReactNode } from 'react';

/** On a phone, a pan gesture already consumes its touches. */
export function FlingBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}

import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children once the rest is on screen, for what would hold up the answer to a tap. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts its children in a background render, after the page around them is on screen. React
 * yields to input during such a render, so a long list causes no long task.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

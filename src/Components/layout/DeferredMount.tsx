import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts its children in a background render, after the page around them is on screen. FlashList
 * mounts and measures its first rows synchronously, so it gets a task of its own this way.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

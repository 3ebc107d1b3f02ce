import { useRef } from 'react';

/**
 * Closes a dialog, then runs the chosen action. Later calls do nothing: the dialog stays on the
 * screen until the next render, so a second tap in the same frame still reaches its buttons.
 */
export function useCloseThenRun(onClose: () => void): (action: () => void) => void {
  const hasRunRef = useRef(false);

  return action => {
    if (!hasRunRef.current) {
      hasRunRef.current = true;
      onClose();
      action();
    }
  };
}

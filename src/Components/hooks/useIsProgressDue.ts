import { useEffect, useState } from 'react';

const PROGRESS_DELAY_MILLISECONDS = 300;

/** True once the component has been mounted for long enough that its work should show progress. */
export function useIsProgressDue(): boolean {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PROGRESS_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);
  return isDue;
}

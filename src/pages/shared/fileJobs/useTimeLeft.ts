import { useEffect, useRef, useState } from 'react';
import type { Progress } from '../../../models/progress';
import { addSample, estimateSecondsLeft, formatTimeLeft, type ProgressSample } from './timeLeft';

/** The time left at the recent rate of progress, as text for users. Null until there is a rate. */
export function useTimeLeft({ completedCount, totalCount }: Progress): string | null {
  const samplesRef = useRef<ProgressSample[]>([]);
  const [text, setText] = useState<string | null>(null);
  useEffect(() => {
    // The time before the first progress is preparation, which says nothing about the rate.
    if (completedCount === 0) {
      return;
    }
    const sample = { completedCount, totalCount, timeMs: Date.now() };
    samplesRef.current = addSample(samplesRef.current, sample);
    const secondCount = estimateSecondsLeft(samplesRef.current);
    setText(secondCount === null ? null : formatTimeLeft(secondCount));
  }, [completedCount, totalCount]);
  return text;
}

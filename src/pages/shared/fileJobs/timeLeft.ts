import type { Progress } from '../../../models/progress';

export type ProgressSample = Progress & { timeMs: number };

/** Older samples are dropped, so that a slow start or a suspended app soon stops counting. */
const SAMPLE_WINDOW_MS = 10_000;
const MIN_SAMPLED_MS = 1000;
const SECONDS_STEP = 5;
const SECONDS_PER_MINUTE = 60;

export function addSample(samples: ProgressSample[], sample: ProgressSample): ProgressSample[] {
  return [...samples.filter(({ timeMs }) => sample.timeMs - timeMs <= SAMPLE_WINDOW_MS), sample];
}

/** Null until `samples` show a rate. */
export function estimateSecondsLeft(samples: ProgressSample[]): number | null {
  const first = samples[0];
  const last = samples[samples.length - 1];
  const elapsedMs = last.timeMs - first.timeMs;
  const advancedCount = last.completedCount - first.completedCount;
  if (elapsedMs < MIN_SAMPLED_MS || advancedCount <= 0) {
    return null;
  }
  return (((last.totalCount - last.completedCount) / advancedCount) * elapsedMs) / 1000;
}

/** For example "about 20 s left". It is coarse, so that the text changes rarely. */
export function formatTimeLeft(secondCount: number): string {
  const roundedCount = Math.ceil(secondCount / SECONDS_STEP) * SECONDS_STEP;
  if (roundedCount <= SECONDS_STEP) {
    return 'a few seconds left';
  }
  return roundedCount < SECONDS_PER_MINUTE
    ? `about ${roundedCount} s left`
    : `about ${Math.round(secondCount / SECONDS_PER_MINUTE)} min left`;
}

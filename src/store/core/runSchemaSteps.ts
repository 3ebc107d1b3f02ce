import type { ProgressReporter } from './defineTrackedQuery';

/**
 * Runs work whose steps the worker's schema pair keeps, so that every caller shares them. `runStep`
 * resolves to the number of steps. The caller's own task counts as one more, and does the steps that
 * an eviction has undone. It ends early when `reportProgress` throws.
 */
export async function runSchemaSteps(
  runStep: (stepIndex: number) => Promise<number>,
  reportProgress?: ProgressReporter,
): Promise<void> {
  let stepCount = 1;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    stepCount = await runStep(stepIndex);
    reportProgress?.(stepIndex + 1, stepCount + 1);
  }
}

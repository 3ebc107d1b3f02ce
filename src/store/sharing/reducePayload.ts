import { readContent } from '../../database/contentRepository';
import type { ExampleSource, ShownExampleResult } from '../../models/sharing';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';
import { runSlicedTask } from '../core/runSlicedTask';
import { runInPool } from '../jobs/runInPool';

/** Makes the minimal example of a stored payload, in as many worker tasks as it takes. */
export async function reducePayload(
  context: ThunkContext,
  { schemaPair, payloadSha, address }: ExampleSource,
  signal: AbortSignal,
  reportProgress: ProgressReporter,
): Promise<ShownExampleResult> {
  const bytes = await readContent(context.database, payloadSha);
  // After an abort, `workerContext` runs no task, so `context` releases the shared worker's work.
  const runReduction = (workerContext: ThunkContext): Promise<ShownExampleResult> =>
    runSlicedTask(
      context,
      { bytes, address },
      input => runSchemaTask(workerContext, schemaPair, 'continueReduction', input),
      fraction => reportProgress(fraction, 1),
    );
  reportProgress(0, 1);
  // Each slice replays the whole example at least once, and the first examples are the payload's size.
  return runInPool(context, runReduction, { signal, schemaPair, documentBytes: bytes.length });
}

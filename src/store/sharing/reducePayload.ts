import { readContent } from '../../database/contentRepository';
import type { ExampleSource, ShownExampleResult } from '../../models/sharing';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';
import { runSlicedTask } from '../core/runSlicedTask';

/** Makes the minimal example of a stored payload, in as many worker tasks as it takes. */
export async function reducePayload(
  context: ThunkContext,
  { schemaPair, payloadSha, address }: ExampleSource,
  reportProgress: ProgressReporter,
): Promise<ShownExampleResult> {
  const bytes = await readContent(context.database, payloadSha);
  reportProgress(0, 1);
  return runSlicedTask(
    context,
    { bytes, address },
    input => runSchemaTask(context, schemaPair, 'continueReduction', input),
    fraction => reportProgress(fraction, 1),
  );
}

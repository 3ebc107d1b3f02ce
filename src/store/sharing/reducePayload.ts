import { readContent } from '../../database/contentRepository';
import { PHASE_COUNT } from '../../engine/minimalExample/createMinimalExample';
import type { ExampleSource, ShownExampleResult } from '../../models/sharing';
import type { ReductionInput } from '../../worker/minimalExampleTasks';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaTask } from '../core/runSchemaTask';

/** Makes the minimal example of a stored payload, in as many worker tasks as it takes. */
export async function reducePayload(
  context: ThunkContext,
  { schemaPair, payloadSha, address }: ExampleSource,
  reportProgress: ProgressReporter,
): Promise<ShownExampleResult> {
  const reductionKey = context.idGenerator.generateId();
  const payloadBytes = await readContent(context.database, payloadSha);
  let bytes: Uint8Array | undefined = payloadBytes;
  let phaseIndex = 0;
  for (;;) {
    reportProgress(phaseIndex, PHASE_COUNT);
    const input: ReductionInput = { reductionKey, bytes, address };
    const output = await runSchemaTask(context, schemaPair, 'continueReduction', input);
    if (output.status === 'done') {
      return output.result;
    }
    bytes = output.status === 'missing' ? payloadBytes : undefined;
    phaseIndex = output.status === 'missing' ? 0 : output.phaseIndex;
  }
}

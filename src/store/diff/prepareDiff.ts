import type { FormattedDiff } from '../../engine/diff/rows/types';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaTask } from '../core/runSchemaTask';
import type { Job } from '../jobs/runJob';

/**
 * Compares the pair in several worker tasks, so that other tasks can run between them. It ends
 * early when `job.reportProgress` throws.
 */
export async function prepareDiff(
  context: ThunkContext,
  reference: SchemaPairReference,
  job?: Pick<Job, 'reportProgress'>,
): Promise<FormattedDiff> {
  let stepCount = 1;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    stepCount = await runSchemaTask(context, reference, 'runDiffStep', { stepIndex });
    job?.reportProgress(stepIndex + 1, stepCount + 1);
  }
  return runSchemaTask(context, reference, 'prepareDiffRows', {});
}

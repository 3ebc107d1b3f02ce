import type { FormattedDiff } from '../../engine/diff/rows/types';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { runSchemaSteps } from '../core/runSchemaSteps';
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
  await runSchemaSteps(
    stepIndex => runSchemaTask(context, reference, 'runDiffStep', { stepIndex }),
    job?.reportProgress,
  );
  return runSchemaTask(context, reference, 'prepareDiffRows', {});
}

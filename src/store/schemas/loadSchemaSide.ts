import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import type { ProgressReporter } from '../core/defineTrackedQuery';
import { runSchemaSteps } from '../core/runSchemaSteps';
import { runSchemaTask } from '../core/runSchemaTask';

/** Loads a saved side in several worker tasks. It ends early when `reportProgress` throws. */
export function loadSchemaSide(
  context: ThunkContext,
  reference: SchemaPairReference,
  side: SchemaSide,
  reportProgress: ProgressReporter,
): Promise<void> {
  return runSchemaSteps(
    stepIndex => runSchemaTask(context, reference, 'runLoadStep', { side, stepIndex }),
    reportProgress,
  );
}

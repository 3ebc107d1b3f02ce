import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';

export type { SchemaStatusSummary } from '../../worker/schemas/summarizeSchemaStatus';

/** The status of both sides, from the same load that the diff and the replay use. */
export const schemaStatusQuery = defineQuery(
  'schemaStatus',
  (reference: SchemaPairReference, { extra }) =>
    runSchemaTask(extra, reference, 'summarizeSides', {}),
);

import { SCHEMA_SIDES, type SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { throwIfAborted } from '../core/throwIfAborted';
import { loadSchemaSide } from './loadSchemaSide';

export type { SchemaStatusSummary } from '../../worker/schemas/summarizeSchemaStatus';

/** The status of both sides, from the same load that the diff and the replay use. */
export const schemaStatusQuery = defineQuery(
  'schemaStatus',
  async (reference: SchemaPairReference, { extra, signal }) => {
    for (const side of SCHEMA_SIDES) {
      await loadSchemaSide(extra, reference, side, () => throwIfAborted(signal));
    }
    return runSchemaTask(extra, reference, 'summarizeSides', {});
  },
);

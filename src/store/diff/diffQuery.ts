import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';

/** A phone shows the diff only in its own section, and a return to that should not compare again. */
const DIFF_RETENTION_SECONDS = 300;

export const diffQuery = defineQuery(
  'diff',
  (reference: SchemaPairReference, { extra }) => runSchemaTask(extra, reference, 'prepareDiff', {}),
  { keepUnusedDataFor: DIFF_RETENTION_SECONDS },
);

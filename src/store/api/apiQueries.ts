import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';

/** Null when the side is not a description. */
export const apiOutlineQuery = defineQuery(
  'apiOutline',
  ({ reference, side }: { reference: SchemaPairReference; side: SchemaSide }, { extra }) =>
    runSchemaTask(extra, reference, 'outlineSide', { side }),
);

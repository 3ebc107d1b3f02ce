import { readContent } from '../../database/contentRepository';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import { defineQuery } from '../core/queries';

export type { SchemaStatusSummary } from '../../worker/schemas/summarizeSchemaStatus';

type ReadSchemaStatusArguments = { sha256: string; schemaOptions: ProjectSchemaOptions };

export const schemaStatusQuery = defineQuery(
  'schemaStatus',
  async ({ sha256, schemaOptions }: ReadSchemaStatusArguments, { extra }) => {
    const bytes = await readContent(extra.database, sha256);
    return extra.engineWorker.runTask('compileStoredSchema', { bytes, schemaOptions });
  },
);

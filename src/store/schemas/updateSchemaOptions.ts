import {
  buildMarkReplayStale,
  buildUpdateSchemaOptions,
  readProject,
} from '../../database/projectRepository';
import { encodeSchemaOptions, type ProjectSchemaOptions } from '../../models/schemaOptions';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

export const updateSchemaOptions = createActionThunk(
  'schemas/updateSchemaOptions',
  ({ projectId, ...changes }: { projectId: string } & Partial<ProjectSchemaOptions>, api) =>
    runWrite(api, async () => {
      const { clock, database } = api.extra;
      const { schemaOptions } = await readProject(database, projectId);
      const updatedOptions = { ...schemaOptions, ...changes };
      if (encodeSchemaOptions(updatedOptions) !== encodeSchemaOptions(schemaOptions)) {
        await database.runBatch([
          buildUpdateSchemaOptions(projectId, updatedOptions),
          buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
        ]);
      }
    }),
);

import { readProject } from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import { findOptionsOffer } from './schemaOptionsOffer';

/** Resolves to the options that the schema `text` needs, or to null if the project's will do. */
export const readOptionsOffer = createActionThunk(
  'schemaImport/readOptionsOffer',
  ({ projectId, text }: { projectId: string; text: string }, api) =>
    runJob(api, { kind: 'readFiles', projectId }, async () => {
      const { database, engineWorker } = api.extra;
      const { schemaOptions } = await readProject(database, projectId);
      const summary = await engineWorker.runTask('summarizeImportedSchema', { text });
      return findOptionsOffer(schemaOptions, summary);
    }),
);

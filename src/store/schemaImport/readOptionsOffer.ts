import { readProject } from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runJob } from '../jobs/runJob';
import type { SideSource } from '../state/schemaImportTypes';
import { findOptionsOffer } from './schemaOptionsOffer';

/** Resolves to the options that the schema or description needs, or to null if the project's will do. */
export const readOptionsOffer = createActionThunk(
  'schemaImport/readOptionsOffer',
  ({ projectId, ...source }: { projectId: string } & SideSource, api) =>
    runJob(api, { kind: 'readFiles', projectId }, async () => {
      const { database, engineWorker } = api.extra;
      const { schemaOptions } = await readProject(database, projectId);
      if ('description' in source) {
        const { unknownKeywords } = source.description.summary;
        return findOptionsOffer(
          { ...schemaOptions, profile: 'full' },
          { unknownKeywords, needsFullProfile: true },
        );
      }
      const summary = await engineWorker.runTask('summarizeImportedSchema', { text: source.text });
      return findOptionsOffer(schemaOptions, summary);
    }),
);

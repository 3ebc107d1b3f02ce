import {
  buildMarkReplayStale,
  buildUpdateSchemaOptions,
  readProject,
} from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';

type SetAnnotationKeywordArguments = { projectId: string; keyword: string; isAnnotation: boolean };

/** Reads the list inside the write, so that two quick taps on different keywords both count. */
export const setAnnotationKeyword = createActionThunk(
  'schemas/setAnnotationKeyword',
  ({ projectId, keyword, isAnnotation }: SetAnnotationKeywordArguments, api) =>
    runWrite(api, async () => {
      const { clock, database } = api.extra;
      const { schemaOptions } = await readProject(database, projectId);
      if (schemaOptions.annotationKeywords.includes(keyword) === isAnnotation) {
        return;
      }
      const otherKeywords = schemaOptions.annotationKeywords.filter(other => other !== keyword);
      const annotationKeywords = isAnnotation ? [...otherKeywords, keyword] : otherKeywords;
      await database.runBatch([
        buildUpdateSchemaOptions(projectId, { ...schemaOptions, annotationKeywords }),
        buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
      ]);
    }),
);

import {
  buildMarkReplayStale,
  buildUpdateSchemaOptions,
  readProject,
} from '../../database/projectRepository';
import { encodeSchemaOptions, type ProjectSchemaOptions } from '../../models/schemaOptions';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';

/** Reads the options inside the write, so that two quick taps on different keywords both count. */
function writeSchemaOptions(
  api: ThunkApi,
  projectId: string,
  getChanges: (schemaOptions: ProjectSchemaOptions) => Partial<ProjectSchemaOptions>,
): Promise<void> {
  return runWrite(api, async () => {
    const { clock, database } = api.extra;
    const { schemaOptions } = await readProject(database, projectId);
    const updatedOptions = { ...schemaOptions, ...getChanges(schemaOptions) };
    if (encodeSchemaOptions(updatedOptions) !== encodeSchemaOptions(schemaOptions)) {
      await database.runBatch([
        buildUpdateSchemaOptions(projectId, updatedOptions),
        buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
      ]);
    }
  });
}

export const updateSchemaOptions = createActionThunk(
  'schemas/updateSchemaOptions',
  ({ projectId, ...changes }: { projectId: string } & Partial<ProjectSchemaOptions>, api) =>
    writeSchemaOptions(api, projectId, () => changes),
);

type SetAnnotationKeywordArguments = { projectId: string; keyword: string; isAnnotation: boolean };

export const setAnnotationKeyword = createActionThunk(
  'schemas/setAnnotationKeyword',
  ({ projectId, keyword, isAnnotation }: SetAnnotationKeywordArguments, api) =>
    writeSchemaOptions(api, projectId, ({ annotationKeywords }) => {
      const otherKeywords = annotationKeywords.filter(other => other !== keyword);
      return { annotationKeywords: isAnnotation ? [...otherKeywords, keyword] : otherKeywords };
    }),
);

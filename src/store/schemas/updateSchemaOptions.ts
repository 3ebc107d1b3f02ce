import {
  buildMarkReplayStale,
  buildUpdateSchemaOptions,
  readProject,
} from '../../database/projectRepository';
import { encodeSchemaOptions, type ProjectSchemaOptions } from '../../models/schemaOptions';
import type { SqlStatement } from '../../services/SqlDriver';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkContext } from '../core/createThunkContext';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';

type GetChanges = (schemaOptions: ProjectSchemaOptions) => Partial<ProjectSchemaOptions>;

/** The result is empty when the options would not change. */
export async function buildOptionChanges(
  { clock, database }: ThunkContext,
  projectId: string,
  getChanges: GetChanges,
): Promise<SqlStatement[]> {
  const { schemaOptions } = await readProject(database, projectId);
  const updatedOptions = { ...schemaOptions, ...getChanges(schemaOptions) };
  if (encodeSchemaOptions(updatedOptions) === encodeSchemaOptions(schemaOptions)) {
    return [];
  }
  return [
    buildUpdateSchemaOptions(projectId, updatedOptions),
    buildMarkReplayStale(projectId, clock.getIsoTimestamp()),
  ];
}

/** Reads the options inside the write, so that two quick taps on different keywords both count. */
function writeSchemaOptions(
  api: ThunkApi,
  projectId: string,
  getChanges: GetChanges,
): Promise<void> {
  return runWrite(api, async () => {
    const statements = await buildOptionChanges(api.extra, projectId, getChanges);
    if (statements.length > 0) {
      await api.extra.database.runBatch(statements);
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

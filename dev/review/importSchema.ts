import type { SchemaSide } from '../../src/engine/schema/types';
import { FailureError } from '../../src/models/failure';
import type { LocalFile } from '../../src/services/FileService';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { getPreselectedName } from '../../src/store/schemaImport/getPreselectedName';
import { importedSchemaQuery } from '../../src/store/schemaImport/importedSchemaQuery';
import { readSchemaFiles } from '../../src/store/schemaImport/readSchemaFiles';
import { replaceSchema } from '../../src/store/schemas/editSchemas';

type SchemaFile = { projectId: string; side: SchemaSide; file: LocalFile };

async function readSchemaText(store: AppStore, { projectId, file }: SchemaFile): Promise<string> {
  function createRefusal(reason: string): FailureError {
    return new FailureError({ code: 'invalidFile', fileName: file.name, reason });
  }

  const outcome = await store.dispatch(readSchemaFiles({ projectId, files: [file] })).unwrap();
  if (outcome.kind === 'document') {
    return outcome.text;
  }
  const name = getPreselectedName(outcome);
  if (name === null) {
    throw createRefusal('It has several components, and the app asks which one to import.');
  }
  const { importId } = outcome;
  const schema = await fetchQuery(store.dispatch, importedSchemaQuery, { importId, name });
  if (!schema.ok) {
    throw createRefusal(schema.problems.join(' '));
  }
  return schema.text;
}

/** Schema Bay's import, with the root or component that it preselects. */
export async function importSchema(store: AppStore, schemaFile: SchemaFile): Promise<void> {
  const { projectId, side } = schemaFile;
  const text = await readSchemaText(store, schemaFile);
  await store.dispatch(replaceSchema({ projectId, side, text })).unwrap();
}

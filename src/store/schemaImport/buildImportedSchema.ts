import { createQueryThunk } from '../core/createAppThunk';

/** Bundles the root file, or extracts the component, that `name` names. Nothing is stored. */
export const buildImportedSchema = createQueryThunk(
  'schemaImport/buildImportedSchema',
  (choice: { importId: string; name: string }, { extra }) =>
    extra.engineWorker.runTask('buildSchemaImport', choice),
);

import { defineQuery } from '../core/queries';

/** Bundles the root files, or extracts the component, that `names` lists. Nothing is stored. */
export const importedSchemaQuery = defineQuery(
  'importedSchema',
  (choice: { importId: string; names: string[] }, { extra }) =>
    extra.engineWorker.runTask('buildSchemaImport', choice),
);

import { defineQuery } from '../core/queries';

/** Bundles the root file, or extracts the component, that `name` names. Nothing is stored. */
export const importedSchemaQuery = defineQuery(
  'importedSchema',
  (choice: { importId: string; name: string }, { extra }) =>
    extra.engineWorker.runTask('buildSchemaImport', choice),
);

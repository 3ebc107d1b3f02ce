import { createAppThunk } from '../core/createAppThunk';

/** Frees the files that the worker holds, once no page can choose among them any more. */
export const releaseSchemaImports = createAppThunk(
  'schemaImport/releaseSchemaImports',
  (_argument: void, { extra }) =>
    extra.engineWorker.runTask('retainSchemaImports', { importIds: [] }),
);

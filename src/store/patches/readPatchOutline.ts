import { readContent } from '../../database/contentRepository';
import { createQueryThunk } from '../core/createAppThunk';

/** The first operation of a stored patch and the number of its operations, to name a run. */
export const readPatchOutline = createQueryThunk(
  'patches/readPatchOutline',
  async ({ patchSha }: { patchSha: string }, { extra }) =>
    extra.engineWorker.runTask('outlinePatch', await readContent(extra.database, patchSha)),
);

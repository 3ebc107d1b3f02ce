import { readContent } from '../../database/contentRepository';
import { listClassifiedTargets } from '../../database/patchRunRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { createQueryThunk } from '../core/createAppThunk';

export const readPatchTargets = createQueryThunk(
  'patches/readPatchTargets',
  (address: RunAddress, { extra }) => listClassifiedTargets(extra.database, address),
);

export const readTargetOperations = createQueryThunk(
  'patches/readTargetOperations',
  async ({ operationsSha }: { operationsSha: string }, { extra }) =>
    extra.engineWorker.runTask(
      'summarizeStoredOperations',
      await readContent(extra.database, operationsSha),
    ),
);

import { readContent } from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import { listPatchTargets } from '../../database/patchRunRepository';
import { listPayloads } from '../../database/payloadRepository';
import type { RunAddress } from '../../database/replayRunRepository';
import { createQueryThunk } from '../createAppThunk';
import { classifyTargets, type ClassifiedTarget } from './classifyTargets';

export async function readClassifiedTargets(
  database: Database,
  address: RunAddress,
): Promise<ClassifiedTarget[]> {
  const targets = await listPatchTargets(database, address);
  return classifyTargets(targets, await listPayloads(database, address.projectId));
}

export const readPatchTargets = createQueryThunk(
  'patches/readPatchTargets',
  (address: RunAddress, { extra }) => listPatchTargets(extra.database, address),
);

export const readTargetOperations = createQueryThunk(
  'patches/readTargetOperations',
  async ({ operationsSha }: { operationsSha: string }, { extra }) =>
    extra.engineWorker.runTask(
      'summarizeStoredOperations',
      await readContent(extra.database, operationsSha),
    ),
);

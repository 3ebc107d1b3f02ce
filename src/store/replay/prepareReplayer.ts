import type { ReplayRun } from '../../models/replay';
import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { readSchemaPair } from '../schemas/readSchemaPair';

/** Compiles both schemas in the worker. Tasks then find the replayer by `replayerKey`. */
export async function prepareReplayer(
  { database, engineWorker }: ThunkContext,
  reference: SchemaPairReference,
): Promise<{ replayerKey: string; unsupported: ReplayRun['unsupported'] }> {
  const replayerKey = getSchemaPairKey(reference);
  const schemas = await readSchemaPair(database, reference);
  const unsupported = await engineWorker.runTask('prepareReplayer', { replayerKey, schemas });
  return { replayerKey, unsupported };
}

import { getSchemaPairKey, type SchemaPairReference } from '../../models/schema';
import type { ThunkContext } from '../core/createThunkContext';
import { readSchemaPair } from '../schemas/readSchemaPair';
import type { FormattedDiff } from './types';

/** Compares the schemas in the worker. Tasks then find the comparison by `getSchemaPairKey`. */
export async function prepareDiff(
  { database, engineWorker }: ThunkContext,
  reference: SchemaPairReference,
): Promise<FormattedDiff> {
  const schemas = await readSchemaPair(database, reference);
  return engineWorker.runTask('prepareDiff', { diffKey: getSchemaPairKey(reference), schemas });
}

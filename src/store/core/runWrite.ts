import type { Table } from '../../database/tables';
import { queryApi } from '../state/queryApi';
import type { ThunkApi } from './types';

/** Removes the unused results that depend on `tables`, and waits until the others are read again. */
async function refetchQueries(
  { dispatch, getState, extra }: ThunkApi,
  tables: Table[],
): Promise<void> {
  // An entry has no tags until its first read ends, and that read may precede the write.
  await extra.workspaceSubscription;
  const { getRunningQueriesThunk, invalidateTags, selectInvalidatedBy } = queryApi.util;
  const entries = selectInvalidatedBy(getState(), [...tables, 'Workspace']);
  const cacheKeys = new Set(entries.map(entry => entry.queryCacheKey));
  const listRefetches = (): Promise<unknown>[] =>
    dispatch(getRunningQueriesThunk()).filter(query => cacheKeys.has(query.queryCacheKey));

  dispatch(invalidateTags(tables));
  // The workspace is assembled from cached parts, so the outdated ones have to be removed first.
  dispatch(invalidateTags(['Workspace']));
  // A query that was running already starts again when it ends.
  while (listRefetches().length > 0) {
    await Promise.all(listRefetches());
  }
}

/**
 * Runs `work` after every earlier write, so that what it reads still holds when it writes, and
 * then refetches the queries of the tables that it wrote. `work` makes its change visible in one
 * batch. Do not nest calls. `onRefetched` runs before the next write starts.
 */
export function runWrite<Result>(
  api: ThunkApi,
  work: () => Promise<Result>,
  onRefetched?: () => void,
): Promise<Result> {
  const { cleanupLock, database, writeQueue } = api.extra;
  return cleanupLock.holdWhile(() =>
    writeQueue.runExclusive(async () => {
      // Between writes, batches only stage or clean up rows that no query sees.
      database.takeWrittenTables();
      const result = await work();
      await refetchQueries(api, database.takeWrittenTables());
      onRefetched?.();
      return result;
    }),
  );
}

import { listUnmatchedReasons } from '../../database/replayResultRepository';
import {
  listRunOperations,
  listSelectedChanges,
  type RunAddress,
} from '../../database/replayRunRepository';
import { defineQuery } from '../core/queries';

export const runOperationsQuery = defineQuery('runOperations', (run: RunAddress, { extra }) =>
  listRunOperations(extra.database, run),
);

export const selectedChangesQuery = defineQuery(
  'selectedChanges',
  ({ entryIndexes, ...run }: RunAddress & { entryIndexes: number[] }, { extra }) =>
    listSelectedChanges(extra.database, run, entryIndexes),
);

export const unmatchedReasonsQuery = defineQuery('unmatchedReasons', (run: RunAddress, { extra }) =>
  listUnmatchedReasons(extra.database, run),
);

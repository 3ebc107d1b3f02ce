import { readLatestReplayRun } from '../../src/database/replayRunRepository';
import { getOutcome } from '../../src/models/outcome';
import type { ScanSummary } from '../../src/models/scan';
import type { LocalFile } from '../../src/services/FileService';
import type { AppStore } from '../../src/store/createAppStore';
import { startScan } from '../../src/store/scans/startScan';
import { readPreselectedOptions } from './addPayloads';

/** Scan a file, with the preselected options. Null for schemas for which the app offers no scan. */
export async function scanFile(
  store: AppStore,
  projectId: string,
  file: LocalFile,
): Promise<ScanSummary | null> {
  const run = await store.dispatch((_dispatch, _getState, { database }) =>
    readLatestReplayRun(database, projectId),
  );
  if (run !== null && getOutcome(run).kind === 'not_checked') {
    return null;
  }
  const options = await readPreselectedOptions(store, projectId);
  return store.dispatch(startScan({ projectId, file, options, assignment: null })).unwrap();
}

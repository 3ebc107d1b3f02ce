import { compareRuns } from '../../src/models/compareRuns';
import { fetchQuery } from '../../src/store/core/queries';
import type { AppStore } from '../../src/store/createAppStore';
import { runContentsQuery, runHistoryQuery } from '../../src/store/replay/runHistory';
import { getWorkspace } from './startStore';

/** The open project's runs from the newest, with their contents. Through the cache. */
export async function readRunHistory(store: AppStore) {
  const projectId = getWorkspace(store).project.id;
  const records = await fetchQuery(store.dispatch, runHistoryQuery, projectId);
  return Promise.all(
    records.map(async record => ({
      ...record,
      ...(await fetchQuery(store.dispatch, runContentsQuery, { projectId, runId: record.id })),
    })),
  );
}

export async function compareLastRuns(store: AppStore) {
  const [latest, previous] = await readRunHistory(store);
  return compareRuns(previous, latest);
}

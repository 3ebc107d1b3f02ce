import { skipToken } from '@reduxjs/toolkit/query/react';
import { createSelector } from '@reduxjs/toolkit';
import type { Database } from '../../database/createDatabase';
import { listDrafts } from '../../database/draftRepository';
import { listPayloads } from '../../database/payloadRepository';
import { PROJECT_SUMMARY_TABLES, readProject } from '../../database/projectRepository';
import { readLatestReplay } from '../../database/readLatestReplay';
import { readReview } from '../../database/reviewRepository';
import { readScan } from '../../database/scanRepository';
import { readSchemas } from '../../database/schemaRepository';
import { countSnapshots } from '../../database/snapshotRepository';
import type { Table } from '../../database/tables';
import { FailureError } from '../../models/failure';
import type { Workspace } from '../../models/workspace';
import { type AppQuery, defineQuery, fetchQuery, getLoadState } from '../core/queries';
import type { RootState } from '../core/types';
import { addStoredDrafts } from '../state/draftsSlice';
import { selectOpenProjectId } from '../state/openProjectSlice';

/** A part stays in the cache until one of `tables` is written or the project is closed. */
function definePart<Value>(
  name: string,
  readPart: (database: Database, projectId: string) => Promise<Value>,
  tables: Table[],
): AppQuery<Value, string> {
  return defineQuery(name, (projectId: string, { extra }) => readPart(extra.database, projectId), {
    tags: tables,
    keepUnusedDataFor: Infinity,
  });
}

const projectQuery = definePart('project', readProject, PROJECT_SUMMARY_TABLES);
const payloadsQuery = definePart('payloads', listPayloads, ['Payload']);
const schemasQuery = definePart('schemas', readSchemas, ['Schema']);
export const replayQuery = definePart('replay', readLatestReplay, [
  'ReplayRun',
  'ReplayResult',
  'ReplayCause',
]);
const reviewQuery = definePart('review', readReview, ['Review']);
const scanQuery = definePart('scan', readScan, ['Scan']);
const snapshotCountQuery = definePart('snapshotCount', countSnapshots, ['Snapshot']);

/** Fills the drafts slice when a project is opened. From then on the slice is ahead of the table. */
const storedDraftsQuery = defineQuery(
  'storedDrafts',
  async (projectId: string, { dispatch, extra }) => {
    dispatch(addStoredDrafts(await listDrafts(extra.database, projectId)));
    return null;
  },
  { keepUnusedDataFor: Infinity },
);

/**
 * Only the parts that a write changed are read again, and the others keep their identity. They
 * reach the pages in one cache entry, so that no screen shows an outcome beside later inputs.
 */
export const workspaceQuery = defineQuery(
  'workspace',
  async (projectId: string, { dispatch }): Promise<Workspace> => {
    // The queries are queued together, so no write can come between them.
    const [project, payloads, schemas, replay, review, scan, snapshotCount] = await Promise.all([
      fetchQuery(dispatch, projectQuery, projectId),
      fetchQuery(dispatch, payloadsQuery, projectId),
      fetchQuery(dispatch, schemasQuery, projectId),
      fetchQuery(dispatch, replayQuery, projectId),
      fetchQuery(dispatch, reviewQuery, projectId),
      fetchQuery(dispatch, scanQuery, projectId),
      fetchQuery(dispatch, snapshotCountQuery, projectId),
      fetchQuery(dispatch, storedDraftsQuery, projectId),
    ]);
    return { project, payloads, schemas, replay, review, scan, snapshotCount };
  },
  { tags: ['Workspace'] },
);

/** `select` creates a selector, so it is called once for each project. */
const selectEntrySelector = createSelector([selectOpenProjectId], projectId =>
  workspaceQuery.select(projectId ?? skipToken),
);

export const selectWorkspaceState = createSelector(
  [(state: RootState) => selectEntrySelector(state)(state)],
  entry => getLoadState(entry),
);

/** The open project, or null unless it is loaded. */
export function selectWorkspace(state: RootState): Workspace | null {
  const loadState = selectWorkspaceState(state);
  return loadState.status === 'ready' ? loadState.value : null;
}

/** For code that runs only while a project is shown. */
export function selectLoadedWorkspace(state: RootState): Workspace {
  const workspace = selectWorkspace(state);
  if (workspace === null) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return workspace;
}

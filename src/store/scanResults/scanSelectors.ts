import { createSelector } from '@reduxjs/toolkit';
import type { ScanSummary } from '../../models/scan';
import { getSchemaPairReference } from '../../models/schema';
import { type FullScan, getMatchingScan } from '../../models/storedScan';
import type { RootState } from '../core/types';
import { selectWorkspace } from '../workspace/workspaceQuery';

/** The open project's scan, while it is of the saved schemas and their options. */
export function selectCurrentScan(state: RootState): FullScan | null {
  const workspace = selectWorkspace(state);
  if (workspace === null) {
    return null;
  }
  const { scan, schemas, project } = workspace;
  return getMatchingScan(scan, getSchemaPairReference(schemas, project.schemaOptions));
}

/** The open project's scan, while it is of the schemas of the latest run, stale or not. */
export function selectRunScan(state: RootState): FullScan | null {
  const workspace = selectWorkspace(state);
  return workspace?.replay ? getMatchingScan(workspace.scan, workspace.replay.run) : null;
}

/** The open project's scan. Null without one, and for one that a package left out. */
export const selectStoredScan = createSelector(
  [(state: RootState) => selectWorkspace(state)?.scan?.summary, selectCurrentScan],
  (summary, currentScan): { summary: ScanSummary; isOutdated: boolean } | null =>
    summary ? { summary, isOutdated: currentScan === null } : null,
);

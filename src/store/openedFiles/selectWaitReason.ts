import type { SchemaSide } from '../../engine/schema/types';
import { SCHEMA_SIDES } from '../../models/schema';
import type { RootState } from '../core/types';
import { selectComparison } from '../state/comparisonSlice';
import { selectForegroundJob } from '../state/jobsSlice';
import { selectDetailEntries, selectLocation } from '../state/navigationSlice';

export type WaitReason = 'job' | 'unfinishedImport';

/** The work that an opened file would interrupt, or null when its flow can start. */
export function selectWaitReason(state: RootState): WaitReason | null {
  if (selectForegroundJob(state) !== undefined) {
    return 'job';
  }
  const isImportOpen = selectDetailEntries(state).some(({ detail }) =>
    ['captureImport', 'scanSetup', 'migrationSetup', 'schemaImport'].includes(detail.kind),
  );
  const isComparisonOpen = selectLocation(state).screen === 'comparison';
  return isImportOpen || isComparisonOpen ? 'unfinishedImport' : null;
}

/** The side that an opened description fills, if Compare two versions is waiting for one. */
export function selectAwaitedSide(state: RootState): SchemaSide | null {
  const { screen, comparisonSteps } = selectLocation(state);
  const { sides } = selectComparison(state);
  const isAwaiting =
    screen === 'comparison' &&
    comparisonSteps.length === 0 &&
    selectForegroundJob(state) === undefined;
  return (isAwaiting && SCHEMA_SIDES.find(side => sides[side] === null)) || null;
}

import type { RootState } from '../core/types';
import { selectForegroundJob } from '../state/jobsSlice';
import { selectDetailEntries, selectLocation } from '../state/navigationSlice';

export type WaitReason = 'job' | 'unfinishedImport';

/** The work that an opened file would interrupt, or null when its flow can start. */
export function selectWaitReason(state: RootState): WaitReason | null {
  if (selectForegroundJob(state) !== undefined) {
    return 'job';
  }
  const isImportOpen = selectDetailEntries(state).some(
    ({ detail }) => detail.kind === 'captureImport' || detail.kind === 'schemaImport',
  );
  const isComparisonOpen = selectLocation(state).screen === 'comparison';
  return isImportOpen || isComparisonOpen ? 'unfinishedImport' : null;
}

import { selectForegroundJob } from '../jobs/jobsSlice';
import { selectDetailEntries, selectHasUnsavedPage } from '../navigation/navigationSlice';
import type { RootState } from '../types';

export type WaitReason = 'job' | 'unsavedText' | 'unfinishedImport';

/** The work that an opened file would interrupt, or null when its flow can start. */
export function selectWaitReason(state: RootState): WaitReason | null {
  if (selectForegroundJob(state) !== undefined) {
    return 'job';
  }
  if (selectHasUnsavedPage(state)) {
    return 'unsavedText';
  }
  const isImportOpen = selectDetailEntries(state).some(
    ({ detail }) => detail.kind === 'captureImport' || detail.kind === 'schemaImport',
  );
  return isImportOpen ? 'unfinishedImport' : null;
}

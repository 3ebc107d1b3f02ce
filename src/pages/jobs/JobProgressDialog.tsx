import type { ReactElement } from 'react';
import { Button } from '../../Components/controls/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import { ProgressBar } from '../../Components/feedback/ProgressBar';
import { formatNameList } from '../../Components/formatters/formatNameList';
import { Text } from '../../Components/primitives/Text';
import { NO_PROGRESS } from '../../models/progress';
import { useAppDispatch } from '../../store/hooks';
import { cancelJob } from '../../store/jobs/cancelJob';
import type { JobKind, JobState } from '../../store/state/jobsSlice';

const JOB_TITLES: Record<JobKind, string> = {
  replay: 'Replaying',
  scan: 'Scanning',
  migrateFile: 'Migrating the file',
  copyFiles: 'Copying files',
  readFiles: 'Reading files',
  importPayloads: 'Importing payloads',
  savePayload: 'Saving the payload',
  createComparison: 'Creating the project',
  previewRepairs: 'Checking payloads',
  repairPayloads: 'Fixing payloads',
  inferSchema: 'Inferring a schema',
  draftRecipe: 'Drafting steps',
  dryRun: 'Running the dry run',
  applyPatch: 'Applying the patch',
  applyInverse: 'Applying the inverse',
  exportFiles: 'Exporting files',
  exportReport: 'Exporting the report',
  exportCopy: 'Writing the copy',
  savePackage: 'Saving the package',
  openPackage: 'Opening the package',
};

function describeProgress({ progress, isCancellable }: JobState): string {
  if (!isCancellable) {
    return 'Finishing…';
  }
  if (progress === null || progress.totalCount === 0) {
    return 'Preparing…';
  }
  return `${Math.floor((100 * progress.completedCount) / progress.totalCount)}% done`;
}

export function JobProgressDialog({ job }: { job: JobState }): ReactElement {
  const dispatch = useAppDispatch();
  const title = JOB_TITLES[job.kind];
  const cancelWork = (): void => dispatch(cancelJob(job.id));
  return (
    <Dialog
      title={title}
      message={job.fileNames && formatNameList(job.fileNames)}
      isDismissible={false}
      onClose={cancelWork}
      footer={
        <Button
          variant="secondary"
          label="Cancel"
          isDisabled={!job.isCancellable}
          onPress={cancelWork}
        />
      }
    >
      <ProgressBar label={title} progress={job.progress ?? NO_PROGRESS} />
      <Text variant="caption" color="textSecondary" hasTabularFigures>
        {describeProgress(job)}
      </Text>
    </Dialog>
  );
}

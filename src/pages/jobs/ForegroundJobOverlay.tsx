import type { ReactElement } from 'react';
import { InputBlocker } from '../../Components/dialogs/InputBlocker';
import { useIsProgressDue } from '../../Components/hooks/useIsProgressDue';
import { useAppSelector } from '../../store/hooks';
import { selectForegroundJob, type JobState } from '../../store/state/jobsSlice';
import { JobProgressDialog } from './JobProgressDialog';

function RunningJobOverlay({ job }: { job: JobState }): ReactElement {
  const isDialogDue = useIsProgressDue();
  return isDialogDue ? <JobProgressDialog job={job} /> : <InputBlocker />;
}

/** Blocks input as soon as a foreground job starts, and shows its progress if it takes long. */
export function ForegroundJobOverlay(): ReactElement | null {
  const job = useAppSelector(selectForegroundJob);
  return job ? <RunningJobOverlay job={job} /> : null;
}

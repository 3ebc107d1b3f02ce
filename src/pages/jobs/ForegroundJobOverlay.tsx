import { useEffect, useState, type ReactElement } from 'react';
import { InputBlocker } from '../../Components/dialogs/InputBlocker';
import { useAppSelector } from '../../store/hooks';
import { selectForegroundJob, type JobState } from '../../store/state/jobsSlice';
import { JobProgressDialog } from './JobProgressDialog';

const DIALOG_DELAY_MILLISECONDS = 300;

function RunningJobOverlay({ job }: { job: JobState }): ReactElement {
  const [isDialogDue, setIsDialogDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDialogDue(true), DIALOG_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);
  return isDialogDue ? <JobProgressDialog job={job} /> : <InputBlocker />;
}

/** Blocks input as soon as a foreground job starts, and shows its progress if it takes long. */
export function ForegroundJobOverlay(): ReactElement | null {
  const job = useAppSelector(selectForegroundJob);
  return job ? <RunningJobOverlay job={job} /> : null;
}

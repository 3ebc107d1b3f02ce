import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Progress } from '../../models/progress';

export type JobKind =
  | 'replay'
  | 'scan'
  | 'migrateFile'
  | 'copyFiles'
  | 'readFiles'
  | 'importPayloads'
  | 'savePayload'
  | 'createComparison'
  | 'previewRepairs'
  | 'repairPayloads'
  | 'inferSchema'
  | 'draftRecipe'
  | 'dryRun'
  | 'applyPatch'
  | 'applyInverse'
  | 'exportFiles'
  | 'exportReport'
  | 'exportCopy'
  | 'savePackage'
  | 'openPackage';

export type JobDescription = {
  kind: JobKind;
  projectId: string | null;
  /** The files that the progress dialog names. */
  fileNames?: string[];
};

export type JobState = JobDescription & {
  id: string;
  /** Null until the total is known. */
  progress: Progress | null;
  /** Set while `progress` counts the steps of a comparison instead of the job's items. */
  stage?: 'comparing';
  /** False once the final batch has been sent. */
  isCancellable: boolean;
};

/** These run while the user keeps working. Every other kind blocks the screen. */
const BACKGROUND_KINDS: JobKind[] = ['replay', 'scan', 'migrateFile'];

const initialState: JobState[] = [];

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    addJob(jobs, { payload }: PayloadAction<JobDescription & { id: string }>) {
      jobs.push({ ...payload, progress: null, isCancellable: true });
    },
    updateJob: (jobs, { payload }: PayloadAction<Pick<JobState, 'id'> & Partial<JobState>>) =>
      jobs.map(job => (job.id === payload.id ? { ...job, ...payload } : job)),
    removeJob: (jobs, { payload: jobId }: PayloadAction<string>) =>
      jobs.filter(job => job.id !== jobId),
  },
  selectors: {
    selectJobs: jobs => jobs,
    selectForegroundJob: jobs => jobs.find(job => !BACKGROUND_KINDS.includes(job.kind)),
    selectReplayJob: (jobs, projectId: string) =>
      jobs.find(job => job.kind === 'replay' && job.projectId === projectId),
  },
});

export const { addJob, updateJob, removeJob } = jobsSlice.actions;
export const { selectJobs, selectForegroundJob, selectReplayJob } = jobsSlice.selectors;

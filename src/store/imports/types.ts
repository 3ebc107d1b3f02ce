import type { SkipGroup } from '../../formats/capture/skippedItems';
import type { CaptureOptions } from '../../formats/capture/types';
import type { LocalFile } from '../../services/FileService';
import type { Job } from '../jobs/runJob';

export type FileSelection = { projectId: string; files: LocalFile[] };

export type CaptureSelection = FileSelection & { options: CaptureOptions };

export type ImportSummary = {
  payloadCount: number;
  /** How many of the `payloadCount` payloads do not parse. */
  parseErrorCount: number;
  skipGroups: SkipGroup[];
};

/** The part of a Job that reading needs. */
export type ProgressMonitor = Pick<Job, 'throwIfCancelled' | 'reportProgress'>;

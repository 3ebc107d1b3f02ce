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
  /** Payloads with the text of an earlier one or a stored one, whether or not they are skipped. */
  duplicateCount: number;
  skipGroups: SkipGroup[];
};

/** With `needsPreview`, a file is a capture: nothing was stored, and the copies still exist. */
export type FileImportResult =
  ({ status: 'imported' } & ImportSummary) | { status: 'needsPreview' };

/** The part of a Job that reading needs. */
export type ProgressMonitor = Pick<Job, 'throwIfCancelled' | 'reportProgress'>;

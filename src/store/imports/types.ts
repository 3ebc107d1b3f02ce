import type { SkipGroup } from '../../models/skippedItems';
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
  /** Only a capture import converts files. */
  convertedFileNames?: string[];
};

/** With `needsPreview`, the files go to `importCapture`: nothing was stored, and the copies remain. */
export type FileImportResult =
  ({ status: 'imported' } & ImportSummary) | { status: 'needsPreview' };

/** The part of a Job that reading needs. */
export type ProgressMonitor = Pick<Job, 'signal' | 'throwIfCancelled' | 'reportProgress'>;

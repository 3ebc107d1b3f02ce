import type { Failure } from '../../models/failure';
import type { ImportChoices } from '../../worker/schemas/types';

export type { BuildFailure, BuiltSchema } from '../../worker/schemas/types';

/** An import that waits for the user's choice. The worker holds its text under `importId`. */
export type PendingImport = ImportChoices & {
  importId: string;
  /** The size of every file that has been read, uncompressed. */
  sizeBytes: number;
  /** Why each skipped file was skipped. */
  skippedFiles: Failure[];
};

export type ImportOutcome = PendingImport | { kind: 'document'; fileName: string; text: string };

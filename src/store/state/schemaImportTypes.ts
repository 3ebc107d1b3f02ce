import type { Failure } from '../../models/failure';
import type { ImportChoices } from '../../worker/schemas/types';

export type { KeywordHazard } from '../../worker/schemas/findKeywordHazard';
export type { ApiSummary } from '../../worker/schemas/ImportedApi';
export type { UnknownKeyword } from '../../worker/schemas/listUnknownKeywords';
export type { TrafficMatch, UnmatchedGroup } from '../../worker/schemas/matchTraffic';
export type { SchemaSummary } from '../../worker/schemas/summarizeSchemaText';
export type {
  BuildFailure,
  BuiltSchema,
  DescriptionReference,
  ImportedDescription,
  SideSource,
} from '../../worker/schemas/types';

/** An import that waits for the user's choice. The worker holds its text under `importId`. */
export type PendingImport = ImportChoices & {
  importId: string;
  /** The picked file, such as a zip. Null when several were picked. */
  sourceName: string | null;
  /** The size of every file that has been read, uncompressed. */
  sizeBytes: number;
  /** Why each skipped file was skipped. */
  skippedFiles: Failure[];
};

/**
 * `selectedNames` are root schemas, which become one union, or one component, or the file that
 * describes an API. When that is the only file, its whole API needs no name.
 */
export type RootChoice = {
  pendingImport: PendingImport;
  selectedNames: string[];
  /** The roots of an earlier import that this one lacks. */
  missingNames: string[];
};

export type ImportOutcome = PendingImport | { kind: 'document'; fileName: string; text: string };

import type { Assignment, RouteSummary } from '../../engine/api/types';
import type { ExcerptLine } from '../../engine/json/display/clipLines';
import type { EvidenceError } from '../../engine/replay/types';
import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaPairReference } from '../../models/schema';

export type { ChangeDetails } from '../../worker/changeTasks';

export type RowArguments = { reference: SchemaPairReference; rowIndex: number };

export type PayloadPreview = { lines: ExcerptLine[]; lineCount: number };

export type ExplainedCounterexample = {
  payloadText: string;
  sha256: string;
  validSide: SchemaSide;
  /** The corpus payload that it was derived from. Null when it was built from the schemas alone. */
  sourceFileName: string | null;
  /** The body that it is an example of. Both are null for a plain schema. */
  assignment: Assignment | null;
  route: RouteSummary | null;
  /** The rejecting side's error for this row. */
  error: EvidenceError;
  errorCount: number;
  preview: PayloadPreview;
};

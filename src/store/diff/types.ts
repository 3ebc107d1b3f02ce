import type { ExcerptLine } from '../../engine/json/display/clipLines';
import type { EvidenceError } from '../../engine/replay/types';
import type { SchemaSide } from '../../engine/schema/types';

export type { FormattedDiff } from '../../worker/diffTasks';

export type PayloadPreview = { lines: ExcerptLine[]; lineCount: number };

export type ExplainedCounterexample = {
  payloadText: string;
  sha256: string;
  validSide: SchemaSide;
  /** The corpus payload that it was derived from. Null when it was built from the schemas alone. */
  sourceFileName: string | null;
  /** The rejecting side's error for this entry. */
  error: EvidenceError;
  errorCount: number;
  preview: PayloadPreview;
};

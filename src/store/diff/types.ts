import type { DiffRow } from '../../engine/diff/formatDiffRow';
import type { SchemaDiff } from '../../engine/diff/types';
import type { ExcerptLine } from '../../engine/json/display/clipLines';
import type { EvidenceError } from '../../engine/replay/types';
import type { SchemaSide } from '../../engine/schema/types';

/** The index of a row is the `entryIndex` that impacts and counterexamples refer to. */
export type FormattedDiff = Omit<SchemaDiff, 'entries'> & {
  rows: DiffRow[];
  isCandidateEmpty: boolean;
};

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

import type { PayloadAddress, RouteSummary } from '../engine/api/types';
import type { ExamplePreview } from '../engine/minimalExample/previewExample';
import type { ExampleRefusal, MinimalExample, OriginalMark } from '../engine/minimalExample/types';
import { LIMITS } from './limits';
import { sanitizeName } from './names';
import type { SchemaPairReference } from './schema';

/** The stored texts that a minimal example is made from. Equal sources give equal examples. */
export type ExampleSource = {
  schemaPair: SchemaPairReference;
  payloadSha: string;
  address: PayloadAddress;
};

export type ShownExample = MinimalExample & {
  preview: ExamplePreview;
  /** Null for a plain schema. */
  route: RouteSummary | null;
  sizesBytes: { original: number; example: number };
};

export type ShownExampleResult =
  { ok: true; example: ShownExample } | { ok: false; refusal: ExampleRefusal };

/** A payload of a copy. `source` says how it was made, and is not part of the copy. */
export type CopyExample = Pick<ShownExample, 'text' | 'verdict' | 'errors' | 'marks' | 'route'> & {
  fileName: string;
  /** It routes like the original's, and holds only what the descriptions do. */
  address: PayloadAddress;
  source: ExampleSource;
};

export type CopyExamples = {
  examples: CopyExample[];
  /** The causes for which no example could be made. */
  missingCauseCount: number;
  /** The payloads whose schema fails closed, so that their causes are unknown. */
  uncheckedCount: number;
  /** The names in the schemas that can be IDs or addresses. */
  schemaIdentifiers: string[];
};

/** It names nothing of the payload, whose own file name can hold a value. */
export const EXAMPLE_FILE_NAME = 'minimal-example.json';

const EXAMPLES_SUFFIX = ' (examples only)';

/** The name reaches the recipient's screens and reports, whose outcome is not the project's. */
export function getExampleCopyName(projectName: string): string {
  return projectName.endsWith(EXAMPLES_SUFFIX)
    ? projectName
    : sanitizeName(projectName, LIMITS.projectNameLength - EXAMPLES_SUFFIX.length) +
        EXAMPLES_SUFFIX;
}

/** The number of values and names that `marks` stand for. */
export function countMarked(marks: OriginalMark[]): number {
  return marks.reduce((sum, mark) => sum + mark.count, 0);
}

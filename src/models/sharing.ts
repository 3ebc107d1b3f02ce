import type { PayloadAddress, RouteSummary } from '../engine/api/types';
import type { ExamplePreview } from '../engine/minimalExample/previewExample';
import type { ExampleRefusal, MinimalExample, OriginalMark } from '../engine/minimalExample/types';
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

/** It names nothing of the payload, whose own file name can hold a value. */
export const EXAMPLE_FILE_NAME = 'minimal-example.json';

/** The number of values and names that `marks` stand for. */
export function countMarked(marks: OriginalMark[]): number {
  return marks.reduce((sum, mark) => sum + mark.count, 0);
}

import type { PayloadAddress } from '../engine/api/types';
import type { RowExample } from '../engine/diff/prepared/types';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

type StartingPayload = PayloadAddress & { bytes: Uint8Array };

/** Returns the number of steps. `prepareDiffRows` does the work of those that have not run. */
export const runDiffStep = defineSchemaTask((pair, input: { stepIndex: number }): number =>
  pair.runDiffStep(input.stepIndex),
);

export const prepareDiffRows = defineSchemaTask(pair => pair.getDiff().formatted);

/** `corpus` is one chunk of starting points. Null means that none was found, not that none exists. */
export const findRowExample = defineSchemaTask(
  (pair, input: { rowIndex: number; corpus: StartingPayload[] }): RowExample | null =>
    pair.getDiff().findExample(
      input.rowIndex,
      input.corpus.map(({ bytes, ...address }) => ({ ...address, text: decodeUtf8(bytes) })),
    ),
);

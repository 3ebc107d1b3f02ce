import type { PayloadAddress } from '../engine/api/types';
import type { RowExample } from '../engine/diff/prepared/types';
import { parseCorpus } from '../engine/counterexamples/listAttempts';
import type { Counterexample } from '../engine/counterexamples/types';
import { type DiffRow, formatDiffRow } from '../engine/diff/formatDiffRow';
import { listSeverities } from '../engine/diff/listSeverities';
import type { SchemaDiff } from '../engine/diff/types';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';

/** The index of a row is the `entryIndex` that impacts and counterexamples refer to. */
export type FormattedDiff = Omit<SchemaDiff, 'entries'> & {
  rows: DiffRow[];
  isCandidateEmpty: boolean;
};

export const prepareDiff = defineSchemaTask((pair): FormattedDiff => {
  const comparison = pair.getComparison();
  const { outcome, failClosedSides, entries } = comparison.diff;
  const severities = listSeverities(comparison);
  const rows = entries.map((entry, index) => formatDiffRow(entry, severities[index]));
  return { outcome, failClosedSides, rows, isCandidateEmpty: comparison.isCandidateEmpty };
});

/** Returns the entry indexes of each of `payloads`, which all parse. */
export const findPayloadImpacts = defineSchemaTask(
  (pair, input: { payloads: EncodedPayload[] }): number[][] => {
    const analyzeImpact = pair.getImpactAnalyzer();
    return input.payloads.map(({ bytes, inspection }) =>
      analyzeImpact(parseInspectedPayload(decodeUtf8(bytes), inspection)),
    );
  },
);

/** `corpus` is one chunk of starting points. Null means that none was found, not that none exists. */
export const findEntryCounterexample = defineSchemaTask(
  (pair, input: { entryIndex: number; corpus: Uint8Array[] }): Counterexample | null => {
    const findCounterexample = pair.getCounterexampleFinder();
    const corpus = parseCorpus(input.corpus.map(decodeUtf8));
    return findCounterexample(input.entryIndex, corpus).counterexample;
  },
);

/** Returns the number of steps. `prepareDiffRows` does the work of those that have not run. */
export const runDiffStep = defineSchemaTask((pair, input: { stepIndex: number }): number =>
  pair.runDiffStep(input.stepIndex),
);

export const prepareDiffRows = defineSchemaTask(pair => pair.getDiff().formatted);

type StartingPayload = PayloadAddress & { bytes: Uint8Array };

/** `corpus` is one chunk of starting points. Null means that none was found, not that none exists. */
export const findRowExample = defineSchemaTask(
  (pair, input: { rowIndex: number; corpus: StartingPayload[] }): RowExample | null =>
    pair.getDiff().findExample(
      input.rowIndex,
      input.corpus.map(({ bytes, ...address }) => ({ ...address, text: decodeUtf8(bytes) })),
    ),
);

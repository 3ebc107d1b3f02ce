import { createCounterexampleFinder } from '../engine/counterexamples/createCounterexampleFinder';
import { parseCorpus } from '../engine/counterexamples/listAttempts';
import type { Counterexample } from '../engine/counterexamples/types';
import { formatDiffRow, type DiffRow } from '../engine/diff/formatDiffRow';
import type { SchemaDiff } from '../engine/diff/types';
import { createImpactAnalyzer, type PayloadImpact } from '../engine/impact/createImpactAnalyzer';
import { parseInspectedPayload } from '../engine/json/parseInspectedPayload';
import type { PayloadInspection } from '../engine/json/types';
import { mapUntilChunkIsFull } from '../models/chunks';
import { decodeUtf8 } from '../models/utf8';
import type { EncodedSchemaPair } from './decodeSchemaPair';
import { diffCache, prepareComparison } from './diffCache';

/** The approximate size of one entry index in a message. */
const BYTES_PER_INDEX = 6;

/** Compares the schemas. The other tasks find the result by `diffKey`, and entries by row index. */
export function prepareDiff(input: {
  diffKey: string;
  schemas: EncodedSchemaPair;
}): Omit<SchemaDiff, 'entries'> & { rows: DiffRow[] } {
  const { comparison } = prepareComparison(input.diffKey, input.schemas);
  const { outcome, failClosedSides, entries } = comparison.diff;
  return { outcome, failClosedSides, rows: entries.map(formatDiffRow) };
}

/** Answers for a prefix of `payloads`. Null means that both sides give the same result. */
export function findPayloadImpacts(input: {
  diffKey: string;
  payloads: { bytes: Uint8Array; inspection: PayloadInspection }[];
}): (PayloadImpact | null)[] {
  const prepared = diffCache.getValue(input.diffKey);
  const analyzeImpact = (prepared.analyzeImpact ??= createImpactAnalyzer(prepared.comparison));
  return mapUntilChunkIsFull(
    input.payloads,
    ({ bytes, inspection }) =>
      inspection.parseError === null
        ? analyzeImpact(parseInspectedPayload(decodeUtf8(bytes), inspection))
        : null,
    impact => (impact?.entryIndexes.length ?? 0) * BYTES_PER_INDEX,
  );
}

/** `corpus` is one chunk of starting points. Null means that none was found, not that none exists. */
export function findEntryCounterexample(input: {
  diffKey: string;
  entryIndex: number;
  corpus: Uint8Array[];
}): Counterexample | null {
  const prepared = diffCache.getValue(input.diffKey);
  prepared.findCounterexample ??= createCounterexampleFinder(prepared.comparison);
  const corpus = parseCorpus(input.corpus.map(decodeUtf8));
  return prepared.findCounterexample(input.entryIndex, corpus).counterexample;
}

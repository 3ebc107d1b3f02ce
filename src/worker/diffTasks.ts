import { createCounterexampleFinder } from '../engine/counterexamples/createCounterexampleFinder';
import { parseCorpus } from '../engine/counterexamples/listAttempts';
import type { Counterexample } from '../engine/counterexamples/types';
import { formatDiffRow, type DiffRow } from '../engine/diff/formatDiffRow';
import { listSeverities } from '../engine/diff/listSeverities';
import type { SchemaDiff } from '../engine/diff/types';
import { createImpactAnalyzer } from '../engine/impact/createImpactAnalyzer';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import type { PayloadInspection } from '../engine/json/types';
import { decodeUtf8 } from '../models/utf8';
import type { EncodedSchemaPair } from './decodeSchemaPair';
import { diffCache, prepareComparison } from './diffCache';

/** Compares the schemas. The other tasks find the result by `diffKey`, and entries by row index. */
export function prepareDiff(input: {
  diffKey: string;
  schemas: EncodedSchemaPair;
}): Omit<SchemaDiff, 'entries'> & { rows: DiffRow[]; isCandidateEmpty: boolean } {
  const { comparison } = prepareComparison(input.diffKey, input.schemas);
  const { outcome, failClosedSides, entries } = comparison.diff;
  const severities = listSeverities(comparison);
  const rows = entries.map((entry, index) => formatDiffRow(entry, severities[index]));
  return { outcome, failClosedSides, rows, isCandidateEmpty: comparison.isCandidateEmpty };
}

/** Returns the entry indexes of each of `payloads`, which all parse. */
export function findPayloadImpacts(input: {
  diffKey: string;
  payloads: { bytes: Uint8Array; inspection: PayloadInspection }[];
}): number[][] {
  const prepared = diffCache.getValue(input.diffKey);
  const analyzeImpact = (prepared.analyzeImpact ??= createImpactAnalyzer(prepared.comparison));
  return input.payloads.map(({ bytes, inspection }) =>
    analyzeImpact(parseInspectedPayload(decodeUtf8(bytes), inspection)),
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

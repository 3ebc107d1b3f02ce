import {
  type CounterexampleFinder,
  createCounterexampleFinder,
} from '../engine/counterexamples/createCounterexampleFinder';
import { compareSchemas, type SchemaComparison } from '../engine/diff/compareSchemas';
import {
  createDiffPreparation,
  type DiffPreparation,
} from '../engine/diff/prepared/createDiffPreparation';
import { createImpactAnalyzer, type ImpactAnalyzer } from '../engine/impact/createImpactAnalyzer';
import { createReplayer, type Replayer } from '../engine/replay/createReplayer';
import type { SchemaPair } from '../engine/schema/types';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { decodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';

type EncodedSchemaPair = {
  baselineBytes: Uint8Array;
  candidateBytes: Uint8Array;
  schemaOptions: ProjectSchemaOptions;
};

/** The schemas can be 10 MB, so a caller sends them only after a CACHE_MISS. */
export type SchemaTaskInput = { schemaPairKey: string; encodedSchemas?: EncodedSchemaPair };

export const CACHE_MISS = 'cacheMiss';

/** Each method creates its result on the first call. */
export type PreparedSchemaPair = DiffPreparation & {
  schemas: SchemaPair;
  getReplayer(): Replayer;
  getComparison(): SchemaComparison;
  getImpactAnalyzer(): ImpactAnalyzer;
  getCounterexampleFinder(): CounterexampleFinder;
};

/** By `getSchemaPairKey`. A replay, the diff, a dry run and an evidence page can each use another pair. */
const schemaPairCache = createBoundedCache<PreparedSchemaPair>(4);

function memoize<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function prepareSchemaPair(encoded: EncodedSchemaPair): PreparedSchemaPair {
  const schemas = {
    ...encoded.schemaOptions,
    baselineText: decodeUtf8(encoded.baselineBytes),
    candidateText: decodeUtf8(encoded.candidateBytes),
  };
  const getComparison = memoize(() => compareSchemas(schemas));
  return {
    schemas,
    getReplayer: memoize(() => createReplayer(schemas)),
    ...createDiffPreparation(schemas),
    getComparison,
    getImpactAnalyzer: memoize(() => createImpactAnalyzer(getComparison())),
    getCounterexampleFinder: memoize(() => createCounterexampleFinder(getComparison())),
  };
}

/** Defines a task that needs a schema pair. With `encodedSchemas` it never returns CACHE_MISS. */
export function defineSchemaTask<Output, Input = object>(
  runTask: (pair: PreparedSchemaPair, input: Input) => Output,
): (input: Input & SchemaTaskInput) => Output | typeof CACHE_MISS {
  return input => {
    const { schemaPairKey, encodedSchemas } = input;
    const pair =
      encodedSchemas === undefined
        ? schemaPairCache.findValue(schemaPairKey)
        : schemaPairCache.prepareValue(schemaPairKey, () => prepareSchemaPair(encodedSchemas));
    return pair === undefined ? CACHE_MISS : runTask(pair, input);
  };
}

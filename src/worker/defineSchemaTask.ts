import { loadSide, type LoadedSide } from '../engine/api/loadSide';
import {
  createDiffPreparation,
  type DiffPreparation,
} from '../engine/diff/prepared/createDiffPreparation';
import { MAX_DOCUMENT_BYTES } from '../engine/limits';
import { memoize } from '../engine/memoize';
import { createSidesReplayer, type Replayer } from '../engine/replay/createReplayer';
import type { Sides } from '../engine/schema/comparison/sides';
import type { SchemaPair, SchemaSide } from '../engine/schema/types';
import type { ProjectSchemaOptions } from '../models/schemaOptions';
import { decodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';

type EncodedSchemaPair = {
  baselineBytes: Uint8Array;
  candidateBytes: Uint8Array;
  schemaOptions: ProjectSchemaOptions;
};

/** The schemas can be 100 MB, so a caller sends them only after a CACHE_MISS. */
export type SchemaTaskInput = { schemaPairKey: string; encodedSchemas?: EncodedSchemaPair };

export const CACHE_MISS = 'cacheMiss';

/** Each method creates its result on the first call. */
export type PreparedSchemaPair = DiffPreparation & {
  schemas: SchemaPair;
  getSide(side: SchemaSide): LoadedSide;
  getSides(): Sides<LoadedSide>;
  getReplayer(): Replayer;
};

/** By `getSchemaPairKey`. A replay, the diff, a dry run and an evidence page can each use another pair. */
const schemaPairCache = createBoundedCache<PreparedSchemaPair>(4);

function decodeSchemaPair(encoded: EncodedSchemaPair): SchemaPair {
  return {
    ...encoded.schemaOptions,
    baselineText: decodeUtf8(encoded.baselineBytes),
    candidateText: decodeUtf8(encoded.candidateBytes),
  };
}

function prepareSchemaPair(
  schemas: SchemaPair,
  loadedSides: Partial<Sides<LoadedSide>>,
): PreparedSchemaPair {
  const isSameText = schemas.baselineText === schemas.candidateText;
  const sides = { ...loadedSides };
  const getSide = (side: SchemaSide): LoadedSide =>
    isSameText && side === 'candidate'
      ? getSide('baseline')
      : (sides[side] ??= loadSide(schemas[`${side}Text`], schemas));
  const getSides = (): Sides<LoadedSide> => ({
    baseline: getSide('baseline'),
    candidate: getSide('candidate'),
  });
  return {
    schemas,
    ...createDiffPreparation(schemas, getSide),
    getSide,
    getSides,
    getReplayer: memoize(() => createSidesReplayer(getSides())),
  };
}

/** `loadedSides` were loaded from these texts with these options, and are not loaded again. */
export function cacheSchemaPair(
  schemaPairKey: string,
  schemas: SchemaPair,
  loadedSides: Partial<Sides<LoadedSide>> = {},
): PreparedSchemaPair {
  return schemaPairCache.prepareValue(schemaPairKey, () => {
    // A pair of large descriptions takes hundreds of megabytes, so no other pair is kept beside it.
    if (Math.max(schemas.baselineText.length, schemas.candidateText.length) > MAX_DOCUMENT_BYTES) {
      schemaPairCache.clearValues();
    }
    return prepareSchemaPair(schemas, loadedSides);
  });
}

/** Defines a task that needs a schema pair. With `encodedSchemas` it never returns CACHE_MISS. */
export function defineSchemaTask<Output, Input = object>(
  runTask: (pair: PreparedSchemaPair, input: Input) => Output,
): (input: Input & SchemaTaskInput) => Output | typeof CACHE_MISS {
  return input => {
    const { schemaPairKey, encodedSchemas } = input;
    const pair =
      schemaPairCache.findValue(schemaPairKey) ??
      (encodedSchemas && cacheSchemaPair(schemaPairKey, decodeSchemaPair(encodedSchemas)));
    return pair === undefined ? CACHE_MISS : runTask(pair, input);
  };
}

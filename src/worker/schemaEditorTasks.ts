import {
  createPartReader,
  type DescriptionPart,
  type PartReader,
} from '../engine/api/createPartReader';
import { getOrInsert } from '../engine/collections';
import { mapSides, type Sides } from '../engine/schema/comparison/sides';
import type { SchemaSide } from '../engine/schema/types';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { type SchemaStatusSummary, summarizeSchemaStatus } from './schemas/summarizeSchemaStatus';

const partReaders = new WeakMap<PreparedSchemaPair, Map<SchemaSide, PartReader>>();

export const summarizeSides = defineSchemaTask(
  ({ schemas, getSides }): Sides<SchemaStatusSummary> =>
    mapSides(getSides(), (loaded, side) =>
      summarizeSchemaStatus(loaded, schemas[`${side}Text`], schemas),
    ),
);

/** `side` must be a description. */
export const readDescriptionPart = defineSchemaTask(
  (pair, { side, pointer }: { side: SchemaSide; pointer: string }): DescriptionPart | null => {
    const readers = getOrInsert(partReaders, pair, () => new Map());
    return getOrInsert(readers, side, () => createPartReader(pair.schemas[`${side}Text`]))(pointer);
  },
);

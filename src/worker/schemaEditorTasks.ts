import {
  createPartReader,
  type DescriptionPart,
  type PartReader,
} from '../engine/api/createPartReader';
import { MESSAGE_KINDS } from '../engine/api/loadDescription';
import { getOrInsert } from '../engine/collections';
import { mapSides, type Sides } from '../engine/schema/comparison/sides';
import type { SchemaSide } from '../engine/schema/types';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { type SchemaStatusSummary, summarizeSchemaStatus } from './schemas/summarizeSchemaStatus';

const partReaders = new WeakMap<PreparedSchemaPair, Map<SchemaSide, PartReader>>();

/** Parses the side, and then loads a description for each kind of message. Returns the number of steps. */
export const runLoadStep = defineSchemaTask(
  (pair, { side, stepIndex }: { side: SchemaSide; stepIndex: number }): number => {
    const loaded = pair.getSide(side);
    if (loaded.kind === 'schema') {
      return 1;
    }
    if (stepIndex > 0) {
      loaded.getSchemas(MESSAGE_KINDS[stepIndex - 1]);
    }
    return 1 + MESSAGE_KINDS.length;
  },
);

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

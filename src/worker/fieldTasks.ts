import { findDescriptions } from '../engine/api/loadSide';
import type { PayloadAddress } from '../engine/api/types';
import { addPayloadsToFieldValues } from '../engine/fields/addPayloadsToFieldValues';
import { addPayloadsToSurvey } from '../engine/fields/addPayloadsToSurvey';
import { countUnseenBodies } from '../engine/fields/countUnseenBodies';
import { createFieldChangeFinder } from '../engine/fields/createFieldChangeFinder';
import { createOccurrenceFinder } from '../engine/fields/createOccurrenceFinder';
import { describeFieldSchemas } from '../engine/fields/describeFieldSchemas';
import { addMapsToLayout, createBodyRoot, type FieldLayout } from '../engine/fields/fieldLayout';
import { findFieldAtPointer } from '../engine/fields/findFieldAtPointer';
import { findRejectedPointers } from '../engine/fields/findRejectedPointers';
import { groupPayloadsByBody } from '../engine/fields/groupPayloadsByBody';
import { listFieldEntries } from '../engine/fields/listFieldEntries';
import type { SchemaField } from '../engine/fields/SchemaField';
import type {
  FieldEntryList,
  FieldStep,
  OccurrenceFilter,
  ValueList,
} from '../engine/fields/types';
import { parseInspectedPayload } from '../engine/json/parsing/inspectPayload';
import type { JsonValue } from '../engine/json/types';
import { memoize } from '../engine/memoize';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';
import { parseSurvey, type Survey } from './surveyText';

/** Each payload parses. */
type Chunk = { payloads: EncodedPayload[] };

type FieldSteps = { steps: FieldStep[] };

function parsePayload({ bytes, inspection }: EncodedPayload): JsonValue {
  return parseInspectedPayload(decodeUtf8(bytes), inspection);
}

function defineBodyTask<Output, Input>(
  runTask: (root: SchemaField, input: Input, pair: PreparedSchemaPair) => Output,
): ReturnType<typeof defineSchemaTask<Output, Input & { layout: FieldLayout }>> {
  return defineSchemaTask((pair, input: Input & { layout: FieldLayout }) =>
    runTask(createBodyRoot(pair.getReplayer(), input.layout), input, pair),
  );
}

export const listBodies = defineSchemaTask((pair, input: { addresses: PayloadAddress[] }) =>
  groupPayloadsByBody(pair.getReplayer(), input.addresses),
);

/** Returns 0 for a plain schema. */
export const countBodiesWithoutPayloads = defineSchemaTask(
  (pair, input: { addresses: PayloadAddress[] }) => {
    const descriptions = findDescriptions(pair.getSides());
    return descriptions === null ? 0 : countUnseenBodies(descriptions, input.addresses);
  },
);

/** Returns the next `surveyText`. */
export const addChunkToSurvey = defineBodyTask((root, input: Chunk & Survey) =>
  JSON.stringify(addPayloadsToSurvey(parseSurvey(input), root, input.payloads.map(parsePayload))),
);

/** Returns the entries, or the layout with which the payloads must be counted again. */
export const listSurveyEntries = defineBodyTask(
  (root, input: Survey & { layout: FieldLayout }): FieldEntryList | { nextLayout: FieldLayout } => {
    const survey = parseSurvey(input);
    const nextLayout = addMapsToLayout(input.layout, survey);
    return nextLayout === null ? listFieldEntries(root, survey) : { nextLayout };
  },
);

/** Returns the indexes of the diff's rows for each field. */
export const findFieldChanges = defineBodyTask((root, input: { fields: FieldSteps[] }, pair) => {
  const findChanges = createFieldChangeFinder(pair.getDiff().formatted.rows);
  return input.fields.map(({ steps }) => findChanges(root.getDescendant(steps)));
});

export const describeBodyField = defineBodyTask((root, { steps }: FieldSteps) =>
  describeFieldSchemas(root.getDescendant(steps)),
);

export const addChunkToFieldValues = defineBodyTask(
  (root, input: Chunk & FieldSteps & { list: ValueList }, pair) => {
    const payloads = input.payloads.map(payload => {
      const instance = parsePayload(payload);
      const getRejectedPointers = memoize(() =>
        findRejectedPointers(pair.getReplayer(), payload, instance),
      );
      return { instance, getRejectedPointers };
    });
    return addPayloadsToFieldValues(input.list, root, root.getDescendant(input.steps), payloads);
  },
);

export const findChunkOccurrences = defineBodyTask(
  (root, { payloads, steps, filter }: Chunk & FieldSteps & { filter: OccurrenceFilter }) => {
    const findOccurrence = createOccurrenceFinder(root, root.getDescendant(steps), filter);
    return payloads.map(payload => findOccurrence(parsePayload(payload)));
  },
);

/** Returns null when the payload has no value at `pointer`. */
export const findFieldPath = defineBodyTask(
  (root, input: { payload: EncodedPayload; pointer: string }) =>
    findFieldAtPointer(root, parsePayload(input.payload), input.pointer)?.path ?? null,
);

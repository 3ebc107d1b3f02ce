import type { PayloadAddress } from '../engine/api/types';
import { findRejectedPointers } from '../engine/fields/findRejectedPointers';
import type { ValueList } from '../engine/fields/types';
import { parseJson } from '../engine/json/parsing/parseJson';
import type { JsonValue } from '../engine/json/types';
import { getTextBeforeStep } from '../engine/recipe/applyRecipe';
import { addPayloadsToFields, summarizeFields } from '../engine/recipe/fields/addPayloadsToFields';
import {
  addPayloadsToValues,
  type ValuePayload,
  type ValueSource,
} from '../engine/recipe/fields/addPayloadsToValues';
import { describeField } from '../engine/recipe/fields/describeField';
import { listMissingFields } from '../engine/recipe/fields/listMissingFields';
import type { FieldDeclaration, FieldList, MissingFieldList } from '../engine/recipe/fields/types';
import type { FieldPointer, RecipeStep } from '../engine/recipe/types';
import type { Replayer } from '../engine/replay/createReplayer';
import type { SchemaDocument } from '../engine/schema/document/createSchemaDocument';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { defineSchemaTask } from './defineSchemaTask';
import { findRouteLabel } from './findRouteLabel';
import { parseSurvey, type Survey } from './surveyText';

/** `payloads` are read as `earlierSteps` leave them. Each of them parses. */
type Chunk = { earlierSteps: RecipeStep[]; payloads: EncodedPayload[] };

type Addresses = { addresses: PayloadAddress[] };

function readPayload(
  replayer: Replayer,
  steps: RecipeStep[],
  payload: EncodedPayload,
): { text: string; instance: JsonValue } {
  const routeLabel = findRouteLabel(replayer, payload);
  const text = getTextBeforeStep(decodeUtf8(payload.bytes), { steps }, steps.length, routeLabel);
  const parsed = parseJson(text);
  if (!parsed.ok) {
    throw new Error(`the text after earlierSteps is not valid JSON: ${parsed.error.message}`);
  }
  return { text, instance: parsed.value };
}

/** Lists each distinct schema once. A side or an operation that fails closed has none. */
function listCandidateDocuments(replayer: Replayer, addresses: PayloadAddress[]): SchemaDocument[] {
  const documents = addresses.flatMap(
    address => replayer.getValidators(address).candidate?.compiler.document ?? [],
  );
  return Array.from(new Map(documents.map(document => [document.root, document])).values());
}

/** Each is null for a plain schema, and for a payload that has no operation. */
export const listRouteLabels = defineSchemaTask((pair, { addresses }: Addresses) =>
  addresses.map(address => findRouteLabel(pair.getReplayer(), address)),
);

/** Returns the next `surveyText`. */
export const addChunkToFields = defineSchemaTask((pair, input: Chunk & Survey): string => {
  const instances = input.payloads.map(
    payload => readPayload(pair.getReplayer(), input.earlierSteps, payload).instance,
  );
  return JSON.stringify(addPayloadsToFields(parseSurvey(input), instances));
});

export const addChunkToValues = defineSchemaTask(
  (pair, input: Chunk & { list: ValueList; source: ValueSource }): ValueList => {
    const replayer = pair.getReplayer();
    const payloads = input.payloads.map((payload): ValuePayload => {
      const { text, instance } = readPayload(replayer, input.earlierSteps, payload);
      return { text, rejectedPointers: findRejectedPointers(replayer, payload, instance) };
    });
    return addPayloadsToValues(input.list, input.source, payloads);
  },
);

export const summarizeStepFields = defineSchemaTask(
  (pair, input: Addresses & Survey): { list: FieldList; missing: MissingFieldList } => {
    const list = summarizeFields(parseSurvey(input));
    const documents = listCandidateDocuments(pair.getReplayer(), input.addresses);
    return { list, missing: listMissingFields(documents, list.fields) };
  },
);

export const describeCandidateField = defineSchemaTask(
  (pair, { addresses, field }: Addresses & { field: FieldPointer }): FieldDeclaration =>
    describeField(listCandidateDocuments(pair.getReplayer(), addresses), field),
);

export { countReadableDates } from '../engine/recipe/fields/countReadableDates';

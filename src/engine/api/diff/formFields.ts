import { quoteValue } from '../../diff/rows/words/phrases';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';
import { listStrings } from '../reading/ObjectReader';
import type { Content, Operation, Parameter } from '../types';
import type { Finding, OperationContext } from './changes';
import { isOnBothSides, pairItems } from './pairItems';
import { getCommonShape, readSchemaObject } from './schemaObjects';
import { getSerialization } from './serialization';

export const FORM_MEDIA_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

export function hasFormParameters({ parameters }: Operation): boolean {
  return parameters.some(({ location }) => location === 'formData');
}

function listFormFields(
  { descriptions }: OperationContext,
  side: SchemaSide,
  content: Content,
): Parameter[] {
  const schema = readSchemaObject(descriptions[side], content.schemaPointer);
  if (schema === null || !isJsonObject(schema.value.properties)) {
    return [];
  }
  const requiredNames = listStrings(schema.value.required);
  const encodings = isJsonObject(content.value.encoding) ? content.value.encoding : {};
  return Object.keys(schema.value.properties).map(name => {
    const pointer = appendToken(`${schema.pointer}/properties`, name);
    const encoding = encodings[name];
    return {
      pointer,
      value: isJsonObject(encoding) ? encoding : {},
      name,
      location: 'formData',
      isRequired: requiredNames.includes(name),
      schemaPointer: pointer,
    };
  });
}

/**
 * Swagger 2.0 has form fields as parameters, and OpenAPI 3 as the properties of a body. Returns the
 * operation of `side` with such a body as parameters, if the other side has form parameters.
 */
export function alignFormFields(context: OperationContext, side: SchemaSide): Operation {
  const operation = context.operations[side];
  const form = operation.requestBody?.contents.find(({ mediaType }) =>
    FORM_MEDIA_TYPES.includes(mediaType),
  );
  if (
    form === undefined ||
    !SIDES.some(anySide => hasFormParameters(context.operations[anySide]))
  ) {
    return operation;
  }
  const parameters = operation.parameters.concat(listFormFields(context, side, form));
  return { ...operation, parameters, requestBody: null };
}

function formatEncodings(
  { descriptions }: OperationContext,
  fields: Sides<Parameter>,
): Sides<string> {
  const shape = getCommonShape(
    mapSides(fields, (field, side) => readSchemaObject(descriptions[side], field.schemaPointer)),
  );
  return mapSides(fields, (field, side) =>
    typeof field.value.contentType === 'string'
      ? field.value.contentType
      : getSerialization(field, descriptions[side].version, shape),
  );
}

/** Compares the `encoding` of each field that two forms have in common. */
export function compareEncodings(context: OperationContext, contents: Sides<Content>): Finding[] {
  if (SIDES.every(side => contents[side].value.encoding === undefined)) {
    return [];
  }
  const fields = mapSides(contents, (content, side) => listFormFields(context, side, content));
  return pairItems(fields, ({ name }) => name)
    .filter(isOnBothSides)
    .filter(({ baseline, candidate }) => !areValuesEqual(baseline.value, candidate.value))
    .flatMap((pair): Finding[] => {
      const { name } = pair.candidate;
      const texts = formatEncodings(context, pair);
      const finding: Finding = {
        severity: 'review',
        direction: null,
        message: `The field ${quoteValue(name)} is encoded differently`,
        consequence: 'Check that the value is still understood in the form that clients use.',
        keyword: 'encoding',
        key: name,
        beforeText: texts.baseline,
        afterText: texts.candidate,
      };
      return texts.baseline === texts.candidate ? [] : [finding];
    });
}

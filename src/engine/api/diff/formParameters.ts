import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import { SIDES } from '../../schema/comparison/sides';
import type { SchemaSide } from '../../schema/types';
import { listStrings } from '../reading/ObjectReader';
import type { Content, Operation, Parameter } from '../types';
import type { OperationContext } from './changes';
import { readSchemaObject } from './schemaObjects';

const FORM_MEDIA_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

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
  const hasFormParameters = SIDES.some(anySide =>
    context.operations[anySide].parameters.some(({ location }) => location === 'formData'),
  );
  if (form === undefined || !hasFormParameters) {
    return operation;
  }
  const parameters = operation.parameters.concat(listFormFields(context, side, form));
  return { ...operation, parameters, requestBody: null };
}

import type { JsonObject } from '../json/types';
import { setMember } from '../json/values/setMember';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { formatMetaschemaUri } from '../schema/document/drafts';
import { getUtf8Length } from '../text/textLength';
import { MAX_SHAPE_DEPTH, type InferenceState } from './addPayloadsToInference';
import type { Shape, ShapeType } from './shape';

const TYPE_ORDER: ShapeType[] = [
  'object',
  'array',
  'string',
  'number',
  'integer',
  'boolean',
  'null',
];

function createSchema(shape: Shape, remainingDepth: number): JsonObject {
  const schema: JsonObject = {};
  const types = TYPE_ORDER.filter(
    type => shape.types.includes(type) && !(type === 'integer' && shape.types.includes('number')),
  );
  if (types.length > 0) {
    schema.type = types.length === 1 ? types[0] : types;
  }
  if (remainingDepth === 0) {
    return schema;
  }
  const requiredNames = shape.properties
    .filter(property => property.shape.valueCount === shape.objectCount)
    .map(({ name }) => name);
  if (requiredNames.length > 0) {
    schema.required = requiredNames;
  }
  if (shape.properties.length > 0) {
    const properties: JsonObject = {};
    for (const property of shape.properties) {
      setMember(properties, property.name, createSchema(property.shape, remainingDepth - 1));
    }
    schema.properties = properties;
  }
  if (shape.mapValues !== null) {
    schema.additionalProperties = createSchema(shape.mapValues, remainingDepth - 1);
  }
  if (shape.items !== null) {
    schema.items = createSchema(shape.items, remainingDepth - 1);
  }
  return schema;
}

/**
 * Returns an indented schema, inside the strict subset, that accepts every payload added to
 * `state`. Where it would exceed the size limit, it describes fewer levels.
 */
export function formatInferredSchema(state: InferenceState): string {
  for (let depth = MAX_SHAPE_DEPTH; ; depth = Math.floor(depth / 2)) {
    const schema = { $schema: formatMetaschemaUri('2020-12'), ...createSchema(state, depth) };
    const text = `${JSON.stringify(schema, null, 2)}\n`;
    if (getUtf8Length(text) <= MAX_DOCUMENT_BYTES) {
      return text;
    }
  }
}

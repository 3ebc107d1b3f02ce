import type { OpenApiVersion } from '../../engine/schema/types';

/**
 * What a value of a description stands for. An array has the type of its items. A `$ref` in a
 * `literal`, such as an example, is data. `other` is any object without schemas of its own.
 */
export type ObjectType =
  | 'schema'
  | 'parameter'
  | 'header'
  | 'requestBody'
  | 'response'
  | 'callback'
  | 'root'
  | 'components'
  | 'pathItem'
  | 'operation'
  | 'mediaType'
  | 'discriminator'
  | 'literal'
  | 'other'
  | { mapOf: ObjectType };

const SCHEMAS = { mapOf: 'schema' } as const;
const PATH_ITEMS = { mapOf: 'pathItem' } as const;
const RESPONSES = { mapOf: 'response' } as const;
const HEADERS = { mapOf: 'header' } as const;
const CONTENT = { mapOf: 'mediaType' } as const;

const MEMBER_TYPES: Partial<Record<ObjectType & string, Record<string, ObjectType>>> = {
  root: {
    paths: PATH_ITEMS,
    webhooks: PATH_ITEMS,
    'x-webhooks': PATH_ITEMS,
    components: 'components',
    definitions: SCHEMAS,
    parameters: { mapOf: 'parameter' },
    responses: RESPONSES,
  },
  components: {
    schemas: SCHEMAS,
    parameters: { mapOf: 'parameter' },
    headers: HEADERS,
    requestBodies: { mapOf: 'requestBody' },
    responses: RESPONSES,
    callbacks: { mapOf: 'callback' },
    pathItems: PATH_ITEMS,
    mediaTypes: CONTENT,
  },
  pathItem: {
    parameters: 'parameter',
    servers: 'other',
    additionalOperations: { mapOf: 'operation' },
  },
  operation: {
    parameters: 'parameter',
    requestBody: 'requestBody',
    responses: RESPONSES,
    callbacks: { mapOf: 'callback' },
  },
  parameter: { schema: 'schema', content: CONTENT },
  header: { schema: 'schema', content: CONTENT },
  requestBody: { content: CONTENT },
  response: { schema: 'schema', headers: HEADERS, content: CONTENT },
  mediaType: { schema: 'schema', itemSchema: 'schema' },
  schema: {
    discriminator: 'discriminator',
    properties: SCHEMAS,
    patternProperties: SCHEMAS,
    dependentSchemas: SCHEMAS,
    dependencies: SCHEMAS,
    definitions: SCHEMAS,
    $defs: SCHEMAS,
    additionalProperties: 'schema',
    unevaluatedProperties: 'schema',
    propertyNames: 'schema',
    items: 'schema',
    prefixItems: 'schema',
    additionalItems: 'schema',
    unevaluatedItems: 'schema',
    contains: 'schema',
    contentSchema: 'schema',
    allOf: 'schema',
    anyOf: 'schema',
    oneOf: 'schema',
    not: 'schema',
    if: 'schema',
    then: 'schema',
    else: 'schema',
  },
};

const LITERAL_MEMBER = /^(?:examples?|default|const|x-.*)$/;

export function getMemberType(type: ObjectType, name: string): ObjectType {
  if (typeof type === 'object') {
    return type.mapOf;
  }
  const memberTypes = MEMBER_TYPES[type] ?? {};
  if (Object.hasOwn(memberTypes, name)) {
    return memberTypes[name];
  }
  if (LITERAL_MEMBER.test(name)) {
    return 'literal';
  }
  if (type === 'callback') {
    return 'pathItem';
  }
  return type === 'pathItem' ? 'operation' : 'other';
}

const SWAGGER_COMPONENT_PATHS = new Map<ObjectType, string[]>([
  ['schema', ['definitions']],
  ['parameter', ['parameters']],
  ['response', ['responses']],
]);

const OPENAPI_COMPONENT_PATHS = new Map<ObjectType, string[]>([
  ['schema', ['components', 'schemas']],
  ['parameter', ['components', 'parameters']],
  ['header', ['components', 'headers']],
  ['requestBody', ['components', 'requestBodies']],
  ['response', ['components', 'responses']],
  ['callback', ['components', 'callbacks']],
]);

/** For each type that `version` shares by name, the reference tokens of the map of its components. */
export function getComponentPaths(version: OpenApiVersion): Map<ObjectType, string[]> {
  return version === '2.0' ? SWAGGER_COMPONENT_PATHS : OPENAPI_COMPONENT_PATHS;
}

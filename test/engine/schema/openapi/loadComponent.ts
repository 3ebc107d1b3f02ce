import type { JsonObject, JsonValue } from '../../../../src/engine/json/types';
import { loadEmbeddedSchemas } from '../../../../src/engine/schema/loadEmbeddedSchemas';
import type { MessageKind, OpenApiVersion } from '../../../../src/engine/schema/types';

type Settings = { version?: OpenApiVersion; messageKind?: MessageKind; members?: object };

export function refer(name: string) {
  return { $ref: `#/components/schemas/${name}` };
}

/** Loads a description with these components. The first one is the entry. */
export function loadComponent(
  components: Record<string, unknown>,
  { version = '3.0', messageKind = 'request', members }: Settings = {},
) {
  const isSwagger = version === '2.0';
  const holder = isSwagger ? { definitions: components } : { components: { schemas: components } };
  const root: JsonObject = JSON.parse(JSON.stringify({ ...holder, ...members }));
  const pointer = `${isSwagger ? '/definitions' : '/components/schemas'}/${Object.keys(components)[0]}`;
  const embedding = { version, messageKind, entryPointers: [pointer] };
  const schemas = loadEmbeddedSchemas(root, embedding, { profile: 'full' });
  const entry = schemas.findEntry(pointer)!;
  const unsupported = schemas.listUnsupported(entry);

  function listErrors(instance: unknown) {
    expect(unsupported).toEqual([]);
    return schemas.validator
      .findErrors(instance as JsonValue, entry)
      .errors.map(({ schemaPointer }) => schemaPointer.replace('/components/schemas/', ''));
  }

  return {
    unsupported,
    listErrors,
    accepts: (instance: unknown) => listErrors(instance).length === 0,
  };
}

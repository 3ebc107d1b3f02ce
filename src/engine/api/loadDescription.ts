import { getOrInsert } from '../collections';
import type { JsonObject } from '../json/types';
import { getLastToken } from '../pointer/splitPointer';
import { loadEmbeddedSchemas, type EmbeddedSchemas } from '../schema/loadEmbeddedSchemas';
import type {
  MessageKind,
  OpenApiVersion,
  SchemaOptions,
  UnsupportedKeyword,
} from '../schema/types';
import { createRouter, type Router } from './createRouter';
import { readDescription } from './readDescription';
import { findMemberPointer } from './reading/readContents';
import type { ApiDescription, Content, Operation, Parameter } from './types';

export const MESSAGE_KINDS: readonly MessageKind[] = ['request', 'response'];

/** Each method does its work on the first call. */
export type LoadedDescription = {
  kind: 'description';
  description: ApiDescription;
  findRoute: Router;
  getSchemas(messageKind: MessageKind): EmbeddedSchemas;
  /** Why the schema at `pointer` fails closed. */
  listSchemaFaults(messageKind: MessageKind, pointer: string): UnsupportedKeyword[];
  /** Why `operation` fails closed, in itself or in a schema that it reaches. */
  listFaults(operation: Operation): UnsupportedKeyword[];
};

export function listSchemaPointers(operation: Operation, messageKind: MessageKind): string[] {
  const pointers: (string | null)[] = [];
  function addPointers(owner: Parameter | Content): void {
    pointers.push(owner.schemaPointer, findMemberPointer(owner, 'itemSchema'));
  }

  if (messageKind === 'request') {
    operation.parameters.forEach(addPointers);
    operation.requestBody?.contents.forEach(addPointers);
  } else {
    for (const { headers, contents } of operation.responses) {
      headers.forEach(addPointers);
      contents.forEach(addPointers);
    }
  }
  return pointers.filter(pointer => pointer !== null);
}

/** `version` is `identifyVersion(root)`. */
export function loadDescription(
  root: JsonObject,
  version: OpenApiVersion,
  options: SchemaOptions,
): LoadedDescription {
  const description = readDescription(root, version);
  const schemasByKind = new Map<MessageKind, EmbeddedSchemas>();
  const faultsByOperation = new Map<Operation, UnsupportedKeyword[]>();
  let router: Router | undefined;

  function getSchemas(messageKind: MessageKind): EmbeddedSchemas {
    return getOrInsert(schemasByKind, messageKind, () => {
      const entryPointers = description.operations.flatMap(operation =>
        listSchemaPointers(operation, messageKind),
      );
      return loadEmbeddedSchemas(root, { version, messageKind, entryPointers }, options);
    });
  }

  function listSchemaFaults(messageKind: MessageKind, pointer: string): UnsupportedKeyword[] {
    const schemas = getSchemas(messageKind);
    const entry = schemas.findEntry(pointer);
    const reason = 'A schema must be an object, true or false';
    return entry === null
      ? [{ pointer, keyword: getLastToken(pointer), reason, remedy: null }]
      : schemas.listUnsupported(entry);
  }

  function findFaults(operation: Operation): UnsupportedKeyword[] {
    const schemaFaults = MESSAGE_KINDS.flatMap(messageKind =>
      listSchemaPointers(operation, messageKind).flatMap(pointer =>
        listSchemaFaults(messageKind, pointer),
      ),
    );
    const faults = operation.faults.concat(schemaFaults);
    return Array.from(new Map(faults.map(fault => [fault.pointer, fault])).values());
  }

  return {
    kind: 'description',
    description,
    findRoute: (address, requirements) =>
      (router ??= createRouter(description))(address, requirements),
    getSchemas,
    listSchemaFaults,
    listFaults: operation => getOrInsert(faultsByOperation, operation, () => findFaults(operation)),
  };
}

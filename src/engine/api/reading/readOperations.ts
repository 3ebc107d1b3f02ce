import { appendToken } from '../../pointer/formatPointer';
import type { Located, Operation, OperationName } from '../types';
import { isNotExtension, type LocatedMember, type ObjectReader } from './ObjectReader';
import { readOperation, type OperationSource } from './readOperation';

const METHODS = ['get', 'put', 'post', 'delete', 'options', 'head', 'patch', 'trace', 'query'];

/** Of the operation that stands for the part of a path item that cannot be read. */
export const UNKNOWN_METHOD = 'ANY';

/** `x-webhooks` is how descriptions before OpenAPI 3.1 declare webhooks. */
const WEBHOOK_MAP_NAMES = ['webhooks', 'x-webhooks'];

/** `path` is the key of the operation's path item. */
type PathOperation = Pick<OperationSource, 'object' | 'pathItems'> & {
  method: string;
  path: string;
  /** The operation's own reader. */
  reader: ObjectReader;
};

function listMethodMembers(reader: ObjectReader, pathItem: Located): LocatedMember[] {
  return reader
    .listMembers(pathItem, name => METHODS.includes(name.toLowerCase()))
    .concat(reader.listMembers(reader.readMember(pathItem, 'additionalOperations')));
}

/**
 * The members beside the `$ref` of a path item apply too, and take precedence. What cannot be read
 * becomes one operation with the faults, so that it fails closed instead of being left out.
 */
function readPathItem(reader: ObjectReader, map: Located, path: string): PathOperation[] {
  const pointer = appendToken(map.pointer, path);
  const item = reader.readInlineObject(map.value[path], pointer);
  const items = new Set([reader.resolveReference(item), item]);
  const pathItems = Array.from(items).filter(pathItem => pathItem !== null);
  const members = pathItems.flatMap(pathItem => listMethodMembers(reader, pathItem));
  const objectsByMethod = new Map(members.map(member => [member.name.toUpperCase(), member]));
  const operations: PathOperation[] = Array.from(objectsByMethod, ([method, object]) => {
    return { method, path, object, pathItems, reader: reader.createChild() };
  });
  const object = { pointer, value: {} };
  return reader.faults.length === 0
    ? operations
    : operations.concat({ method: UNKNOWN_METHOD, path, object, pathItems: [], reader });
}

function listPathOperations(reader: ObjectReader, map: Located | null): PathOperation[] {
  if (map === null) {
    return [];
  }
  return Object.keys(map.value)
    .filter(isNotExtension)
    .flatMap(path => readPathItem(reader.createChild(), map, path));
}

export function removeParameterNames(path: string): string {
  return path.replace(/\{[^}]*\}/g, '{}');
}

function createPathName({ method, path }: PathOperation): OperationName {
  const key = `${method} ${removeParameterNames(path)}`;
  return { key, label: `${method} ${path}`, kind: 'path', method, path };
}

function createWebhookName({ method, path }: PathOperation): OperationName {
  const label = `${method} ${path} (webhook)`;
  return { key: label, label, kind: 'webhook', method, path };
}

/** A client sees the URL expression of a callback and not its name, so the key has the former. */
function createCallbackName(
  { method, path: expression }: PathOperation,
  callbackName: string,
  parent: OperationName,
): OperationName {
  return {
    key: `${method} ${expression} (callback of ${parent.key})`,
    label: `${method} ${callbackName} (callback of ${parent.label})`,
    kind: 'callback',
    method,
    path: callbackName,
  };
}

/** Each operation is followed by its callbacks. `reader` gets the faults that concern them all. */
export function readOperations(reader: ObjectReader): Operation[] {
  const operationsByKey = new Map<string, Operation>();

  function addOperation(source: PathOperation, name: OperationName, parent?: OperationName): void {
    // OpenAPI forbids paths that differ only in their parameters' names, but real APIs have them.
    const key = operationsByKey.has(name.key) ? `${name.key} ${name.label}` : name.key;
    const operationReader = source.reader;
    const operation = readOperation(operationReader, {
      ...source,
      name: { ...name, key },
      parentKey: parent?.key ?? null,
    });
    operationsByKey.set(key, operation);
    const callbackMap = operationReader.readMember(operation, 'callbacks');
    for (const callback of operationReader.listMembers(callbackMap)) {
      if (parent !== undefined) {
        operationReader.addFault(callback.pointer, 'A callback of a callback is not supported');
        continue;
      }
      for (const member of listPathOperations(operationReader, callback)) {
        const callbackName = createCallbackName(member, callback.name, operation.name);
        addOperation(member, callbackName, operation.name);
      }
    }
  }

  for (const source of listPathOperations(reader, reader.readMember(reader.root, 'paths'))) {
    addOperation(source, createPathName(source));
  }
  for (const mapName of WEBHOOK_MAP_NAMES) {
    for (const source of listPathOperations(reader, reader.readMember(reader.root, mapName))) {
      addOperation(source, createWebhookName(source));
    }
  }
  return Array.from(operationsByKey.values());
}

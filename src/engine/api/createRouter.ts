import type { MessageKind, MessageRole } from '../schema/types';
import { createOperationFinder } from './routing/createOperationFinder';
import { findContent, findResponse, getBodyStatus } from './routing/selectBody';
import type {
  ApiDescription,
  Content,
  Operation,
  PayloadAddress,
  RouteMiss,
  RouteResult,
} from './types';

/** Each turns off a fallback for a call that does not follow the description exactly. */
export type RouteRequirements = { requiresBasePath?: boolean; requiresMediaType?: boolean };

export type Router = (address: PayloadAddress, requirements?: RouteRequirements) => RouteResult;

/** The API sends the request of a webhook or a callback. `operation` is null for a component. */
export function getMessageRole(operation: Operation | null, messageKind: MessageKind): MessageRole {
  const isReversed = operation !== null && operation.name.kind !== 'path';
  return (messageKind === 'request') === isReversed ? 'outgoing' : 'incoming';
}

function createMiss(
  missingPart: RouteMiss['missingPart'],
  operation: Operation | null = null,
): RouteResult {
  return { ok: false, missingPart, operation };
}

/** `status` is null for the request. */
function routeToOperation(
  operation: Operation | null,
  status: string | null,
  selectContent: (contents: Content[]) => Content | undefined,
): RouteResult {
  if (operation === null) {
    return createMiss('operation');
  }
  const response = status === null ? null : findResponse(operation.responses, status);
  if (response === undefined) {
    return createMiss('status', operation);
  }
  const contents = (response ?? operation.requestBody)?.contents ?? [];
  const content = selectContent(contents);
  if (content === undefined) {
    return createMiss(contents.length === 0 ? 'body' : 'mediaType', operation);
  }
  return {
    ok: true,
    route: {
      operation,
      label: operation.name.label,
      messageKind: response === null ? 'request' : 'response',
      status: response?.status ?? null,
      content,
      schemaPointer: content.schemaPointer,
    },
  };
}

/** Finds the body that describes a payload. It compiles no schema. */
export function createRouter({ operations, componentPointers }: ApiDescription): Router {
  const operationsByKey = new Map(operations.map(operation => [operation.name.key, operation]));
  const findOperation = createOperationFinder(operations);

  function routeToComponent(name: string, messageKind: MessageKind): RouteResult {
    const schemaPointer = componentPointers.get(name);
    if (schemaPointer === undefined) {
      return createMiss('component');
    }
    const route = { operation: null, status: null, content: null };
    return { ok: true, route: { ...route, label: name, messageKind, schemaPointer } };
  }

  return ({ exchange, assignment }, { requiresBasePath = false, requiresMediaType } = {}) => {
    if (assignment?.kind === 'component') {
      return routeToComponent(assignment.name, assignment.messageKind);
    }
    if (assignment !== undefined) {
      const operation = operationsByKey.get(assignment.operationKey) ?? null;
      return routeToOperation(
        operation,
        assignment.status,
        contents =>
          findContent(contents, exchange?.mediaType ?? '') ??
          findContent(contents, '') ??
          contents[0],
      );
    }
    if (exchange === undefined) {
      return createMiss('address');
    }
    const operation = findOperation(exchange, requiresBasePath);
    const isRequest = exchange.messageKind === 'request';
    if (operation !== null && !isRequest && exchange.status === null) {
      return createMiss('status', operation);
    }
    const status = isRequest ? null : String(getBodyStatus(exchange));
    return routeToOperation(operation, status, contents =>
      findContent(contents, exchange.mediaType, requiresMediaType),
    );
  };
}

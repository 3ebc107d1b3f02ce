import { hasQueryName } from '../api/diff/compareParameters';
import { findRoutes, getRoutedOperation } from '../api/findRoutes';
import type { LoadedDescription } from '../api/loadDescription';
import { JSON_MEDIA_TYPE } from '../api/mediaTypes';
import type { HttpExchange, Operation, PayloadAddress, RouteResult } from '../api/types';
import { listDistinct } from '../collections';
import { SIDES, type Sides } from '../schema/comparison/sides';

const NEUTRAL_HOST = 'example.com';
const NEUTRAL_MEDIA_TYPE = 'application/example+json';

/** The second is for an API that has a literal path with the first. */
const PARAMETER_VALUES = ['1', 'example'];

/** The parts of a description are objects, so equal routes have identical parts. */
function isSameRoute(left: RouteResult, right: RouteResult): boolean {
  const listParts = (result: RouteResult): unknown[] => [
    getRoutedOperation(result),
    result.ok ? result.route.content : result.missingPart,
    result.ok && result.route.status,
  ];
  const rightParts = listParts(right);
  return listParts(left).every((part, index) => part === rightParts[index]);
}

function listPaths({ name, servers }: Operation): string[] {
  const templates = servers.map(({ basePath }) => basePath + name.path).concat(name.path);
  return PARAMETER_VALUES.flatMap(value =>
    templates.map(template => template.replace(/\{[^}]*\}/g, value)),
  );
}

/** Only the method, the status and the kind of message come from `exchange` itself. */
function listNeutralExchanges(exchange: HttpExchange, routes: RouteResult[]): HttpExchange[] {
  const { method, status, messageKind } = exchange;
  const operations = routes.flatMap(route => getRoutedOperation(route) ?? []);
  const queryNames = listDistinct(
    operations
      .flatMap(({ parameters }) => parameters)
      .filter(parameter => parameter.location === 'query' && hasQueryName({ exchange }, parameter))
      .map(({ name }) => name),
  );
  // A host that a description names must have its base path, which can decide the route.
  const declaredHosts = operations.flatMap(({ servers }) => servers[0].host ?? []);
  const mediaTypes = routes
    .flatMap(result => (result.ok && result.route.content?.mediaType) || [])
    .map(range => range.replace(/\*/g, 'example'))
    .concat(JSON_MEDIA_TYPE, NEUTRAL_MEDIA_TYPE, '');
  return [NEUTRAL_HOST, ...declaredHosts].flatMap(host =>
    listDistinct(operations.flatMap(listPaths)).flatMap(path =>
      mediaTypes.map(mediaType => ({
        method,
        host,
        path,
        status,
        mediaType,
        messageKind,
        queryNames,
      })),
    ),
  );
}

/**
 * Returns an address that both descriptions route as they do `address`, with a host, a path, a media
 * type and query names that come from them alone. Returns null when it finds none.
 */
export function findNeutralAddress(
  descriptions: Sides<LoadedDescription>,
  address: PayloadAddress,
): PayloadAddress | null {
  const { exchange, assignment } = address;
  const routes = findRoutes(descriptions, address);
  const exchanges = exchange ? listNeutralExchanges(exchange, Object.values(routes)) : [];
  const addresses: PayloadAddress[] = exchanges.map(other => ({ exchange: other, assignment }));
  const isEquivalent = (other: PayloadAddress): boolean => {
    const otherRoutes = findRoutes(descriptions, other);
    return SIDES.every(side => isSameRoute(routes[side], otherRoutes[side]));
  };
  return addresses.concat(assignment ? { assignment } : []).find(isEquivalent) ?? null;
}

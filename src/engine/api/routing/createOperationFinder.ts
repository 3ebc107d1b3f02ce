import { getOrInsert } from '../../collections';
import { decodeFragment } from '../../schema/document/resolveUri';
import { UNKNOWN_METHOD } from '../reading/readOperations';
import type { HttpExchange, Operation } from '../types';

type SegmentPattern = string | RegExp;

/** `rank` has one digit for each segment, so that the smaller one is literal further to the left. */
type PathPattern = { operation: Operation; segments: SegmentPattern[]; rank: string };

type PatternIndex = Map<string, PathPattern[]>;

const PARAMETER = /\{[^}]*\}/;

/** Empty segments do not count, so a trailing slash does not either. */
function splitPath(path: string): string[] {
  return path
    .split('/')
    .filter(segment => segment !== '')
    .map(segment => decodeFragment(segment) ?? segment);
}

function compileSegment(segment: string): SegmentPattern {
  const literals = segment.split(PARAMETER);
  const escapedLiterals = literals.map(literal => literal.replace(/[^\w]/g, '\\$&'));
  return literals.length === 1 ? segment : new RegExp(`^${escapedLiterals.join('[^]+')}$`);
}

/** A literal comes first, then a mix such as `{name}.json`, then a parameter alone. */
function rankSegment(segment: string): number {
  if (!PARAMETER.test(segment)) {
    return 0;
  }
  return segment.replace(PARAMETER, '') === '' ? 2 : 1;
}

function indexPatterns(
  operations: Operation[],
  listBasePaths: (operation: Operation) => string[],
): PatternIndex {
  const index: PatternIndex = new Map();
  for (const operation of operations) {
    for (const basePath of new Set(listBasePaths(operation))) {
      const segments = splitPath(`${basePath}/${operation.name.path}`);
      getOrInsert(index, `${operation.name.method} ${segments.length}`, () => []).push({
        operation,
        segments: segments.map(compileSegment),
        rank: segments.map(rankSegment).join(''),
      });
    }
  }
  return index;
}

function findMatch(index: PatternIndex, { method, path }: HttpExchange): Operation | null {
  const segments = splitPath(path);
  const isMatch = (pattern: SegmentPattern, segmentIndex: number): boolean =>
    typeof pattern === 'string'
      ? pattern === segments[segmentIndex]
      : pattern.test(segments[segmentIndex]);
  const hasSameEnding = ({ operation }: PathPattern): boolean =>
    operation.name.path.endsWith('/') === path.endsWith('/');
  const [best] = [method, UNKNOWN_METHOD]
    .flatMap(name => index.get(`${name} ${segments.length}`) ?? [])
    .filter(pattern => pattern.segments.every(isMatch))
    .sort(
      (left, right) =>
        Number(left.rank > right.rank) - Number(left.rank < right.rank) ||
        Number(hasSameEnding(right)) - Number(hasSameEnding(left)),
    );
  return best?.operation ?? null;
}

/** Proxies record a default port, and browsers do not. */
function removeDefaultPort(host: string): string {
  return host.replace(/:(?:80|443)$/, '');
}

/**
 * The host does not select an operation, because traffic often comes from a test server. Such a
 * server can also lack the base path, which only the hosts that the description names must have.
 */
export function createOperationFinder(
  allOperations: Operation[],
): (exchange: HttpExchange, requiresBasePath: boolean) => Operation | null {
  const operations = allOperations.filter(({ name }) => name.kind === 'path');
  const hosts = new Set(
    operations
      .flatMap(({ servers }) => servers.flatMap(({ host }) => host ?? []))
      .map(removeDefaultPort),
  );
  const prefixedIndex = indexPatterns(operations, ({ servers }) =>
    servers.map(({ basePath }) => basePath),
  );
  const bareIndex = indexPatterns(operations, () => ['']);
  return (exchange, requiresBasePath) =>
    findMatch(prefixedIndex, exchange) ??
    (requiresBasePath || hosts.has(removeDefaultPort(exchange.host))
      ? null
      : findMatch(bareIndex, exchange));
}

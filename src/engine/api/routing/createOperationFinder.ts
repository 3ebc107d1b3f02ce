import { getOrInsert } from '../../collections';
import { decodeFragment } from '../../schema/document/resolveUri';
import { UNKNOWN_METHOD } from '../reading/readOperations';
import type { HttpExchange, Operation } from '../types';

/**
 * `rank` has one digit for each segment, so that the smaller one is literal further to the left.
 * `index` follows the order of the description.
 */
type PathPattern = { operation: Operation; rank: string; index: number };

/** A node of a trie of path segments. `patterns` are those that end here. */
type PathNode = {
  literals: Map<string, PathNode>;
  templates: { expression: RegExp; node: PathNode }[];
  patterns: PathPattern[];
};

const PARAMETER = /\{[^}]*\}/;

/** Empty segments do not count, so a trailing slash does not either. */
function splitPath(path: string): string[] {
  return path
    .split('/')
    .filter(segment => segment !== '')
    .map(segment => decodeFragment(segment) ?? segment);
}

function createNode(): PathNode {
  return { literals: new Map(), templates: [], patterns: [] };
}

function insertSegment({ literals, templates }: PathNode, segment: string): PathNode {
  if (!PARAMETER.test(segment)) {
    return getOrInsert(literals, segment, createNode);
  }
  const escapedParts = segment.split(PARAMETER).map(part => part.replace(/[^\w]/g, '\\$&'));
  const expression = new RegExp(`^${escapedParts.join('[^]+')}$`);
  let template = templates.find(other => other.expression.source === expression.source);
  if (template === undefined) {
    template = { expression, node: createNode() };
    templates.push(template);
  }
  return template.node;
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
): PathNode {
  const root = createNode();
  operations.forEach((operation, index) => {
    for (const basePath of new Set(listBasePaths(operation))) {
      const segments = splitPath(`${basePath}/${operation.name.path}`);
      const rank = segments.map(rankSegment).join('');
      segments.reduce(insertSegment, root).patterns.push({ operation, rank, index });
    }
  });
  return root;
}

function listMatches(root: PathNode, segments: string[]): PathPattern[] {
  let nodes = [root];
  segments.forEach(segment => {
    const children: PathNode[] = [];
    nodes.forEach(({ literals, templates }) => {
      const literalNode = literals.get(segment);
      if (literalNode !== undefined) {
        children.push(literalNode);
      }
      templates.forEach(({ expression, node }) => expression.test(segment) && children.push(node));
    });
    nodes = children;
  });
  return nodes.flatMap(node => node.patterns);
}

function findMatch(root: PathNode, { method, path }: HttpExchange): Operation | null {
  const hasSameEnding = ({ operation }: PathPattern): boolean =>
    operation.name.path.endsWith('/') === path.endsWith('/');
  const hasSameMethod = ({ operation }: PathPattern): boolean => operation.name.method === method;
  const [best] = listMatches(root, splitPath(path))
    .filter(pattern => hasSameMethod(pattern) || pattern.operation.name.method === UNKNOWN_METHOD)
    .sort(
      (left, right) =>
        Number(left.rank > right.rank) - Number(left.rank < right.rank) ||
        Number(hasSameEnding(right)) - Number(hasSameEnding(left)) ||
        Number(hasSameMethod(right)) - Number(hasSameMethod(left)) ||
        left.index - right.index,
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

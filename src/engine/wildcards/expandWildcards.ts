import { applyParsedPatch } from '../patch/applyParsedPatch';
import { findChildNode } from '../patch/findTarget';
import {
  openContainer,
  scanChildren,
  type SourceDocument,
  type SourceNode,
} from '../patch/sourceTree';
import type { Operation, ParsedPatch, PatchResult } from '../patch/types';
import { formatPointer } from '../pointer/formatPointer';

const WILDCARD = '*';

/** A pointer without wildcards, and the index that each of its wildcards became. */
type Match = { tokens: string[]; indices: number[] };

type Search = {
  tokens: string[];
  /** The indices that the first wildcards take. Further wildcards take every index. */
  pairedIndices: number[];
  /** Lists the items of a final wildcard last to first, so that no edit shifts a later one. */
  isDescending: boolean;
  matches: Match[];
};

function listIndices(search: Search, node: SourceNode, match: Match): number[] | null {
  const container = openContainer(node);
  if (container === null || container.childrenByKey) {
    return null;
  }
  if (match.indices.length < search.pairedIndices.length) {
    return [search.pairedIndices[match.indices.length]];
  }
  const indices = Array.from({ length: scanChildren(container, Infinity) }, (_, index) => index);
  const isFinal = match.tokens.length === search.tokens.length - 1;
  return isFinal && search.isDescending ? indices.reverse() : indices;
}

/** Where a value is missing, the remaining tokens stay as written, and the operation reports it. */
function collectMatches(search: Search, node: SourceNode | undefined, match: Match): void {
  const { tokens, indices } = match;
  if (node === undefined || !search.tokens.includes(WILDCARD, tokens.length)) {
    search.matches.push({ tokens: tokens.concat(search.tokens.slice(tokens.length)), indices });
    return;
  }
  const token = search.tokens[tokens.length];
  const itemIndices = token === WILDCARD ? listIndices(search, node, match) : null;
  if (itemIndices === null) {
    collectMatches(search, findChildNode(node, token), { tokens: tokens.concat(token), indices });
    return;
  }
  for (const index of itemIndices) {
    const itemMatch = { tokens: tokens.concat(String(index)), indices: indices.concat(index) };
    collectMatches(search, findChildNode(node, String(index)), itemMatch);
  }
}

function listMatches(root: SourceNode, query: Omit<Search, 'matches'>): Match[] {
  const { tokens, pairedIndices, isDescending } = query;
  const search: Search = { tokens, pairedIndices, isDescending, matches: [] };
  collectMatches(search, root, { tokens: [], indices: [] });
  return search.matches;
}

/** Items that are moved out of an array leave in order, so each is its first item in turn. */
function getSourceTokens(operation: Operation, { tokens }: Match): string[] {
  const lastIndex = tokens.length - 1;
  const removesItems =
    operation.op === 'move' &&
    operation.from !== operation.path &&
    tokens[lastIndex] !== operation.fromTokens[lastIndex];
  return removesItems ? tokens.slice(0, lastIndex).concat('0') : tokens;
}

export function hasWildcard({ pathTokens, fromTokens }: Operation): boolean {
  return pathTokens.includes(WILDCARD) || fromTokens.includes(WILDCARD);
}

/**
 * Expands each `*` that refers into an array to every item that the array has now. In an object,
 * `*` is an ordinary key. The wildcards of `path` take the indices of those of `from`, in order.
 */
export function expandWildcards({ root }: SourceDocument, operation: Operation): Operation[] {
  const { op, pathTokens, fromTokens } = operation;
  const isDescending = op !== 'replace' && op !== 'test';
  const sources = listMatches(root, { tokens: fromTokens, pairedIndices: [], isDescending: false });
  return sources.flatMap(source => {
    const query = { tokens: pathTokens, pairedIndices: source.indices, isDescending };
    const sourceTokens = getSourceTokens(operation, source);
    return listMatches(root, query).map(({ tokens }) => {
      const expanded = { ...operation, path: formatPointer(tokens), pathTokens: tokens };
      if (expanded.from !== null) {
        expanded.from = formatPointer(sourceTokens);
        expanded.fromTokens = sourceTokens;
      }
      return expanded;
    });
  });
}

/** Without a wildcard, the plain patch stays the user's text. */
export function applyWildcardPatch(documentText: string, patch: ParsedPatch): PatchResult {
  return patch.operations.some(hasWildcard)
    ? applyParsedPatch(documentText, patch, expandWildcards)
    : applyParsedPatch(documentText, patch);
}

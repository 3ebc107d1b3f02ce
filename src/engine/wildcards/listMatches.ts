import { findChild } from '../patch/findTarget';
import { openContainer, scanChildren, type Container, type SourceNode } from '../patch/sourceTree';

export const WILDCARD = '*';

/** One location that a pointer with wildcards refers to. */
export type Match = {
  /** From a missing value on, the tokens stay as written. */
  tokens: string[];
  /** The index that each wildcard became. */
  indices: number[];
  /** Undefined where the location holds no value. */
  node: SourceNode | undefined;
  /** Null for the root, and where the parent is missing or a scalar. */
  parent: Container | null;
};

type Search = { pairedIndices: number[]; isDescending: boolean; matches: Match[] };

function collectItemMatches(search: Search, array: Container, match: Match, depth: number): void {
  const itemCount = scanChildren(array, Infinity);
  const isDescending = search.isDescending && depth === match.tokens.length - 1;
  for (let position = 0; position < itemCount; position++) {
    const index = isDescending ? itemCount - 1 - position : position;
    const tokens = match.tokens.slice();
    tokens[depth] = String(index);
    const node = array.children.getItem(index).value;
    const itemMatch = { tokens, indices: match.indices.concat(index), node, parent: array };
    collectMatches(search, itemMatch, depth + 1);
  }
}

/** Advances `match`, which is resolved for its first `startDepth` tokens. */
function collectMatches(search: Search, match: Match, startDepth: number): void {
  const { tokens, indices } = match;
  for (let depth = startDepth; depth < tokens.length; depth++) {
    const parent = match.node ? openContainer(match.node) : null;
    if (tokens[depth] === WILDCARD && parent?.childrenByKey === null) {
      if (indices.length >= search.pairedIndices.length) {
        collectItemMatches(search, parent, match, depth);
        return;
      }
      const index = search.pairedIndices[indices.length];
      indices.push(index);
      tokens[depth] = String(index);
    }
    match.parent = parent;
    match.node = parent ? findChild(parent, tokens[depth])?.value : undefined;
  }
  search.matches.push(match);
}

/**
 * Expands each `*` that refers into an array. In an object, `*` is an ordinary key. The first
 * wildcards take `pairedIndices`, and further ones take every index. `isDescending` lists the items
 * of a final wildcard last to first, so that no edit shifts a later one.
 */
export function listMatches(
  root: SourceNode,
  tokens: string[],
  pairedIndices: number[] = [],
  isDescending = false,
): Match[] {
  const search: Search = { pairedIndices, isDescending, matches: [] };
  collectMatches(search, { tokens: tokens.slice(), indices: [], node: root, parent: null }, 0);
  return search.matches;
}

/** For `tokens` whose wildcards all take `pairedIndices`. Any other pointer matches no value. */
export function findPairedMatch(
  root: SourceNode,
  tokens: string[],
  pairedIndices: number[],
): Match {
  const matches = listMatches(root, tokens, pairedIndices);
  return matches.length === 1 ? matches[0] : { tokens, indices: [], node: undefined, parent: null };
}

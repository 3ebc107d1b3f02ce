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

function createRootMatch(root: SourceNode, tokens: string[]): Match {
  return { tokens: tokens.slice(), indices: [], node: root, parent: null };
}

/**
 * Resolves the tokens of `match` from `startDepth` on. Returns the depth at which it stopped: their
 * length, or that of a wildcard without a paired index, whose array is then `match.parent`.
 */
function advanceMatch(match: Match, startDepth: number, pairedIndices: number[]): number {
  const { tokens, indices } = match;
  for (let depth = startDepth; depth < tokens.length; depth++) {
    const parent = match.node ? openContainer(match.node) : null;
    match.parent = parent;
    if (tokens[depth] === WILDCARD && parent?.childrenByKey === null) {
      if (indices.length >= pairedIndices.length) {
        return depth;
      }
      const index = pairedIndices[indices.length];
      indices.push(index);
      tokens[depth] = String(index);
    }
    match.node = parent ? findChild(parent, tokens[depth])?.value : undefined;
  }
  return tokens.length;
}

function collectMatches(search: Search, match: Match, startDepth: number): void {
  const depth = advanceMatch(match, startDepth, search.pairedIndices);
  const { parent } = match;
  if (depth === match.tokens.length || parent === null) {
    search.matches.push(match);
    return;
  }
  const firstMatchIndex = search.matches.length;
  for (let index = 0; index < scanChildren(parent, index + 1); index++) {
    const tokens = match.tokens.slice();
    tokens[depth] = String(index);
    const node = parent.children.getItem(index).value;
    collectMatches(
      search,
      { tokens, indices: match.indices.concat(index), node, parent },
      depth + 1,
    );
  }
  if (search.isDescending && depth === match.tokens.length - 1) {
    const itemMatches = search.matches.splice(firstMatchIndex);
    itemMatches.reverse().forEach(itemMatch => search.matches.push(itemMatch));
  }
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
  collectMatches(search, createRootMatch(root, tokens), 0);
  return search.matches;
}

/** For `tokens` whose wildcards all take `pairedIndices`. Any other pointer matches no value. */
export function findPairedMatch(
  root: SourceNode,
  tokens: string[],
  pairedIndices: number[],
): Match {
  const match = createRootMatch(root, tokens);
  const isResolved = advanceMatch(match, 0, pairedIndices) === tokens.length;
  return isResolved ? match : { ...match, node: undefined, parent: null };
}

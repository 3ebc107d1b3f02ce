import { applyParsedPatch } from '../patch/applyParsedPatch';
import type { SourceDocument } from '../patch/sourceTree';
import type { Operation, ParsedPatch, PatchResult } from '../patch/types';
import { formatPointer } from '../pointer/formatPointer';
import { listMatches, WILDCARD, type Match } from './listMatches';

/** Items that are moved out of an array leave in order, so each is its first item in turn. */
function getSourceTokens(operation: Operation, { tokens }: Match): string[] {
  const lastIndex = tokens.length - 1;
  const removesItems =
    operation.op === 'move' &&
    operation.from !== operation.path &&
    tokens[lastIndex] !== operation.fromTokens[lastIndex];
  return removesItems ? tokens.slice(0, lastIndex).concat('0') : tokens;
}

function hasWildcard({ pathTokens, fromTokens }: Operation): boolean {
  return pathTokens.includes(WILDCARD) || fromTokens.includes(WILDCARD);
}

/**
 * Expands each `*` that refers into an array to every item that the array has now. In an object,
 * `*` is an ordinary key. The wildcards of `path` take the indices of those of `from`, in order.
 */
function expandWildcards({ root }: SourceDocument, operation: Operation): Operation[] {
  const { op, pathTokens, fromTokens } = operation;
  const isDescending = op !== 'replace' && op !== 'test';
  const sources = listMatches(root, fromTokens);
  return sources.flatMap(source => {
    const sourceTokens = getSourceTokens(operation, source);
    return listMatches(root, pathTokens, source.indices, isDescending).map(({ tokens }) => {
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

import { visitChildren } from '../../engine/json/parsing/listChildren';
import { skipValue, skipWhitespace } from '../../engine/json/parsing/scanner';
import type { SourceRange } from '../../engine/json/types';
import { appendToken } from '../../engine/pointer/formatPointer';

/** Reaches /data/repository/issues/edges, as in a GraphQL response. */
const MAX_POINTER_DEPTH = 4;
const MAX_OFFERED_COUNT = 5;

type NestedArray = SourceRange & { pointer: string; isEmpty: boolean };

/** Lists the arrays that members lead to from the root object. `text` may be malformed. */
export function findNestedArrays(text: string): NestedArray[] {
  const arrays: NestedArray[] = [];

  function visitValue(startOffset: number, pointer: string, depth: number): number {
    if (text[startOffset] === '{' && depth < MAX_POINTER_DEPTH) {
      return visitChildren(text, startOffset, (valueOffset, key) =>
        visitValue(valueOffset, appendToken(pointer, key ?? ''), depth + 1),
      );
    }
    const endOffset = skipValue(text, startOffset);
    if (text[startOffset] === '[' && depth > 0) {
      const isEmpty = text[skipWhitespace(text, startOffset + 1)] === ']';
      arrays.push({ pointer, startOffset, endOffset, isEmpty });
    }
    return endOffset;
  }

  try {
    visitValue(skipWhitespace(text, 0), '', 0);
  } catch (error) {
    // A member name with an invalid escape ends the search.
    if ((error as Error).name !== 'SyntaxError') {
      throw error;
    }
  }
  return arrays;
}

/** The pointers that the preview offers: those of the longest arrays, which hold the payloads. */
export function listOfferedPointers(arrays: NestedArray[]): string[] {
  const getLength = (array: NestedArray): number => array.endOffset - array.startOffset;
  return arrays
    .filter(array => !array.isEmpty)
    .sort((first, second) => getLength(second) - getLength(first))
    .slice(0, MAX_OFFERED_COUNT)
    .map(array => array.pointer);
}

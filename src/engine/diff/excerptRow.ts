import { excerptChangedValue } from '../json/display/excerptChangedValue';
import type { ChangedLines } from '../json/display/listChangedLines';
import type { JsonValue } from '../json/types';
import { getLastToken, getParentPointer } from '../pointer/splitPointer';
import { mapSides, type Sides } from '../schema/comparison/sides';
import type { DiffRow } from './rows/types';

/** True when both name the same member at the same depth, whatever their ancestors are called. */
function areSimilarPointers({ baseline, candidate }: Sides<string>): boolean {
  return (
    getLastToken(baseline) === getLastToken(candidate) &&
    baseline.split('/').length === candidate.split('/').length
  );
}

/** The lines before and after one change. `roots` are the documents as they are written. */
export function excerptRow(row: DiffRow, roots: Sides<JsonValue>): ChangedLines {
  const { sourcePointers, beforeText, afterText, keyword } = row;
  const locations = mapSides(sourcePointers, (pointer, side) => ({ root: roots[side], pointer }));
  // A row can be about a keyword of an object that both sides have, such as a parameter.
  const isOneLocation = areSimilarPointers(sourcePointers);
  const changedLines = excerptChangedValue(
    beforeText !== null || isOneLocation ? locations.baseline : null,
    afterText !== null || isOneLocation ? locations.candidate : null,
  );
  if (changedLines.hunks.length > 0 || getLastToken(sourcePointers.candidate) !== keyword) {
    return changedLines;
  }
  // A sibling changed the meaning of the keyword, as `nullable` does for `type`.
  const owners = mapSides(locations, ({ root, pointer }) => ({
    root,
    pointer: getParentPointer(pointer),
  }));
  return excerptChangedValue(owners.baseline, owners.candidate);
}

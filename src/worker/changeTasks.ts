import type { ChangeUse } from '../engine/diff/rows/types';
import { excerptChangedValue } from '../engine/json/display/excerptChangedValue';
import type { ChangedLines } from '../engine/json/display/listChangedLines';
import { parseJson } from '../engine/json/parsing/parseJson';
import type { JsonValue } from '../engine/json/types';
import { getLastToken } from '../engine/pointer/splitPointer';
import { mapSides } from '../engine/schema/comparison/sides';
import type { SchemaSide } from '../engine/schema/types';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';

export type ChangeDetails = { changedLines: ChangedLines; uses: ChangeUse[] };

/** True when both name the same member at the same depth, whatever their ancestors are called. */
function areSimilarPointers(left: string, right: string): boolean {
  return (
    getLastToken(left) === getLastToken(right) && left.split('/').length === right.split('/').length
  );
}

/** The document as it is written. Both texts parse, or the diff would have no rows. */
function getRoot(pair: PreparedSchemaPair, side: SchemaSide): JsonValue {
  const loadedSide = pair.getSide(side);
  if (loadedSide.kind === 'description') {
    return loadedSide.description.root;
  }
  const result = parseJson(pair.schemas[`${side}Text`]);
  if (!result.ok) {
    throw new Error(`The ${side} text of a diff with rows does not parse`);
  }
  return result.value;
}

/** What the page of one row shows besides the row itself. */
export const describeChange = defineSchemaTask(
  (pair, { rowIndex }: { rowIndex: number }): ChangeDetails => {
    const diff = pair.getDiff();
    const { sourcePointers, beforeText, afterText } = diff.formatted.rows[rowIndex];
    const { baseline, candidate } = mapSides(sourcePointers, (pointer, side) => ({
      root: getRoot(pair, side),
      pointer,
    }));
    // A row can be about a keyword of an object that both sides have, such as a parameter.
    const isOneLocation = areSimilarPointers(baseline.pointer, candidate.pointer);
    return {
      changedLines: excerptChangedValue(
        beforeText !== null || isOneLocation ? baseline : null,
        afterText !== null || isOneLocation ? candidate : null,
      ),
      uses: diff.listChangeUses(rowIndex),
    };
  },
);

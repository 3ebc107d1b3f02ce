import { excerptRow } from '../engine/diff/excerptRow';
import type { ChangeUse } from '../engine/diff/rows/types';
import type { ChangedLines } from '../engine/json/display/listChangedLines';
import { parseJson } from '../engine/json/parsing/parseJson';
import type { JsonValue } from '../engine/json/types';
import type { SchemaSide } from '../engine/schema/types';
import { defineSchemaTask, type PreparedSchemaPair } from './defineSchemaTask';

export type ChangeDetails = { changedLines: ChangedLines; uses: ChangeUse[] };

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
    const roots = { baseline: getRoot(pair, 'baseline'), candidate: getRoot(pair, 'candidate') };
    return {
      changedLines: excerptRow(diff.formatted.rows[rowIndex], roots),
      uses: diff.listChangeUses(rowIndex),
    };
  },
);

import type { SchemaPairNode, Selector } from '../../schema/comparison/types';
import type { RowSource, SchemaRows } from '../rows/listSchemaRows';
import type { DiffRow } from '../rows/types';
import { FIELD_KEYWORDS } from '../rows/words/formatField';

/** The field of a row: what `selector` selects in the values that `pair` describes. */
export type RowAnchor = { rowIndex: number; pair: SchemaPairNode; selector: Selector };

function getSelector({ keyword, key }: DiffRow, { edge }: RowSource): Selector {
  const isMember = key !== null && FIELD_KEYWORDS.includes(keyword);
  return edge?.selector ?? (isMember ? { kind: 'member', name: key } : { kind: 'self' });
}

/** Lists the anchors of a row in the graph of the use at `useIndex`. */
export function listRowAnchors(
  { rows, rowSources }: SchemaRows,
  rowIndex: number,
  useIndex: number,
): RowAnchor[] {
  return rowSources[rowIndex]
    .filter(source => source.useIndex === useIndex)
    .flatMap(source => {
      const selector = getSelector(rows[rowIndex], source);
      return source.pairs.map(pair => ({ rowIndex, pair, selector }));
    });
}

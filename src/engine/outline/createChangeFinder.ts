import { getOrInsert, listSortedIndexes } from '../collections';
import type { DiffRow } from '../diff/rows/types';
import { FIELD_KEYWORDS } from '../diff/rows/words/formatField';
import { formatPointer } from '../pointer/formatPointer';
import { parsePointer } from '../pointer/parsePointer';
import { getNodePointer, type SchemaNode } from '../schema/document/SchemaNode';
import { listNames } from '../schema/query/keywordValues';
import type { SchemaSide } from '../schema/types';

/** The schemas of a value and of the object that has it. `name` is null unless it is a member. */
type FieldSchemas = { nodes: SchemaNode[]; parentNodes: SchemaNode[]; name: string | null };

/** Returns the indexes of the rows that concern a field itself. */
type ChangeFinder = (field: FieldSchemas) => number[];

/** In `/properties/properties`, the second token is a name. */
function endsWithName(tokens: string[]): boolean {
  const parentTokens = tokens.slice(0, -1);
  return parentTokens[parentTokens.length - 1] === 'properties' && !endsWithName(parentTokens);
}

/** Counts the tokens at the end of a source pointer that lead from a schema to the row's value. */
function countValueTokens({ keyword, key }: DiffRow, tokens: string[], hasValue: boolean): number {
  // The row of a required property that is added or removed points to its declaration.
  const isKeyword = (token: string | undefined): boolean =>
    token === keyword || (token === 'properties' && keyword === 'required');
  const [last, secondLast, thirdLast] = tokens.slice(-3).reverse();
  if (!hasValue) {
    const isContainer = isKeyword(last) || (keyword === 'mapping' && last === 'discriminator');
    return key !== null && isContainer && !endsWithName(tokens) ? 1 : 0;
  }
  if (keyword === 'mapping' && thirdLast === 'discriminator') {
    return 3;
  }
  return (key !== null && isKeyword(secondLast)) || secondLast === 'discriminator' ? 2 : 1;
}

/** Returns the location on `side` of the schema that has the row's keyword, or lacks it. */
export function getChangeOwnerPointer(row: DiffRow, side: SchemaSide): string {
  const tokens = parsePointer(row.sourcePointers[side]) ?? [];
  const hasValue = (side === 'baseline' ? row.beforeText : row.afterText) !== null;
  return formatPointer(tokens.slice(0, tokens.length - countValueTokens(row, tokens, hasValue)));
}

/** The change of a field that `side` does not have belongs to the object that lacks it. */
export function createChangeFinder(rows: DiffRow[], side: SchemaSide): ChangeFinder {
  const indexesByOwner = new Map<string, number[]>();
  rows.forEach((row, index) =>
    getOrInsert(indexesByOwner, getChangeOwnerPointer(row, side), () => []).push(index),
  );
  const listIndexes = (nodes: SchemaNode[]): number[] =>
    nodes.flatMap(node => indexesByOwner.get(getNodePointer(node)) ?? []);
  const getFieldName = (index: number): string | null =>
    FIELD_KEYWORDS.includes(rows[index].keyword) ? rows[index].key : null;

  return ({ nodes, parentNodes, name }) => {
    const indexes = listIndexes(nodes);
    const namedNodes = indexes.length > 0 ? nodes : [];
    const memberNames = new Set<string | null>([
      ...listNames(namedNodes, 'properties'),
      ...listNames(namedNodes, 'required'),
    ]);
    return listSortedIndexes([
      ...indexes.filter(index => !memberNames.has(getFieldName(index))),
      ...listIndexes(name === null ? [] : parentNodes).filter(
        index => getFieldName(index) === name,
      ),
    ]);
  };
}

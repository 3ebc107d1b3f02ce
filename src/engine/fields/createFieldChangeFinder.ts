import { listSortedIndexes } from '../collections';
import type { DiffRow } from '../diff/rows/types';
import { FIELD_KEYWORDS } from '../diff/rows/words/formatField';
import { createChangeFinder } from '../outline/createChangeFinder';
import type { SchemaField } from './SchemaField';

/** The finder returns the indexes of the rows that concern a field itself, on either side. */
export function createFieldChangeFinder(rows: DiffRow[]): (field: SchemaField) => number[] {
  const finders = {
    baseline: createChangeFinder(rows, 'baseline'),
    candidate: createChangeFinder(rows, 'candidate'),
  };
  return ({ schemas, parent, step }) => {
    const name = typeof step === 'string' ? step : null;
    const rowIndexes = schemas.flatMap(({ source, nodes }, index) =>
      finders[source.side]({ nodes, parentNodes: parent?.schemas[index].nodes ?? [], name }),
    );
    // A side gives the change of a member that it lacks to the object, but the member is listed too.
    const concernsMember = ({ keyword, key }: DiffRow): boolean =>
      FIELD_KEYWORDS.includes(keyword) && key !== null && key !== name;
    return listSortedIndexes(rowIndexes.filter(rowIndex => !concernsMember(rows[rowIndex])));
  };
}

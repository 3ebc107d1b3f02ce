import type { PayloadRowList, ValueRow } from '../../../../engine/payloadTree/types';

function listValueRows({ rootRow, rows }: PayloadRowList): ValueRow[] {
  return [rootRow, ...rows.filter(row => row.kind === 'value')];
}

/**
 * Finds the row of `list` for the value that `pointer` referred to in `previousList`. Null if an
 * enclosing array has another length now, because its indexes may have shifted.
 */
export function findSameRow(
  pointer: string,
  previousList: PayloadRowList,
  list: PayloadRowList,
): ValueRow | null {
  const rowsByPointer = new Map(listValueRows(list).map(row => [row.pointer, row]));
  const hasResizedArray = listValueRows(previousList)
    .filter(row => row.type === 'array' && pointer.startsWith(`${row.pointer}/`))
    .some(array => rowsByPointer.get(array.pointer)?.childCount !== array.childCount);
  return hasResizedArray ? null : (rowsByPointer.get(pointer) ?? null);
}

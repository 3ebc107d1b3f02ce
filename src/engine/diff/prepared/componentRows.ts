import { getParentPointer } from '../../pointer/splitPointer';
import type { DiffRow } from '../rows/types';
import type { ComponentPair, UnusedComponents } from './findUnusedComponents';

const UNUSED_NOTE = 'No operation of the baseline uses this schema.';

/** Nothing says which role an unused component has, so only a payload can show that it breaks. */
export function rateUnusedRow(row: DiffRow): DiffRow {
  const consequence = `${UNUSED_NOTE} ${row.consequence}`;
  return row.severity === 'breaking'
    ? { ...row, consequence, severity: 'review', isUnproven: true }
    : { ...row, consequence };
}

function createComponentRow(
  { name, schemaPointers }: ComponentPair,
  wording: Pick<DiffRow, 'message' | 'consequence' | 'beforeText' | 'isUnchecked'>,
): DiffRow {
  return rateUnusedRow({
    category: 'type',
    severity: 'review',
    direction: null,
    role: 'both',
    field: name,
    pointer: schemaPointers.candidate,
    keyword: 'schemas',
    key: name,
    sourcePointers: schemaPointers,
    afterText: null,
    operationIndexes: [],
    failClosedSide: null,
    ...wording,
  });
}

/** Lists the rows of the components that cannot be compared, first the removed ones. */
export function listComponentRows({ removed, faulty }: UnusedComponents): DiffRow[] {
  const removedRows = removed.map(({ name, pointer }) =>
    createComponentRow(
      { name, schemaPointers: { baseline: pointer, candidate: getParentPointer(pointer) } },
      {
        message: 'Schema removed',
        consequence: 'Check that no client and no other description refers to it.',
        beforeText: 'declared',
      },
    ),
  );
  const faultyRows = faulty.map(pair =>
    createComponentRow(pair, {
      message: 'Edited, but not compared',
      consequence: 'It fails closed, so the effect of the edit is unknown.',
      beforeText: null,
      isUnchecked: true,
    }),
  );
  return removedRows.concat(faultyRows);
}

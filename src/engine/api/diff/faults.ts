import type { ComparedOperation } from '../../diff/rows/types';
import { getOtherSide, mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import type { SchemaSide, UnsupportedKeyword } from '../../schema/types';
import { UNKNOWN_METHOD } from '../reading/readOperations';
import type { ApiDescription, Operation } from '../types';
import type { Finding, OperationChange } from './changes';
import { getLatest } from './pairItems';

/** Lists why an operation fails closed on `side`. */
export type FaultLister = (operation: Operation, side: SchemaSide) => UnsupportedKeyword[];

function listPathItemFaults(
  { operations }: ApiDescription,
  { name }: Operation,
): UnsupportedKeyword[] {
  const unreadableKey = UNKNOWN_METHOD + name.key.slice(name.method.length);
  return operations.find(operation => operation.name.key === unreadableKey)?.faults ?? [];
}

/** A side that seems to lack an operation has a fault if it cannot read its path item. */
export function listOperationFaults(
  descriptions: Sides<ApiDescription>,
  pair: Sides<Operation | null>,
  listFaults: FaultLister,
): Sides<UnsupportedKeyword[]> {
  return mapSides(pair, (operation, side) =>
    operation
      ? listFaults(operation, side)
      : listPathItemFaults(descriptions[side], getLatest(pair)),
  );
}

export function findFirstFault(faults: Sides<UnsupportedKeyword[]>): ComparedOperation['fault'] {
  const side = SIDES.find(anySide => faults[anySide].length > 0);
  if (side === undefined) {
    return null;
  }
  const { pointer, reason } = faults[side][0];
  return { side, pointer, reason };
}

function createFaultChange(
  { pointer, keyword, reason }: UnsupportedKeyword,
  side: SchemaSide,
  operationIndex: number,
): OperationChange {
  const finding: Finding = {
    severity: 'review',
    direction: null,
    message: `Cannot be read in the ${side}`,
    consequence: `${reason}. This part was not compared.`,
    keyword,
    beforeText: side === 'baseline' ? 'unreadable' : null,
    afterText: side === 'candidate' ? 'unreadable' : null,
    failClosedSide: side,
  };
  return {
    operationIndex,
    finding,
    subject: {
      category: 'operations',
      field: 'Description',
      role: 'both',
      pointer,
      sourcePointers: { baseline: '', candidate: '', [side]: pointer },
      location: 'description',
      isCarriedBy: () => true,
    },
  };
}

/** Lists the faults that only one side has. Those of both sides are no change. */
export function compareFaults(
  faults: Sides<UnsupportedKeyword[]>,
  operationIndex: number,
): OperationChange[] {
  return SIDES.flatMap(side =>
    faults[side]
      .filter(
        ({ pointer, reason }) =>
          !faults[getOtherSide(side)].some(
            other => other.pointer === pointer && other.reason === reason,
          ),
      )
      .map(fault => createFaultChange(fault, side, operationIndex)),
  );
}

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

/** True for an unreadable path item, and for the other side's operations at its path. */
export function isPresenceUnknown(
  pair: Sides<Operation | null>,
  faults: Sides<UnsupportedKeyword[]>,
): boolean {
  return (
    getLatest(pair).name.method === UNKNOWN_METHOD ||
    SIDES.some(side => pair[side] === null && faults[side].length > 0)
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

/** What seems to be absent from an operation with a fault may be the part that cannot be read. */
export function qualifyFinding(finding: Finding, pair: Sides<Operation | null>): Finding {
  const texts = { baseline: finding.beforeText, candidate: finding.afterText };
  const side = SIDES.find(anySide => texts[anySide] === null && pair[anySide]?.faults.length);
  if (side === undefined || finding.severity !== 'breaking') {
    return finding;
  }
  const consequence = `It may be the part of this operation that cannot be read in the ${side}.`;
  return { ...finding, severity: 'review', consequence };
}

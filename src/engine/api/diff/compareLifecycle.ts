import { getParentPointer } from '../../pointer/splitPointer';
import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import { getMessageRole } from '../createRouter';
import type { ApiDescription, Operation, OperationName } from '../types';
import { createPresenceTest, locateMember, type Finding, type Subject } from './changes';
import { compareDeprecation } from './comparePresence';
import { getLatest, isOnBothSides } from './pairItems';

export const OPERATION_NOUNS: Record<OperationName['kind'], string> = {
  path: 'operation',
  webhook: 'webhook',
  callback: 'callback',
};

function findNearestPointer({ root }: ApiDescription, pointer: string): string {
  let nearestPointer = pointer;
  while (getValueAtPointer(root, nearestPointer) === undefined) {
    nearestPointer = getParentPointer(nearestPointer);
  }
  return nearestPointer;
}

export function createOperationSubject(
  descriptions: Sides<ApiDescription>,
  pair: Sides<Operation | null>,
): Subject {
  const operation = getLatest(pair);
  const owners = mapSides(
    pair,
    (own, side) => own ?? { pointer: findNearestPointer(descriptions[side], operation.pointer) },
  );
  return {
    ...locateMember(pair, owners),
    category: 'operations',
    field: operation.name.label,
    role: getMessageRole(operation, 'request'),
    location: OPERATION_NOUNS[operation.name.kind],
    isCarriedBy: () => true,
  };
}

function createPresenceFinding({ name, value }: Operation, isAdded: boolean): Finding {
  const noun = OPERATION_NOUNS[name.kind];
  const common = { keyword: noun, affects: createPresenceTest('operation') };
  if (isAdded) {
    return {
      ...common,
      severity: 'safe',
      direction: 'loosen',
      message: `New ${noun}`,
      consequence:
        name.kind === 'path'
          ? 'Existing clients are not affected, unless their calls now match its path.'
          : 'Existing clients are not affected.',
      beforeText: null,
      afterText: name.method,
    };
  }
  const effect =
    name.kind === 'path'
      ? 'Clients that call it will fail.'
      : 'Clients that wait for it will no longer receive it.';
  return {
    ...common,
    severity: 'breaking',
    direction: 'tighten',
    message: `Removed ${noun}`,
    consequence: value.deprecated === true ? `It was deprecated. ${effect}` : effect,
    beforeText: name.method,
    afterText: null,
  };
}

function compareOperationIds(operations: Sides<Operation>): Finding | null {
  const { baseline, candidate } = mapSides(operations, ({ value: { operationId } }) =>
    typeof operationId === 'string' ? operationId : null,
  );
  if (baseline === candidate) {
    return null;
  }
  return {
    severity: baseline === null ? 'safe' : 'review',
    direction: null,
    message: baseline === null ? 'Now has an operation ID' : 'The operation ID changes',
    consequence: 'Calls keep working, but a regenerated client has another name for this method.',
    keyword: 'operationId',
    beforeText: baseline,
    afterText: candidate,
  };
}

/** Compares whether an operation exists, whether it is deprecated, and its ID. */
export function compareLifecycle(pair: Sides<Operation | null>): (Finding | null)[] {
  return isOnBothSides(pair)
    ? [compareDeprecation(pair), compareOperationIds(pair)]
    : [createPresenceFinding(getLatest(pair), pair.baseline === null)];
}

import type { ComparedOperation } from '../../diff/rows/types';
import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { ApiDescription, Operation } from '../types';
import type { OperationChange, OperationContext } from './changes';
import { compareLifecycle, createOperationSubject } from './compareLifecycle';
import { compareRequests } from './compareRequests';
import { compareResponses } from './compareResponses';
import { compareSecurity } from './compareSecurity';
import { compareSecuritySchemes } from './compareSecuritySchemes';
import { compareServers, getFullPath } from './compareServers';
import { createImpactFinder } from './createImpactFinder';
import {
  compareFaults,
  findFirstFault,
  isPresenceUnknown,
  listOperationFaults,
  qualifyFinding,
  type FaultLister,
} from './faults';
import { createRow, groupChanges, listChangeUses } from './mergeChanges';
import type { OperationComparison } from './OperationComparison';
import { getLatest, isOnBothSides, pairItems } from './pairItems';
import { pairSecuritySchemes } from './securitySchemes';
import type { SchemaSite } from './types';

/** A prefix can move between the base path and the paths without a client noticing. */
function getAddressKey(operation: Operation): string | null {
  const { kind, method } = operation.name;
  return kind === 'path' ? `${method} ${getFullPath(operation, operation.servers[0])}` : null;
}

function getPresence(pair: Sides<Operation | null>): ComparedOperation['presence'] {
  if (pair.baseline === null) {
    return 'added';
  }
  return pair.candidate === null ? 'removed' : 'both';
}

function comparePair(
  pair: Sides<Operation | null>,
  schemeNames: Map<string, string>,
  collector: Omit<OperationContext, 'operations'>,
): void {
  const subject = createOperationSubject(collector.descriptions, pair);
  compareLifecycle(pair).forEach(finding => collector.addChange(subject, finding));
  if (isOnBothSides(pair)) {
    const context = { ...collector, operations: pair };
    compareServers(context);
    compareSecurity(context, schemeNames);
    compareRequests(context);
    compareResponses(context);
  }
}

/** Compares everything in two descriptions that is not inside a schema. */
export function compareOperations(
  descriptions: Sides<ApiDescription>,
  listFaults: FaultLister = operation => operation.faults,
): OperationComparison {
  const operationPairs = pairItems(
    mapSides(descriptions, description => description.operations),
    getAddressKey,
    ({ name }) => name.key,
  );
  const faults = operationPairs.map(pair => listOperationFaults(descriptions, pair, listFaults));
  const operations = operationPairs.map((pair, index): ComparedOperation => ({
    ...getLatest(pair).name,
    // A replay's results name the baseline's operation.
    key: (pair.baseline ?? getLatest(pair)).name.key,
    presence: getPresence(pair),
    fault: findFirstFault(faults[index]),
  }));
  const unpairedKeys = new Set<string | null>(
    operations.filter(({ presence }) => presence !== 'both').map(({ key }) => key),
  );
  const schemePairs = pairSecuritySchemes(descriptions);
  const schemeNames = new Map(
    schemePairs.filter(isOnBothSides).map(pair => [pair.baseline.name, pair.candidate.name]),
  );
  const changes: OperationChange[] = [];
  const sites: SchemaSite[] = [];

  operationPairs.forEach((pair, operationIndex) => {
    changes.push(...compareFaults(faults[operationIndex], operationIndex));
    // A callback comes and goes with the operation that declares it.
    if (
      isPresenceUnknown(pair, faults[operationIndex]) ||
      unpairedKeys.has(getLatest(pair).parentKey)
    ) {
      return;
    }
    comparePair(pair, schemeNames, {
      descriptions,
      addChange(subject, finding) {
        if (finding !== null) {
          changes.push({ operationIndex, subject, finding: qualifyFinding(finding, pair) });
        }
      },
      addSite: site => sites.push({ operationIndex, ...site }),
    });
  });

  const groups = groupChanges(
    changes.concat(schemePairs.flatMap(schemes => compareSecuritySchemes(schemes, operationPairs))),
  );
  return {
    operations,
    operationPairs,
    sites,
    rows: groups.map(group => createRow(group, operations)),
    rowChanges: groups,
    rowUses: groups.map(listChangeUses),
    findImpact: createImpactFinder(operationPairs, groups),
  };
}

import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import { clipText } from '../../text/clipText';
import { listStrings } from '../reading/ObjectReader';
import { removeParameterNames } from '../reading/readOperations';
import type { ApiDescription, Operation, Server } from '../types';
import {
  createMissTest,
  locateMember,
  type Finding,
  type OperationContext,
  type Subject,
} from './changes';

const MAX_TEXT_LENGTH = 200;

/** The whole path that a client calls, without the names of its parameters. */
export function getFullPath({ name }: Operation, { basePath }: Server): string {
  return removeParameterNames(basePath + name.path);
}

function formatList(texts: string[]): string {
  return clipText(Array.from(new Set(texts)).join(', '), MAX_TEXT_LENGTH);
}

function compareBasePaths(operations: Sides<Operation>): Finding | null {
  const paths = mapSides(operations, operation =>
    operation.servers.map(server => getFullPath(operation, server)),
  );
  const keptCount = paths.baseline.filter(path => paths.candidate.includes(path)).length;
  if (keptCount === paths.baseline.length) {
    return null;
  }
  // A description without servers does not say where the API is.
  const isDeclared = SIDES.every(side => operations[side].servers[0].pointer !== '');
  const basePaths = mapSides(operations, ({ servers }) =>
    servers.map(({ basePath }) => basePath || '/'),
  );
  const texts = mapSides(basePaths, formatList);
  return {
    severity: keptCount === 0 && isDeclared ? 'breaking' : 'review',
    direction: null,
    message: keptCount === 0 ? 'Served under another base path' : 'A base path is removed',
    consequence: 'Clients that call the old address will not reach the operation.',
    keyword: 'servers',
    key: 'basePath',
    beforeText: texts.baseline,
    afterText: texts.candidate,
    wholeValues: basePaths,
    affects: createMissTest('operation'),
  };
}

function listProtocols({ root, version }: ApiDescription, operation: Operation): string[] {
  return version === '2.0'
    ? listStrings(operation.value.schemes ?? root.schemes)
    : operation.servers.flatMap(({ url }) => /^\w+(?=:\/\/)/.exec(url.toLowerCase())?.[0] ?? []);
}

/** A side that lists none does not say where the API is. */
function compareOrigins(
  noun: 'host' | 'protocol',
  { baseline, candidate }: Sides<string[]>,
): Finding | null {
  if (candidate.length === 0 || baseline.every(text => candidate.includes(text))) {
    return null;
  }
  return {
    severity: 'review',
    direction: null,
    message: `A ${noun} is no longer listed`,
    consequence: `Check that the old ${noun} keeps working for the clients that use it.`,
    keyword: 'servers',
    key: noun,
    beforeText: formatList(baseline),
    afterText: formatList(candidate),
    wholeValues: { baseline, candidate },
  };
}

/** The servers of a webhook or a callback are the client's own. */
export function compareServers({ descriptions, operations, addChange }: OperationContext): void {
  if (operations.candidate.name.kind !== 'path') {
    return;
  }
  const servers = mapSides(operations, operation => operation.servers[0]);
  const subject: Subject = {
    ...locateMember(servers, servers),
    category: 'operations',
    field: 'Server address',
    role: 'incoming',
    location: 'server',
    isCarriedBy: () => true,
  };
  addChange(subject, compareBasePaths(operations));
  const hosts = mapSides(operations, operation =>
    operation.servers.flatMap(({ host }) => host ?? []),
  );
  addChange(subject, compareOrigins('host', hosts));
  const protocols = mapSides(operations, (operation, side) =>
    listProtocols(descriptions[side], operation),
  );
  addChange(subject, compareOrigins('protocol', protocols));
}

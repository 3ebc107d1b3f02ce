import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import { clipText } from '../../text/clipText';
import type { Operation, Server } from '../types';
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
  return (basePath + name.path).replace(/\{[^}]*\}/g, '{}');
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
  const texts = mapSides(operations, ({ servers }) =>
    formatList(servers.map(({ basePath }) => basePath || '/')),
  );
  return {
    severity: keptCount === 0 && isDeclared ? 'breaking' : 'review',
    direction: null,
    message: keptCount === 0 ? 'Served under another base path' : 'A base path is removed',
    consequence: 'Clients that call the old address will not reach the operation.',
    keyword: 'servers',
    key: 'basePath',
    beforeText: texts.baseline,
    afterText: texts.candidate,
    affects: createMissTest('operation'),
  };
}

function compareHosts(operations: Sides<Operation>): Finding | null {
  const { baseline, candidate } = mapSides(operations, ({ servers }) =>
    servers.flatMap(({ host }) => host ?? []),
  );
  if (candidate.length === 0 || baseline.every(host => candidate.includes(host))) {
    return null;
  }
  return {
    severity: 'review',
    direction: null,
    message: 'A host is no longer listed',
    consequence: 'Check that the old host keeps answering the clients that call it.',
    keyword: 'servers',
    key: 'host',
    beforeText: formatList(baseline),
    afterText: formatList(candidate),
  };
}

/** The servers of a webhook or a callback are the client's own. */
export function compareServers({ operations, addChange }: OperationContext): void {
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
  addChange(subject, compareHosts(operations));
}

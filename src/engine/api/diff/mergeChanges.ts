import { getOrInsert } from '../../collections';
import { markUnchecked } from '../../diff/rows/markUnchecked';
import type { ChangeUse, ComparedOperation, DiffRow } from '../../diff/rows/types';
import type { OperationChange } from './changes';

function getRowKey({ subject, finding }: OperationChange): string {
  const { keyword, key, severity, message, beforeText, afterText } = finding;
  const texts = [subject.field, message, beforeText, afterText];
  return JSON.stringify([subject.pointer, keyword, key, severity, texts]);
}

/** Groups the changes of one row: those of a shared component, in each operation that uses it. */
export function groupChanges(changes: OperationChange[]): OperationChange[][] {
  const groups = new Map<string, OperationChange[]>();
  changes.forEach(change => getOrInsert(groups, getRowKey(change), () => []).push(change));
  return Array.from(groups.values());
}

export function listChangeUses(group: OperationChange[]): ChangeUse[] {
  const usesByKey = new Map<string, ChangeUse>();
  for (const { operationIndex, subject } of group) {
    if (operationIndex !== null) {
      const { location, category } = subject;
      const field = category === 'parameters' ? subject.field : '';
      usesByKey.set(`${operationIndex} ${location}`, { operationIndex, location, field });
    }
  }
  return Array.from(usesByKey.values());
}

export function createRow(group: OperationChange[], operations: ComparedOperation[]): DiffRow {
  const [{ subject, finding }] = group;
  const operationIndexes = Array.from(
    new Set(group.flatMap(({ operationIndex }) => operationIndex ?? [])),
  );
  const row: DiffRow = {
    category: subject.category,
    severity: finding.severity,
    direction: finding.direction,
    role: group.every(change => change.subject.role === subject.role) ? subject.role : 'both',
    field: subject.field,
    message: finding.message,
    consequence: finding.consequence,
    pointer: subject.pointer,
    keyword: finding.keyword,
    key: finding.key ?? null,
    sourcePointers: subject.sourcePointers,
    beforeText: finding.beforeText,
    afterText: finding.afterText,
    operationIndexes,
    failClosedSide: finding.failClosedSide ?? null,
  };
  const failsClosed = operationIndexes.some(index => operations[index].fault !== null);
  return failsClosed ? markUnchecked(row, 'an operation that it reaches fails closed') : row;
}

import { getOrInsert } from '../../collections';
import type { ChangeUse, ComparedOperation, DiffRow } from '../../diff/rows/types';
import type { Finding, OperationChange } from './changes';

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

/** What seems to be absent from a side with a fault may be the part that could not be read. */
function isFindingUnproven(finding: Finding, faults: ComparedOperation['fault'][]): boolean {
  const texts = { baseline: finding.beforeText, candidate: finding.afterText };
  return finding.severity === 'breaking'
    ? faults.every(fault => fault !== null && texts[fault.side] === null)
    : finding.severity === 'safe' && faults.some(fault => fault !== null);
}

export function createRow(group: OperationChange[], operations: ComparedOperation[]): DiffRow {
  const [{ subject, finding }] = group;
  const operationIndexes = Array.from(
    new Set(group.flatMap(({ operationIndex }) => operationIndex ?? [])),
  );
  const isUnproven = isFindingUnproven(
    finding,
    operationIndexes.map(index => operations[index].fault),
  );
  return {
    category: subject.category,
    severity: isUnproven ? 'review' : finding.severity,
    direction: finding.direction,
    role: group.every(change => change.subject.role === subject.role) ? subject.role : 'both',
    field: subject.field,
    message: finding.message,
    consequence: isUnproven
      ? 'Part of an operation that it reaches cannot be read, so its effect is not known.'
      : finding.consequence,
    pointer: subject.pointer,
    keyword: finding.keyword,
    key: finding.key ?? null,
    sourcePointers: subject.sourcePointers,
    beforeText: finding.beforeText,
    afterText: finding.afterText,
    operationIndexes,
    failClosedSide: finding.failClosedSide ?? null,
  };
}

import type { ApiOutline, OperationOutline } from '../../../engine/api/outlineDescription';
import type { Assignment, OperationName } from '../../../engine/api/types';
import type { SchemaSide } from '../../../engine/schema/types';
import { SCHEMA_SIDES } from '../../../models/schema';

/** Callbacks are among the webhooks. */
export type TargetGroup = 'operation' | 'webhook' | 'component';

/** A body that a payload can be assigned to. */
export type AssignmentTarget = {
  key: string;
  group: TargetGroup;
  assignment: Assignment;
  /** The operation, or the name of the component. */
  subject: OperationName | string;
  /** Null when both sides have it. */
  onlySide: SchemaSide | null;
};

type SideTarget = Omit<AssignmentTarget, 'key' | 'onlySide'>;

/** Leaves out an operation's label, which changes when a path parameter is renamed. */
export function getTargetKey(assignment: Assignment): string {
  return assignment.kind === 'component'
    ? `component ${assignment.messageKind} ${assignment.name}`
    : `operation ${assignment.status ?? 'request'} ${assignment.operationKey}`;
}

function listOperationTargets(operation: OperationOutline): SideTarget[] {
  const { key: operationKey, label, kind, hasRequestBody, bodyStatuses } = operation;
  return (hasRequestBody ? [null, ...bodyStatuses] : bodyStatuses).map(status => ({
    group: kind === 'path' ? 'operation' : 'webhook',
    assignment: { kind: 'operation', operationKey, label, status },
    subject: operation,
  }));
}

function listComponentTargets({ name }: { name: string }): SideTarget[] {
  return (['request', 'response'] as const).map(messageKind => ({
    group: 'component',
    assignment: { kind: 'component', name, messageKind },
    subject: name,
  }));
}

/** The bodies of the baseline in its order, then those that only the candidate has. */
export function listAssignmentTargets(
  outlines: Record<SchemaSide, ApiOutline | null>,
): AssignmentTarget[] {
  const targetsByKey = new Map<string, AssignmentTarget>();
  for (const side of SCHEMA_SIDES) {
    const { operations = [], components = [] } = outlines[side] ?? {};
    const targets = [
      ...operations.flatMap(listOperationTargets),
      ...components.flatMap(listComponentTargets),
    ];
    for (const target of targets) {
      const key = getTargetKey(target.assignment);
      targetsByKey.set(key, { ...target, key, onlySide: targetsByKey.has(key) ? null : side });
    }
  }
  return Array.from(targetsByKey.values());
}

import type { Assignment, HttpExchange, PayloadAddress } from '../engine/api/types';
import { formatBodyLabel } from './labels';

/** For example "request" or "201 response". */
export function formatExchangeBody({ messageKind, status }: HttpExchange): string {
  const hasStatus = messageKind === 'response' && status !== null;
  return formatBodyLabel({ messageKind, status: hasStatus ? String(status) : null });
}

/** For example "request" or "2XX response". */
export function formatAssignedBody(assignment: Assignment): string {
  if (assignment.kind === 'component') {
    return assignment.messageKind;
  }
  const { status } = assignment;
  return formatBodyLabel({ messageKind: status === null ? 'request' : 'response', status });
}

/** For example "POST /orders 2XX response" or "Order request". */
export function formatAssignment(assignment: Assignment): string {
  const label = assignment.kind === 'component' ? assignment.name : assignment.label;
  return `${label} ${formatAssignedBody(assignment)}`;
}

/** What selects the payload's schema in an API project, as text for users. */
export function formatAddress({ exchange, assignment }: PayloadAddress): string {
  if (assignment !== undefined) {
    return `Assigned to ${formatAssignment(assignment)}`;
  }
  return exchange === undefined
    ? 'Needs an assignment'
    : `${exchange.method} ${exchange.path} ${formatExchangeBody(exchange)}`;
}

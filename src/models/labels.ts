import type { RouteSummary } from '../engine/api/types';
import { MAX_CAUSES_PER_PAYLOAD } from '../engine/causes/findCauses';
import type { Cause } from '../engine/causes/types';
import type { Severity } from '../engine/diff/types';
import type { Verdict } from '../engine/replay/types';
import type { KeywordProfile, SchemaSide } from '../engine/schema/types';
import { formatCount, formatQuantity } from './formatCount';
import type { OperationCounts, RunFindings } from './replay';

export const SIDE_LABELS: Record<SchemaSide, string> = {
  baseline: 'Baseline',
  candidate: 'Candidate',
};

export const PROFILE_LABELS: Record<KeywordProfile, string> = {
  subset: 'Strict subset',
  full: 'Full JSON Schema',
};

export const VERDICT_LABELS: Record<Verdict, string> = {
  regression: 'Regression',
  still_failing: 'Still failing',
  recovered: 'Recovered',
  stable: 'Stable',
  parse_error: 'Parse error',
  unmatched: 'Unmatched',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  breaking: 'Breaking',
  review: 'Review',
  safe: 'Safe',
};

export const REPORT_DISCLAIMER =
  'Replay verdicts are informational only and do not replace release testing.';

/** The pointer of the whole document is the empty string, which a user could not see. */
export function formatPointerLabel(pointer: string): string {
  return pointer === '' ? '(root)' : pointer;
}

/** For example "request" or "200 response". */
export function formatBodyLabel({
  messageKind,
  status,
}: Pick<RouteSummary, 'messageKind' | 'status'>): string {
  return status === null ? messageKind : `${status} ${messageKind}`;
}

/** For example "GET /orders/{id} 200 response". It differs for each body of an API. */
export function formatRouteLabel(route: RouteSummary): string {
  return `${route.label} ${formatBodyLabel(route)}`;
}

export function formatCause({ instancePattern, message, routeLabel }: Cause): string {
  const text = `${formatPointerLabel(instancePattern)} ${message}`;
  return routeLabel === undefined ? text : `${text} · ${routeLabel}`;
}

/** The counts are the corpus's. A scan can cover other operations. */
export function describeTrafficCoverage(
  { covered, total }: OperationCounts,
  { scan }: RunFindings,
): string {
  const subject = scan === undefined ? 'Traffic' : 'The corpus';
  return `${subject} covers ${formatCount(covered)} of ${formatQuantity(total, 'operation')}`;
}

export const OMITTED_CAUSES_NOTE = `Some causes are missing: a replay keeps up to ${formatCount(MAX_CAUSES_PER_PAYLOAD)} for each payload.`;

import { MAX_CAUSES_PER_PAYLOAD } from '../engine/causes/findCauses';
import type { Cause } from '../engine/causes/types';
import type { Verdict } from '../engine/replay/types';
import type { KeywordProfile, SchemaSide } from '../engine/schema/types';
import { formatCount } from './formatCount';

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
};

export const REPORT_DISCLAIMER =
  'Replay verdicts are informational only and do not replace release testing.';

/** The pointer of the whole document is the empty string, which a user could not see. */
export function formatPointerLabel(pointer: string): string {
  return pointer === '' ? '(root)' : pointer;
}

export function formatCause({ instancePattern, message }: Cause): string {
  return `${formatPointerLabel(instancePattern)} ${message}`;
}

export const OMITTED_CAUSES_NOTE = `Some causes are missing: a replay keeps up to ${formatCount(MAX_CAUSES_PER_PAYLOAD)} for each payload.`;

import type { Severity } from '../types';
import type { DiffRow } from './types';

type ObservedCounts = {
  /** The incoming payloads that the change makes the candidate reject. */
  brokenCount: number;
  /** The outgoing payloads that the change makes only the candidate accept. */
  recoveredCount: number;
};

/**
 * A broken incoming payload makes any change breaking. A recovered outgoing one only settles an
 * unproven change: an added enum value is known to fail the baseline, and is still to be reviewed.
 */
export function getObservedSeverity(
  { severity, role, isUnproven }: Pick<DiffRow, 'severity' | 'role' | 'isUnproven'>,
  { brokenCount, recoveredCount }: ObservedCounts,
): Severity {
  const breaksSenders = role !== 'outgoing' && brokenCount > 0;
  const breaksReaders = role !== 'incoming' && recoveredCount > 0 && isUnproven === true;
  return breaksSenders || breaksReaders ? 'breaking' : severity;
}

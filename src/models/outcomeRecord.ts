import { formatOutcomeDetails, getOutcome, type Outcome, type OutcomeInput } from './outcome';
import type { VerdictCounts } from './replay';

/** An outcome in the words that it had, as a past run or a snapshot keeps it. */
export type OutcomeRecord = Omit<Outcome, 'details'> & {
  detailText: string;
  /** Without the payloads of operations that fail closed. */
  verdictCounts: VerdictCounts;
};

export function createOutcomeRecord(run: OutcomeInput): OutcomeRecord {
  const { details, ...outcome } = getOutcome(run);
  const verdictCounts = run.findings.checkedCounts;
  return { ...outcome, detailText: formatOutcomeDetails(details), verdictCounts };
}

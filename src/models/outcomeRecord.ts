import {
  formatOutcomeDetails,
  getOutcome,
  isScanCounted,
  type Outcome,
  type OutcomeInput,
} from './outcome';
import { countVerdicts, type VerdictCounts } from './replay';

/** An outcome in the words that it had, as a past run or a snapshot keeps it. */
export type OutcomeRecord = Omit<Outcome, 'details'> & {
  detailText: string;
  /** Of the corpus, without operations that fail closed. All are 0 when a scan counted too. */
  verdictCounts: VerdictCounts;
};

export function createOutcomeRecord(run: OutcomeInput): OutcomeRecord {
  const outcome = getOutcome(run);
  const { details, ...summary } = outcome;
  const verdictCounts = isScanCounted(outcome) ? countVerdicts([]) : run.findings.checkedCounts;
  return { ...summary, detailText: formatOutcomeDetails(details), verdictCounts };
}

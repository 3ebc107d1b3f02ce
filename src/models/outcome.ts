import type { SchemaSide } from '../engine/schema/types';
import { joinWithAnd } from '../engine/text/joinWithAnd';
import { formatCount, formatQuantity } from './formatCount';
import {
  type ChangeCounts,
  type ReplayRun,
  type RunFindings,
  sumVerdictCounts,
  type VerdictCounts,
} from './replay';

export type OutcomeKind = 'not_checked' | 'breaking' | 'needs_review' | 'compatible';

/** `headline` and the sentences in `details` are text for users. */
export type Outcome = { kind: OutcomeKind; headline: string; details: string[] };

/** A finding, whether the run has it, and the outcome that it calls for. */
type Rule = [isMet: boolean, kind: OutcomeKind, text: string];

const NO_CHANGES: ChangeCounts = { breaking: 0, unexercised: 0, review: 0, safe: 0 };

/** For example "1 payload fails" or "2 payloads fail". */
function formatClause(
  count: number,
  noun: string,
  singularVerb: string,
  pluralVerb: string,
): string {
  return `${formatQuantity(count, noun)} ${count === 1 ? singularVerb : pluralVerb}`;
}

function describeFailClosedSides(sides: SchemaSide[]): string {
  return sides.length > 1 ? 'both schemas fail closed' : `the ${sides[0]} fails closed`;
}

/** Counts the payloads that could not show a regression. */
function describeCoverage(counts: VerdictCounts, findings: RunFindings): string[] {
  const payloadCount = sumVerdictCounts(counts);
  if (payloadCount === 0) {
    return ['No payloads were replayed.'];
  }
  const { checkedCounts, newlyFailingCount } = findings;
  const groups: [count: number, singularVerb: string, pluralVerb: string, object: string][] = [
    [checkedCounts.stillFailing + checkedCounts.recovered, 'fails', 'fail', 'the baseline'],
    [checkedCounts.unmatched, 'matches', 'match', 'no operation'],
    [
      payloadCount - sumVerdictCounts(checkedCounts),
      'is',
      'are',
      'in an operation that fails closed',
    ],
    [checkedCounts.parseError, 'does', 'do', 'not parse'],
  ];
  const reasons = groups
    .filter(([count]) => count > 0)
    .map(
      ([count, singularVerb, pluralVerb, object]) =>
        `${formatClause(count, 'payload', singularVerb, pluralVerb)} ${object}`,
    );
  if (reasons.length === 0) {
    return [];
  }
  const isSingle = payloadCount - checkedCounts.stable - checkedCounts.regression === 1;
  const sentences = [
    `${joinWithAnd(reasons)}, so ${isSingle ? 'it' : 'they'} could not show a regression.`,
  ];
  if (newlyFailingCount > 0) {
    const verb = newlyFailingCount === 1 ? 'has' : 'have';
    sentences.push(`Of those, ${formatCount(newlyFailingCount)} ${verb} new errors.`);
  }
  return [sentences.join(' ')];
}

/** An outgoing payload that is recovered is no finding of its own, and never good news. */
function describeRecovered({ outgoingCounts: { recovered } }: RunFindings): string[] {
  const payloads = formatQuantity(recovered, 'outgoing payload');
  return recovered === 0 ? [] : [`Old readers reject ${payloads} that the candidate allows.`];
}

function listBreakingRules(findings: RunFindings): Rule[] {
  const { checkedCounts, changeCounts, outgoingCounts } = findings;
  const { breaking, unexercised } = changeCounts ?? NO_CHANGES;
  const outgoingChangeCount = findings.outgoingBreakingIndexes.length;
  const regressionCount = checkedCounts.regression - outgoingCounts.regression;
  const violatedCount = breaking - unexercised - outgoingChangeCount;
  return [
    [regressionCount > 0, 'breaking', `${formatQuantity(regressionCount, 'payload')} would break`],
    [
      outgoingChangeCount > 0,
      'breaking',
      `${formatClause(outgoingChangeCount, 'breaking change', 'affects', 'affect')} ${formatQuantity(outgoingCounts.affected, 'payload')}`,
    ],
    [
      regressionCount === 0 && violatedCount > 0,
      'breaking',
      `${formatQuantity(violatedCount, 'breaking change')} that payloads violate`,
    ],
    [
      unexercised > 0,
      'breaking',
      `${formatQuantity(unexercised, 'breaking change')} that no payload exercises`,
    ],
  ];
}

/** Says why no payload passes the baseline, which `checkedCounts` must show. */
function describeMissingPass(checkedCounts: VerdictCounts): string {
  if (checkedCounts.stillFailing + checkedCounts.recovered > 0) {
    return 'No payload passes the baseline';
  }
  return checkedCounts.unmatched > 0 ? 'No payload could be matched' : 'No payload is valid JSON';
}

function listReviewRules(findings: RunFindings): Rule[] {
  const { checkedCounts, changeCounts, outgoingCounts, operationCounts } = findings;
  const { review } = changeCounts ?? NO_CHANGES;
  const failClosedCount = operationCounts?.failClosed ?? 0;
  const passingCount = checkedCounts.stable + checkedCounts.regression;
  return [
    [
      passingCount === 0 && sumVerdictCounts(checkedCounts) > 0,
      'needs_review',
      describeMissingPass(checkedCounts),
    ],
    [
      outgoingCounts.regression > 0,
      'needs_review',
      `${formatClause(outgoingCounts.regression, 'outgoing payload', 'fails', 'fail')} the candidate`,
    ],
    [review > 0, 'needs_review', `${formatClause(review, 'change', 'needs', 'need')} review`],
    [
      failClosedCount > 0,
      'needs_review',
      `${formatClause(failClosedCount, 'operation', 'fails', 'fail')} closed`,
    ],
    [
      operationCounts?.total === 0,
      'needs_review',
      'Neither description has an operation to compare',
    ],
    [changeCounts === null, 'needs_review', 'Replay again to check the schema changes'],
  ];
}

/** The one judgement of a run. Every screen and report shows it, and none computes its own. */
export function getOutcome({ counts, findings }: Pick<ReplayRun, 'counts' | 'findings'>): Outcome {
  const { failClosedSides, isCandidateEmpty, changeCounts } = findings;
  if (failClosedSides.length > 0) {
    const headline = `Not checked: ${describeFailClosedSides(failClosedSides)}`;
    return { kind: 'not_checked', headline, details: [] };
  }
  if (isCandidateEmpty) {
    const details = ['An empty schema accepts any JSON, so nothing can break.'];
    return { kind: 'not_checked', headline: 'Not checked: the candidate is empty', details };
  }
  const [mostSevere, ...others] = [...listBreakingRules(findings), ...listReviewRules(findings)]
    .filter(([isMet]) => isMet)
    .map(([, kind, text]) => ({ kind, text }));
  const details = [
    ...others.map(({ text }) => `${text}.`),
    ...describeRecovered(findings),
    ...describeCoverage(counts, findings),
  ];
  if (mostSevere !== undefined) {
    return { kind: mostSevere.kind, headline: mostSevere.text, details };
  }
  const headline = changeCounts?.safe === 0 ? 'No changes to validation' : 'No breaking changes';
  return { kind: 'compatible', headline, details };
}

export function formatOutcomeSentence({ headline, details }: Outcome): string {
  return [`${headline}.`, ...details].join(' ');
}

import type { SchemaSide } from '../engine/schema/types';
import { formatCount, formatQuantity } from './formatCount';
import type { ChangeCounts, ReplayRun, RunFindings, VerdictCounts } from './replay';

export type OutcomeKind = 'not_checked' | 'breaking' | 'needs_review' | 'compatible';

/** `headline` and the sentences in `details` are text for users. */
export type Outcome = { kind: OutcomeKind; headline: string; details: string[] };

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

function describeUnexercisedChanges(count: number): string {
  return `${formatQuantity(count, 'breaking change')} that no payload exercises`;
}

function describeReviewChanges(count: number): string {
  return `${formatClause(count, 'change', 'needs', 'need')} review`;
}

/** Counts the payloads that could not show a regression. */
function describeCoverage(counts: VerdictCounts, findings: RunFindings): string[] {
  const failingCount = counts.stillFailing + counts.recovered;
  const { parseError } = counts;
  if (failingCount + parseError + counts.stable + counts.regression === 0) {
    return ['No payloads were replayed.'];
  }
  const reasons = [
    failingCount > 0 && `${formatClause(failingCount, 'payload', 'fails', 'fail')} the baseline`,
    parseError > 0 && `${formatClause(parseError, 'payload', 'does', 'do')} not parse`,
  ].filter(Boolean);
  if (reasons.length === 0) {
    return [];
  }
  const subject = failingCount + parseError === 1 ? 'it' : 'they';
  const sentences = [`${reasons.join(' and ')}, so ${subject} could not show a regression.`];
  const { newlyFailingCount } = findings;
  if (newlyFailingCount > 0) {
    const verb = newlyFailingCount === 1 ? 'has' : 'have';
    sentences.push(`Of those, ${formatCount(newlyFailingCount)} ${verb} new errors.`);
  }
  return sentences;
}

/** Lists what the run found, the most severe first. */
function listFindings(
  counts: VerdictCounts,
  { changeCounts }: RunFindings,
): { kind: OutcomeKind; text: string }[] {
  const { breaking, unexercised, review } = changeCounts ?? NO_CHANGES;
  const passingCount = counts.stable + counts.regression;
  const parsedCount = passingCount + counts.stillFailing + counts.recovered;
  const rules: [isMet: boolean, kind: OutcomeKind, text: string][] = [
    [
      counts.regression > 0,
      'breaking',
      `${formatQuantity(counts.regression, 'payload')} would break`,
    ],
    [
      counts.regression === 0 && breaking > unexercised,
      'breaking',
      `${formatQuantity(breaking - unexercised, 'breaking change')} that payloads violate`,
    ],
    [unexercised > 0, 'breaking', describeUnexercisedChanges(unexercised)],
    [parsedCount === 0 && counts.parseError > 0, 'needs_review', 'No payload is valid JSON'],
    [parsedCount > 0 && passingCount === 0, 'needs_review', 'No payload passes the baseline'],
    [review > 0, 'needs_review', describeReviewChanges(review)],
    [changeCounts === null, 'needs_review', 'Replay again to check the schema changes'],
  ];
  return rules.filter(([isMet]) => isMet).map(([, kind, text]) => ({ kind, text }));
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
  const [mostSevere, ...others] = listFindings(counts, findings);
  const details = [...others.map(({ text }) => `${text}.`), ...describeCoverage(counts, findings)];
  if (mostSevere !== undefined) {
    return { kind: mostSevere.kind, headline: mostSevere.text, details };
  }
  const headline = changeCounts?.safe === 0 ? 'No changes to validation' : 'No breaking changes';
  return { kind: 'compatible', headline, details };
}

export function formatOutcomeSentence({ headline, details }: Outcome): string {
  return [`${headline}.`, ...details].join(' ');
}

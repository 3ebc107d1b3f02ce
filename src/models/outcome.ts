import type { SchemaSide } from '../engine/schema/types';
import { joinWithAnd } from '../engine/text/joinWithAnd';
import { describeAcceptedGroups, getOpenFindings, listAcceptedGroups } from './acceptedFindings';
import { formatCount, formatQuantity } from './formatCount';
import {
  type ChangeCounts,
  type ReplayRun,
  type RunFindings,
  sumVerdictCounts,
  type VerdictCounts,
} from './replay';

export type OutcomeKind = 'not_checked' | 'breaking' | 'needs_review' | 'compatible';

/** `coverage` is about the payloads that could not show a regression. */
export type OutcomeTopic = 'payloads' | 'changes' | 'operations' | 'coverage' | 'acceptances';

type OutcomeDetail = { topic: OutcomeTopic; sentence: string };

/** `headline` and the sentences in `details` are text for users. */
export type Outcome = {
  kind: OutcomeKind;
  headline: string;
  details: OutcomeDetail[];
  /** Set when it would be worse, or would count more, without what the user has accepted. */
  hasAcceptances?: true;
};

/** All that an outcome depends on. An earlier run or a snapshot keeps its outcome by storing this. */
export type OutcomeInput = Pick<ReplayRun, 'counts' | 'findings'>;

/** A finding, and whether the run has it. */
type Rule = [isMet: boolean, topic: OutcomeTopic, text: string];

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

/** For breaking changes that are all exercised. Null when the regressions already tell of them. */
function describeExercisedChanges(findings: RunFindings, breakingCount: number): string | null {
  const { checkedCounts, outgoingCounts, outgoingBreakingIndexes } = findings;
  const changes = formatQuantity(breakingCount, 'breaking change');
  if (outgoingBreakingIndexes.length === breakingCount) {
    const verb = breakingCount === 1 ? 'affects' : 'affect';
    return `${changes} ${verb} ${formatQuantity(outgoingCounts.affected, 'payload')}`;
  }
  if (outgoingBreakingIndexes.length > 0) {
    return `${changes} that payloads exercise`;
  }
  return checkedCounts.regression > outgoingCounts.regression
    ? null
    : `${changes} that payloads violate`;
}

/** The first text has the count of all breaking changes, which is the one that the Diff shows. */
function describeBreakingChanges(findings: RunFindings): string[] {
  const { breaking, unexercised } = findings.changeCounts ?? NO_CHANGES;
  const changes = formatQuantity(breaking, 'breaking change');
  if (breaking === 0) {
    return [];
  }
  if (unexercised === breaking) {
    return [`${changes} that no payload exercises`];
  }
  if (unexercised > 0) {
    return [changes, `No payload exercises ${formatCount(unexercised)} of them`];
  }
  const text = describeExercisedChanges(findings, breaking);
  return text === null ? [] : [text];
}

function listBreakingRules(findings: RunFindings): Rule[] {
  const regressionCount = findings.checkedCounts.regression - findings.outgoingCounts.regression;
  return [
    [regressionCount > 0, 'payloads', `${formatQuantity(regressionCount, 'payload')} would break`],
    ...describeBreakingChanges(findings).map((text): Rule => [true, 'changes', text]),
  ];
}

/** Beside incoming regressions it adds the total, which is the count of the verdict. */
function describeOutgoingRegressions(findings: RunFindings): string {
  const { checkedCounts, outgoingCounts, accepted } = findings;
  const noun = accepted?.regressionCount ? 'open regression' : 'regression';
  const text = `${formatClause(outgoingCounts.regression, 'outgoing payload', 'fails', 'fail')} the candidate`;
  return checkedCounts.regression > outgoingCounts.regression
    ? `${text} too, which makes ${formatQuantity(checkedCounts.regression, noun)}`
    : text;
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
      'payloads',
      describeMissingPass(checkedCounts),
    ],
    [outgoingCounts.regression > 0, 'payloads', describeOutgoingRegressions(findings)],
    [review > 0, 'changes', `${formatClause(review, 'change', 'needs', 'need')} review`],
    [
      failClosedCount > 0,
      'operations',
      `${formatClause(failClosedCount, 'operation', 'fails', 'fail')} closed`,
    ],
    [operationCounts?.total === 0, 'changes', 'Neither description has an operation to compare'],
    [changeCounts === null, 'changes', 'Replay again to check the schema changes'],
  ];
}

function createDetails(topic: OutcomeTopic, sentences: string[]): OutcomeDetail[] {
  return sentences.map(sentence => ({ topic, sentence }));
}

/** The one judgement of a run. Every screen and report shows it, and none computes its own. */
export function getOutcome({ counts, findings }: OutcomeInput): Outcome {
  const { failClosedSides, isCandidateEmpty, changeCounts } = findings;
  if (failClosedSides.length > 0) {
    const headline = `Not checked: ${describeFailClosedSides(failClosedSides)}`;
    return { kind: 'not_checked', headline, details: [] };
  }
  if (isCandidateEmpty) {
    const details = createDetails('changes', [
      'An empty schema accepts any JSON, so no payload can fail it.',
    ]);
    return { kind: 'not_checked', headline: 'Not checked: the candidate is empty', details };
  }
  const openFindings = getOpenFindings(findings);
  const breakingRules = listBreakingRules(openFindings).filter(([isMet]) => isMet);
  const reviewRules = listReviewRules(openFindings).filter(([isMet]) => isMet);
  const [mostSevere, ...others] = [...breakingRules, ...reviewRules];
  const acceptedGroups = listAcceptedGroups(findings.accepted);
  const listDetails = (acceptedSentences: string[]): OutcomeDetail[] => [
    ...others.map(([, topic, text]) => ({ topic, sentence: `${text}.` })),
    ...createDetails('acceptances', acceptedSentences),
    ...createDetails('payloads', describeRecovered(findings)),
    ...createDetails('coverage', describeCoverage(counts, findings)),
  ];
  if (mostSevere !== undefined) {
    const [, , headline] = mostSevere;
    return {
      kind: breakingRules.length > 0 ? 'breaking' : 'needs_review',
      headline,
      details: listDetails(describeAcceptedGroups('Already accepted', acceptedGroups)),
      ...(acceptedGroups.length > 0 && { hasAcceptances: true }),
    };
  }
  if (acceptedGroups.length > 0) {
    const [{ count, text }, ...otherGroups] = acceptedGroups;
    return {
      kind: 'compatible',
      headline: `${text}, ${count === 1 ? 'accepted' : 'all accepted'}`,
      details: listDetails(describeAcceptedGroups('Also accepted', otherGroups)),
      hasAcceptances: true,
    };
  }
  const headline = changeCounts?.safe === 0 ? 'No changes to validation' : 'No breaking changes';
  return { kind: 'compatible', headline, details: listDetails([]) };
}

export function formatOutcomeDetails(details: OutcomeDetail[]): string {
  return details.map(({ sentence }) => sentence).join(' ');
}

export function formatOutcomeSentence({ headline, details }: Outcome): string {
  return `${headline}. ${formatOutcomeDetails(details)}`.trimEnd();
}

export const DECIDED_LABEL = 'Nothing left to decide';

const OUTCOME_LABELS: Record<OutcomeKind, string> = {
  not_checked: 'Not checked',
  breaking: 'Breaking',
  needs_review: 'Needs review',
  compatible: 'Compatible',
};

/** Accepted breaks still break, so their outcome never reads "Compatible". */
export function getOutcomeLabel({
  kind,
  hasAcceptances,
}: Pick<Outcome, 'kind' | 'hasAcceptances'>): string {
  return kind === 'compatible' && hasAcceptances ? DECIDED_LABEL : OUTCOME_LABELS[kind];
}

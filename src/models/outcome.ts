import type { SchemaSide } from '../engine/schema/types';
import { describeAcceptedGroups, getOpenFindings, listAcceptedGroups } from './acceptedFindings';
import { formatCount, formatQuantity } from './formatCount';
import {
  describeCoverage,
  describeRecovered,
  listPayloadReviewRules,
  listRegressionRules,
  type PayloadSet,
} from './outcomePayloads';
import { formatClause, type OutcomeTopic, type Rule } from './outcomeRule';
import { describeCountedScan, describeUncountedScan, listScanReviewRules } from './outcomeScan';
import type { ChangeCounts, ReplayRun, RunFindings } from './replay';

export type OutcomeKind = 'not_checked' | 'breaking' | 'needs_review' | 'compatible';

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

const NO_CHANGES: ChangeCounts = { breaking: 0, unexercised: 0, review: 0, safe: 0 };

function describeFailClosedSides(sides: SchemaSide[]): string {
  return sides.length > 1 ? 'both schemas fail closed' : `the ${sides[0]} fails closed`;
}

/** The corpus, and the payloads of a scan that counts. */
function listPayloadSets({
  counts,
  findings,
}: OutcomeInput): [PayloadSet] | [PayloadSet, PayloadSet] {
  const { scan } = findings;
  const corpus = { ...findings, counts, skippedCount: 0 };
  return scan?.status === 'counted'
    ? [
        { ...corpus, source: 'corpusBesideScan' },
        { ...scan, source: 'scan' },
      ]
    : [{ ...corpus, source: 'corpus' }];
}

/** For breaking changes that are all exercised. Null when the regressions already tell of them. */
function describeExercisedChanges(
  { outgoingCounts, outgoingBreakingIndexes, scan }: RunFindings,
  breakingCount: number,
  hasRegressions: boolean,
): string | null {
  const changes = formatQuantity(breakingCount, 'breaking change');
  const affectsScan = scan?.status === 'counted' && scan.affectsReaders;
  if (outgoingBreakingIndexes.length === breakingCount && !affectsScan) {
    const verb = breakingCount === 1 ? 'affects' : 'affect';
    return `${changes} ${verb} ${formatQuantity(outgoingCounts.affected, 'payload')}`;
  }
  if (outgoingBreakingIndexes.length > 0 || affectsScan) {
    return `${changes} that payloads exercise`;
  }
  return hasRegressions ? null : `${changes} that payloads violate`;
}

/** The first text has the count of all breaking changes, which is the one that the Diff shows. */
function describeBreakingChanges(findings: RunFindings, hasRegressions: boolean): string[] {
  const { breaking, unexercised } = findings.changeCounts ?? NO_CHANGES;
  const changes = formatQuantity(breaking, 'breaking change');
  if (breaking === 0) {
    return [];
  }
  // A payload of a scan that does not count may exercise them.
  const { scan } = findings;
  const noun =
    scan === undefined || scan.status === 'counted' ? 'payload' : 'payload in the corpus';
  if (unexercised === breaking) {
    return [`${changes} that no ${noun} exercises`];
  }
  if (unexercised > 0) {
    return [changes, `No ${noun} exercises ${formatCount(unexercised)} of them`];
  }
  const text = describeExercisedChanges(findings, breaking, hasRegressions);
  return text === null ? [] : [text];
}

function listBreakingRules(findings: RunFindings, sets: PayloadSet[]): Rule[] {
  const regressionRules = listRegressionRules(sets);
  const changeTexts = describeBreakingChanges(findings, regressionRules.length > 0);
  return [...regressionRules, ...changeTexts.map((text): Rule => [true, 'changes', text])];
}

function listReviewRules(findings: RunFindings, sets: PayloadSet[]): Rule[] {
  const { changeCounts, operationCounts } = findings;
  const { review } = changeCounts ?? NO_CHANGES;
  const failClosedCount = operationCounts?.failClosed ?? 0;
  return [
    ...sets.flatMap(listPayloadReviewRules),
    [review > 0, 'changes', `${formatClause(review, 'change', 'needs', 'need')} review`],
    [
      failClosedCount > 0,
      'operations',
      `${formatClause(failClosedCount, 'operation', 'fails', 'fail')} closed`,
    ],
    [operationCounts?.total === 0, 'changes', 'Neither description has an operation to compare'],
    [changeCounts === null, 'changes', 'Replay again to check the schema changes'],
    ...listScanReviewRules(findings),
  ];
}

function createDetails(topic: OutcomeTopic, sentences: string[]): OutcomeDetail[] {
  return sentences.map(sentence => ({ topic, sentence }));
}

/** The one judgement of a run and its scan. Every screen and report shows it, and none computes its own. */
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
  const sets = listPayloadSets({ counts, findings });
  const [corpus, ...scans] = sets;
  const breakingRules = listBreakingRules(openFindings, sets);
  const reviewRules = listReviewRules(openFindings, sets).filter(([isMet]) => isMet);
  const [mostSevere, ...others] = [...breakingRules, ...reviewRules];
  const acceptedGroups = listAcceptedGroups(findings);
  const listDetails = (acceptedSentences: string[]): OutcomeDetail[] => [
    ...others.map(([, topic, text]) => ({ topic, sentence: `${text}.` })),
    ...createDetails('scan', describeUncountedScan(findings)),
    ...createDetails('acceptances', acceptedSentences),
    ...createDetails('payloads', sets.flatMap(describeRecovered)),
    ...createDetails('scanCoverage', [
      ...describeCountedScan(findings),
      ...scans.flatMap(describeCoverage),
    ]),
    ...createDetails('coverage', describeCoverage(corpus)),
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

/** The corpus's verdicts then do not illustrate `outcome`: all can be stable while it is breaking. */
export function isScanCounted({ details }: Outcome): boolean {
  return details.some(({ topic }) => topic === 'scanCoverage');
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

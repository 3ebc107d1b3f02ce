import type { Sides } from '../../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../../engine/schema/types';
import { clipText } from '../../../engine/text/clipText';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { describeTrafficCoverage } from '../../../models/labels';
import type { Outcome } from '../../../models/outcome';
import { type RunOperation, sumVerdictCounts } from '../../../models/replay';
import { describeChangePayloads } from '../describeChangePayloads';
import type { ReportedChange, ReviewedRun } from '../types';

/** With the other lines of a summary, this many keep it under 40 lines. */
const MAX_CHANGE_COUNT = 20;

const MAX_FIELD_LENGTH = 120;

export type SummarySource = { fileName: string | null; isEdited: boolean; sha256: string };

export type SummaryChange = Pick<ReportedChange, 'field' | 'message' | 'severity' | 'state'> & {
  /** The label of its only operation, unless `field` already names it. */
  operationLabel: string | null;
  /** For example "6 operations" and "breaks 31 payloads". */
  counts: string[];
};

/** What the summary's screen and its Markdown both show. Its strings are text for users. */
export type ReviewSummary = {
  projectName: string;
  outcome: Outcome;
  isStale: boolean;
  sources: Sides<SummarySource>;
  coverage: string[];
  changes: SummaryChange[];
  /** For example "12 more breaking changes" and "11 safe changes". */
  unlistedCounts: string[];
  note: string;
};

type ChangeGroup = { changes: ReportedChange[]; describeCount(count: number): string };

/** Open changes come first, so that a limit never hides one behind an accepted change. */
function groupChanges(changes: ReportedChange[]): ChangeGroup[] {
  const listGroup = (isMember: (change: ReportedChange) => boolean): ReportedChange[] =>
    changes.filter(isMember).sort((left, right) => right.payloadCount - left.payloadCount);
  const isAccepted = ({ state }: ReportedChange): boolean => state.status === 'accepted';
  return [
    {
      changes: listGroup(change => change.severity === 'breaking' && !isAccepted(change)),
      describeCount: count => formatQuantity(count, 'more breaking change'),
    },
    {
      changes: listGroup(change => change.severity === 'review' && !isAccepted(change)),
      describeCount: count => `${formatCount(count)} more to review`,
    },
    {
      changes: listGroup(isAccepted),
      describeCount: count => `${formatCount(count)} more accepted`,
    },
  ];
}

function summarizeChange(change: ReportedChange, reviewedRun: ReviewedRun): SummaryChange {
  const { field, message, severity, state, operationIndexes } = change;
  const onlyOperation: RunOperation | null =
    operationIndexes.length === 1 ? reviewedRun.operations[operationIndexes[0]] : null;
  const hasPayloads = sumVerdictCounts(reviewedRun.run.counts) > 0;
  return {
    field: clipText(field, MAX_FIELD_LENGTH),
    message,
    severity,
    state,
    operationLabel:
      onlyOperation === null || field.startsWith(onlyOperation.label) ? null : onlyOperation.label,
    counts: [
      ...(operationIndexes.length > 1
        ? [formatQuantity(operationIndexes.length, 'operation')]
        : []),
      ...(hasPayloads ? [describeChangePayloads(change)] : []),
    ],
  };
}

function summarizeChanges(
  reviewedRun: ReviewedRun,
): Pick<ReviewSummary, 'changes' | 'unlistedCounts'> {
  const changes: SummaryChange[] = [];
  const unlistedCounts: string[] = [];
  let groupedCount = 0;
  for (const group of groupChanges(reviewedRun.changes)) {
    const listed = group.changes.slice(0, MAX_CHANGE_COUNT - changes.length);
    changes.push(...listed.map(change => summarizeChange(change, reviewedRun)));
    if (listed.length < group.changes.length) {
      unlistedCounts.push(group.describeCount(group.changes.length - listed.length));
    }
    groupedCount += group.changes.length;
  }
  const safeCount = reviewedRun.changes.length - groupedCount;
  if (safeCount > 0) {
    unlistedCounts.push(formatQuantity(safeCount, 'safe change'));
  }
  return { changes, unlistedCounts };
}

function describeCoverage({ run }: ReviewedRun): string[] {
  const { operationCounts } = run.findings;
  const replayedCount = sumVerdictCounts(run.counts) - run.counts.unmatched;
  return [
    `${formatQuantity(replayedCount, 'payload')} replayed`,
    ...(operationCounts === null ? [] : [describeTrafficCoverage(operationCounts)]),
  ];
}

function getSource({ run, origins }: ReviewedRun, side: SchemaSide): SummarySource {
  return {
    fileName: origins[side]?.fileName ?? null,
    isEdited: origins[side]?.isEdited ?? false,
    sha256: run[`${side}Sha`],
  };
}

/** When nothing was checked, the changes and the coverage are no findings and are left out. */
export function createReviewSummary(reviewedRun: ReviewedRun): ReviewSummary {
  const { projectName, outcome, isStale, note } = reviewedRun;
  const isChecked = outcome.kind !== 'not_checked';
  return {
    projectName,
    outcome,
    isStale,
    sources: {
      baseline: getSource(reviewedRun, 'baseline'),
      candidate: getSource(reviewedRun, 'candidate'),
    },
    coverage: isChecked ? describeCoverage(reviewedRun) : [],
    ...(isChecked ? summarizeChanges(reviewedRun) : { changes: [], unlistedCounts: [] }),
    note,
  };
}

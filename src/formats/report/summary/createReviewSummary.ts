import type { Severity } from '../../../engine/diff/types';
import type { Sides } from '../../../engine/schema/comparison/sides';
import type { SchemaSide } from '../../../engine/schema/types';
import { clipText } from '../../../engine/text/clipText';
import { countUnattributedRegressions } from '../../../models/applyScan';
import { getDiffImpact } from '../../../models/diffImpact';
import { formatQuantity } from '../../../models/formatCount';
import { describeTrafficCoverage } from '../../../models/labels';
import type { Outcome } from '../../../models/outcome';
import {
  isChecked,
  type ReplayResult,
  type RunOperation,
  sumVerdictCounts,
} from '../../../models/replay';
import { ROLE_LABELS } from '../../../models/roles';
import type { ScanSummary } from '../../../models/scan';
import { countExercisingPayloads } from '../../../models/storedScan';
import { describeChangePayloads, formatPayloadCounts } from '../describeChangePayloads';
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
  /** What was replayed, and the settings that limit the check. */
  coverage: string[];
  /** `label` is "Scan of" or "Partial scan of". Null unless a scan counts. */
  scan: { label: string; fileName: string; countText: string } | null;
  changes: SummaryChange[];
  /** For example "Not listed: 12 breaking changes · 11 safe changes". Empty when all is listed. */
  unlistedText: string;
  note: string;
};

/** `regressionCount` counts the corpus's regressions that the change is a cause of. */
type CountedChange = ReportedChange & { regressionCount: number };

type ChangeGroup = { changes: CountedChange[]; singular: string; plural?: string };

function countRegressions(changes: ReportedChange[], regressions: ReplayResult[]): CountedChange[] {
  const impact = getDiffImpact(regressions);
  return changes.map((change, entryIndex) => ({
    ...change,
    regressionCount: impact[entryIndex]?.brokenPayloadIds.length ?? 0,
  }));
}

function countFailingPayloads({ regressionCount, scanned }: CountedChange): number {
  return Math.max(regressionCount, scanned?.brokenCount ?? 0);
}

/** Open changes come first, so that a limit never hides one behind an accepted change. */
function groupChanges(changes: CountedChange[]): ChangeGroup[] {
  const sortedChanges = [...changes].sort(
    (left, right) => countExercisingPayloads(right) - countExercisingPayloads(left),
  );
  const listOpenChanges = (severity: Severity): CountedChange[] =>
    sortedChanges.filter(
      change => change.severity === severity && change.state.status !== 'accepted',
    );
  return [
    { changes: listOpenChanges('breaking'), singular: 'breaking change' },
    {
      changes: listOpenChanges('review'),
      singular: 'change to review',
      plural: 'changes to review',
    },
    // A tightening is safe for readers, but an outgoing payload that fails it needs a decision.
    {
      changes: listOpenChanges('safe').filter(change => countFailingPayloads(change) > 0),
      singular: 'change that outgoing payloads fail',
      plural: 'changes that outgoing payloads fail',
    },
    {
      changes: sortedChanges.filter(change => change.state.status === 'accepted'),
      singular: 'accepted change',
    },
  ];
}

function describePayloads(change: CountedChange): string {
  const { severity, regressionCount, scanned } = change;
  if (severity !== 'safe' || countFailingPayloads(change) === 0) {
    return describeChangePayloads(change);
  }
  const payloads = formatPayloadCounts(regressionCount, scanned?.brokenCount, 'outgoing payload');
  return `${payloads} ${(scanned?.brokenCount || regressionCount) === 1 ? 'fails' : 'fail'} it`;
}

function summarizeChange(change: CountedChange, reviewedRun: ReviewedRun): SummaryChange {
  const { field, message, severity, state, operationIndexes } = change;
  const onlyOperation: RunOperation | null =
    operationIndexes.length === 1 ? reviewedRun.operations[operationIndexes[0]] : null;
  const hasPayloads = sumVerdictCounts(reviewedRun.run.counts) > 0 || reviewedRun.scan !== null;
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
      ...(hasPayloads ? [describePayloads(change)] : []),
    ],
  };
}

/** A run from before database version 8 has no `accepted`, and did not record attribution. */
function describeUnattributed({ run, scan }: ReviewedRun, regressions: ReplayResult[]): string[] {
  const count = regressions.filter(result => !result.isAttributed).length;
  const scannedCount = scan === null ? 0 : countUnattributedRegressions(scan);
  return count + scannedCount === 0 || run.findings.accepted === undefined
    ? []
    : [
        `${formatPayloadCounts(count, scannedCount, 'regression')} that the changes do not fully explain`,
      ];
}

function summarizeChanges(
  reviewedRun: ReviewedRun,
  regressions: ReplayResult[],
): Pick<ReviewSummary, 'changes' | 'unlistedText'> {
  const changes: SummaryChange[] = [];
  const unlistedCounts = describeUnattributed(reviewedRun, regressions);
  let safeCount = reviewedRun.changes.length;
  for (const group of groupChanges(countRegressions(reviewedRun.changes, regressions))) {
    const listed = group.changes.slice(0, MAX_CHANGE_COUNT - changes.length);
    const unlistedCount = group.changes.length - listed.length;
    changes.push(...listed.map(change => summarizeChange(change, reviewedRun)));
    if (unlistedCount > 0) {
      unlistedCounts.push(formatQuantity(unlistedCount, group.singular, group.plural));
    }
    safeCount -= group.changes.length;
  }
  if (safeCount > 0) {
    unlistedCounts.push(formatQuantity(safeCount, 'safe change'));
  }
  const unlistedText =
    unlistedCounts.length === 0 ? '' : `Not listed: ${unlistedCounts.join(' · ')}`;
  return { changes, unlistedText };
}

function describeCoverage({ run, scan }: ReviewedRun): string[] {
  const { operationCounts } = run.findings;
  const { role, profile, checksFormats, annotationKeywords } = run.schemaOptions;
  const replayedCount = sumVerdictCounts(run.counts) - run.counts.unmatched;
  const isApi = operationCounts !== null;
  const parts = [
    `${formatQuantity(replayedCount, 'payload')} ${scan === null ? 'replayed' : 'in the corpus'}`,
    isApi ? describeTrafficCoverage(operationCounts, run.findings) : `Role: ${ROLE_LABELS[role]}`,
    !checksFormats && (isApi || profile === 'full') && 'Formats not checked',
    annotationKeywords.length > 0 &&
      `${formatQuantity(annotationKeywords.length, 'keyword')} marked as annotation, not checked`,
  ];
  return parts.filter(part => part !== false);
}

function describeScan(scan: ScanSummary): ReviewSummary['scan'] {
  const { fileName, completeness, counts, checkedCounts } = scan;
  const payloads = formatQuantity(sumVerdictCounts(counts), 'payload');
  return {
    label: completeness.status === 'complete' ? 'Scan of' : 'Partial scan of',
    fileName,
    countText: `${payloads}, ${formatQuantity(checkedCounts.regression, 'regression')}`,
  };
}

function getSource({ run, origins }: ReviewedRun, side: SchemaSide): SummarySource {
  return {
    fileName: origins[side]?.fileName ?? null,
    isEdited: origins[side]?.isEdited ?? false,
    sha256: run[`${side}Sha`],
  };
}

/** When nothing was checked, the changes and the coverage are no findings and are left out. */
export function createReviewSummary(
  reviewedRun: ReviewedRun,
  results: ReplayResult[],
): ReviewSummary {
  const { projectName, outcome, isStale, scan, note } = reviewedRun;
  const isRunChecked = outcome.kind !== 'not_checked';
  const regressions = results.filter(
    result => result.verdict === 'regression' && isChecked(result),
  );
  return {
    projectName,
    outcome,
    isStale,
    sources: {
      baseline: getSource(reviewedRun, 'baseline'),
      candidate: getSource(reviewedRun, 'candidate'),
    },
    coverage: isRunChecked ? describeCoverage(reviewedRun) : [],
    scan: isRunChecked && scan !== null ? describeScan(scan) : null,
    ...(isRunChecked
      ? summarizeChanges(reviewedRun, regressions)
      : { changes: [], unlistedText: '' }),
    note,
  };
}

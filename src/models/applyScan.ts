import {
  type CountedScan,
  countChanges,
  type RatedChange,
  type RunFindings,
  type UncountedScan,
} from './replay';
import type { RegressionGroup, ScanSummary } from './scan';
import type { SchemaPairReference } from './schema';
import { countUncheckedItems } from './skippedItems';
import {
  addScanToChanges,
  countExercisingPayloads,
  type FullScan,
  getMatchingScan,
  getScanBreaks,
  isScanSuperseded,
  type StoredScan,
} from './storedScan';

function sumGroupCounts(groups: RegressionGroup[]): number {
  return groups.reduce((sum, { count }) => sum + count, 0);
}

/** The regressions that the changes do not fully explain, and that no acceptance can close. */
export function countUnattributedRegressions(summary: ScanSummary): number {
  return summary.checkedCounts.regression - sumGroupCounts(summary.regressionGroups);
}

function createCountedScan(
  { summary, changes }: FullScan,
  acceptedIndexes: Set<number>,
): CountedScan {
  const acceptedGroups = summary.regressionGroups.filter(({ entryIndexes }) =>
    entryIndexes.every(index => acceptedIndexes.has(index)),
  );
  return {
    status: 'counted',
    completeness: summary.completeness.status,
    counts: summary.counts,
    skippedCount: countUncheckedItems(summary.skipGroups),
    checkedCounts: summary.checkedCounts,
    newlyFailingCount: summary.newlyFailingCount,
    outgoingCounts: summary.outgoingCounts,
    affectsReaders: changes.some(
      ({ affectsReaders, entryIndex }) => affectsReaders && !acceptedIndexes.has(entryIndex),
    ),
    accepted: {
      regressionCount: sumGroupCounts(acceptedGroups),
      outgoingRegressionCount: sumGroupCounts(acceptedGroups.filter(group => group.isOutgoing)),
    },
  };
}

function createUncountedScan(scan: StoredScan, run: SchemaPairReference): UncountedScan {
  const breaks = getScanBreaks(scan, run);
  // An empty diff is not enough: a call can lose its route without a change being listed.
  const isSettled = run.baselineSha === run.candidateSha || isScanSuperseded(scan, run);
  return {
    ...breaks,
    status: scan.summary === null ? 'omitted' : 'outdated',
    needsReview: breaks.hasBreaks && !isSettled,
  };
}

/**
 * Returns a run's findings with `scan` in place of any earlier one. It follows `applyReview`, whose
 * accepted rows it reads. `changes` are the run's, as the corpus alone rates them.
 */
export function applyScan(
  run: SchemaPairReference & { findings: RunFindings },
  changes: RatedChange[],
  scan: StoredScan | null,
): RunFindings {
  const { accepted } = run.findings;
  // A scan replaces a run from before database version 8 before it starts.
  if (accepted === undefined) {
    return run.findings;
  }
  const matchingScan = getMatchingScan(scan, run);
  const ratedChanges = addScanToChanges(changes, matchingScan).map(change => ({
    severity: change.severity,
    payloadCount: countExercisingPayloads(change),
  }));
  const acceptedChanges = accepted.entryIndexes.map(index => ratedChanges[index]);
  const findings = {
    ...run.findings,
    changeCounts: countChanges(ratedChanges),
    accepted: { ...accepted, changeCounts: countChanges(acceptedChanges) },
  };
  if (matchingScan !== null) {
    return { ...findings, scan: createCountedScan(matchingScan, new Set(accepted.entryIndexes)) };
  }
  return { ...findings, scan: scan === null ? undefined : createUncountedScan(scan, run) };
}

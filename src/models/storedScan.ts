import { getObservedSeverity } from '../engine/diff/rows/getObservedSeverity';
import type { DiffRow } from '../engine/diff/rows/types';
import type { Severity } from '../engine/diff/types';
import { breaksReaders, concernsOnlySenders } from './diffImpact';
import type { RunOperation, ScanBreaks } from './replay';
import type { ScanChangeImpact, ScanSummary } from './scan';
import { getSchemaPairKey, type SchemaPairReference } from './schema';

/** A row of the diff as a scan saw it. */
export type ScannedChange = ScanChangeImpact & {
  /** After the scanned payloads are considered. */
  severity: Severity;
  /** The scanned payloads that exercise it, as in `listExercisingPayloadIds`. */
  payloadCount: number;
  /** True when it is breaking for readers and affects an outgoing payload. */
  affectsReaders: boolean;
};

export type FullScan = {
  summary: ScanSummary;
  changes: ScannedChange[];
  /** The operations that the breaking ones of `changes` reach. */
  breakingOperationIndexes: number[];
};

/** A project's latest scan. A package holds only its `breaks`. */
export type StoredScan = FullScan | { summary: null; breaks: ScanBreaks };

/** `rows` are those of the diff of the scanned schemas. */
export function createFullScan(summary: ScanSummary, rows: DiffRow[]): FullScan {
  const changes = summary.changeImpacts.map((impact): ScannedChange => {
    const row = rows[impact.entryIndex];
    const severity = getObservedSeverity(row, {
      brokenCount: impact.incomingBrokenCount,
      recoveredCount: impact.outgoingRecoveredCount,
    });
    return {
      ...impact,
      severity,
      payloadCount: concernsOnlySenders(row) ? impact.brokenCount : impact.affectedCount,
      affectsReaders: impact.outgoingAffectedCount > 0 && breaksReaders({ ...row, severity }),
    };
  });
  const operationIndexes = changes
    .filter(({ severity }) => severity === 'breaking')
    .flatMap(({ entryIndex }) => rows[entryIndex].operationIndexes);
  return { summary, changes, breakingOperationIndexes: Array.from(new Set(operationIndexes)) };
}

function isPairSwapped(scanned: SchemaPairReference, current: SchemaPairReference): boolean {
  return (
    scanned.baselineSha === current.candidateSha && scanned.candidateSha === current.baselineSha
  );
}

/** A swap of the scanned sides in `schemaPair` makes the recovered payloads regressions. */
export function getSummaryBreaks(
  summary: ScanSummary,
  schemaPair: SchemaPairReference = summary,
): ScanBreaks {
  const { checkedCounts, newlyFailingCount, outgoingCounts } = summary;
  const { recovered } = isPairSwapped(summary, schemaPair) ? checkedCounts : outgoingCounts;
  return {
    regressionCount: checkedCounts.regression,
    hasBreaks: checkedCounts.regression + newlyFailingCount + recovered > 0,
  };
}

export function getScanBreaks(scan: StoredScan, schemaPair: SchemaPairReference): ScanBreaks {
  return scan.summary === null ? scan.breaks : getSummaryBreaks(scan.summary, schemaPair);
}

/** True once the scanned candidate has become the baseline, other than by a swap. */
export function isScanSuperseded(
  { summary }: StoredScan,
  schemaPair: SchemaPairReference,
): boolean {
  return summary?.candidateSha === schemaPair.baselineSha && !isPairSwapped(summary, schemaPair);
}

/** What a package records of `scan`, for a project with `schemaPair`. Undefined for nothing. */
export function getPackagedBreaks(
  scan: StoredScan | null,
  schemaPair: SchemaPairReference,
): ScanBreaks | undefined {
  return scan === null || isScanSuperseded(scan, schemaPair)
    ? undefined
    : getScanBreaks(scan, schemaPair);
}

/** Returns `scan` when it counts for `schemaPair`, and otherwise null. */
export function getMatchingScan(
  scan: StoredScan | null,
  schemaPair: SchemaPairReference,
): FullScan | null {
  return scan?.summary && getSchemaPairKey(scan.summary) === getSchemaPairKey(schemaPair)
    ? scan
    : null;
}

export function indexScannedChanges(scan: FullScan | null): Map<number, ScannedChange> {
  return new Map(scan?.changes.map(change => [change.entryIndex, change]));
}

/** Payloads can only raise a severity, and only to breaking. */
export function getScannedSeverity(
  severity: Severity,
  scanned: ScannedChange | undefined,
): Severity {
  return scanned?.severity === 'breaking' ? 'breaking' : severity;
}

/** Adds what `scan` saw of each of `changes`, which are in the order of the diff's rows. */
export function addScanToChanges<Change extends { severity: Severity }>(
  changes: Change[],
  scan: FullScan | null,
): (Change & { scanned?: ScannedChange })[] {
  const scannedChanges = indexScannedChanges(scan);
  return changes.map((change, entryIndex) => {
    const scanned = scannedChanges.get(entryIndex);
    return { ...change, severity: getScannedSeverity(change.severity, scanned), scanned };
  });
}

/** `operations` are those of a run of the scanned schemas. */
export function addScanToOperations(
  operations: RunOperation[],
  scan: FullScan | null,
): RunOperation[] {
  const breakingIndexes = new Set(scan?.breakingOperationIndexes);
  return operations.map((operation, index) =>
    breakingIndexes.has(index) ? { ...operation, severity: 'breaking' } : operation,
  );
}

/** The corpus can repeat scanned payloads, so the larger count is the only certain one. */
export function countExercisingPayloads(change: {
  payloadCount: number;
  scanned?: ScannedChange;
}): number {
  return Math.max(change.payloadCount, change.scanned?.payloadCount ?? 0);
}

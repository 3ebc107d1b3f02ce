import type { ComparedOperation, FormattedDiff, IdentifiedRow } from '../../engine/diff/rows/types';
import type { Severity } from '../../engine/diff/types';
import {
  breaksReaders,
  getDiffImpact,
  getRowSeverity,
  groupResultsByOperation,
  listAffectingIndexes,
  listExercisingPayloadIds,
} from '../../models/diffImpact';
import {
  type ChangeSummary,
  countChanges,
  countVerdicts,
  isChecked,
  isRejectedByOldReaders,
  type OperationCounts,
  type ReplayResult,
  type RunFindings,
  type RunOperation,
  type RunSummary,
} from '../../models/replay';
import { SEVERITIES } from '../../models/severities';
import type { StagedResult } from './stageResults';

const ASCENDING_SEVERITIES = [...SEVERITIES].reverse();

function summarizeChanges(rows: IdentifiedRow[], results: ReplayResult[]): ChangeSummary[] {
  const impact = getDiffImpact(results);
  return rows.map((row, entryIndex) => {
    const entryImpact = impact[entryIndex];
    return {
      identity: row.identity,
      fingerprint: row.fingerprint,
      scope: row.scope,
      category: row.category,
      severity: getRowSeverity(row, entryImpact),
      direction: row.direction,
      role: row.role,
      field: row.field,
      message: row.message,
      pointer: row.pointer,
      keyword: row.keyword,
      key: row.key,
      operationIndexes: row.operationIndexes,
      payloadCount: listExercisingPayloadIds(row, entryImpact).length,
    };
  });
}

function listChanges(changes: ChangeSummary[], severity: Severity): ChangeSummary[] {
  return changes.filter(change => change.severity === severity);
}

function summarizeOperations(
  comparedOperations: ComparedOperation[],
  changes: ChangeSummary[],
): RunOperation[] {
  const operations = comparedOperations.map((operation): RunOperation => ({
    ...operation,
    changeCount: 0,
    severity: null,
  }));
  for (const severity of ASCENDING_SEVERITIES) {
    for (const { operationIndexes } of listChanges(changes, severity)) {
      for (const index of operationIndexes) {
        operations[index].changeCount += 1;
        operations[index].severity = severity;
      }
    }
  }
  return operations;
}

function summarizeOutgoing(
  results: ReplayResult[],
  changes: ChangeSummary[],
): Pick<RunFindings, 'outgoingCounts' | 'outgoingBreakingIndexes'> {
  const indexLists = results
    .filter(({ role }) => role !== 'incoming')
    .map(result => listAffectingIndexes(result).filter(index => breaksReaders(changes[index])));
  const regressions = results.filter(({ verdict }) => verdict === 'regression');
  return {
    outgoingCounts: {
      regression: regressions.filter(({ role }) => role === 'outgoing').length,
      recovered: results.filter(isRejectedByOldReaders).length,
      affected: indexLists.filter(indexes => indexes.length > 0).length,
    },
    outgoingBreakingIndexes: Array.from(new Set(indexLists.flat())),
  };
}

function countOperations(
  operations: ComparedOperation[],
  results: ReplayResult[],
): OperationCounts {
  return {
    total: operations.length,
    covered: groupResultsByOperation(results).size,
    failClosed: operations.filter(({ fault }) => fault !== null).length,
  };
}

export function summarizeRun(diff: FormattedDiff, results: StagedResult[]): RunSummary {
  const checkedResults = results.filter(isChecked);
  const changes = summarizeChanges(diff.rows, checkedResults);
  return {
    counts: countVerdicts(results.map(result => result.verdict)),
    findings: {
      failClosedSides: diff.failClosedSides,
      isCandidateEmpty: diff.isCandidateEmpty,
      changeCounts: countChanges(changes),
      newlyFailingCount: checkedResults.filter(
        ({ verdict, newErrorCount }) => verdict === 'still_failing' && newErrorCount > 0,
      ).length,
      hasOmittedCauses: results.some(result => result.exceedsCauseLimit),
      checkedCounts: countVerdicts(checkedResults.map(result => result.verdict)),
      ...summarizeOutgoing(checkedResults, changes),
      operationCounts: diff.operations && countOperations(diff.operations, results),
    },
    changes,
    operations: summarizeOperations(diff.operations ?? [], changes),
  };
}

import type { DiffRow } from '../../engine/diff/formatDiffRow';
import { getObservedSeverity } from '../../engine/diff/listSeverities';
import type { Severity } from '../../engine/diff/types';
import { getDiffImpact } from '../../models/diffImpact';
import {
  type ChangeCounts,
  type ChangeSummary,
  countVerdicts,
  type ReplayResult,
  type ReplayRun,
} from '../../models/replay';
import type { FormattedDiff } from '../diff/types';
import type { StagedResult } from './stageResults';

function summarizeChanges(rows: DiffRow[], results: ReplayResult[]): ChangeSummary[] {
  const impact = getDiffImpact(results);
  return rows.map(({ severity, direction, pointer, keyword, key, isIgnored }, entryIndex) => {
    const payloadCount = impact[entryIndex]?.brokenPayloadIds.length ?? 0;
    const observedSeverity = getObservedSeverity(severity, payloadCount);
    return {
      severity: observedSeverity,
      direction: isIgnored ? null : direction,
      pointer,
      keyword,
      key,
      payloadCount,
    };
  });
}

function countChanges(changes: ChangeSummary[]): ChangeCounts {
  const listChanges = (severity: Severity): ChangeSummary[] =>
    changes.filter(change => change.severity === severity);
  return {
    breaking: listChanges('breaking').length,
    unexercised: listChanges('breaking').filter(change => change.payloadCount === 0).length,
    review: listChanges('review').length,
    safe: listChanges('safe').length,
  };
}

/** What is stored with a run, so that its outcome needs neither its results nor a new diff. */
export function summarizeRun(
  { rows, failClosedSides, isCandidateEmpty }: FormattedDiff,
  results: StagedResult[],
): Pick<ReplayRun, 'counts' | 'findings'> & { changes: ChangeSummary[] } {
  const changes = summarizeChanges(rows, results);
  const changeCounts = countChanges(changes);
  const newlyFailingCount = results.filter(
    ({ verdict, newErrorCount }) => verdict === 'still_failing' && newErrorCount > 0,
  ).length;
  const hasOmittedCauses = results.some(result => result.exceedsCauseLimit);
  return {
    counts: countVerdicts(results.map(result => result.verdict)),
    findings: {
      failClosedSides,
      isCandidateEmpty,
      changeCounts,
      newlyFailingCount,
      hasOmittedCauses,
    },
    changes,
  };
}

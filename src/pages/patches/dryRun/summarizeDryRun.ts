import type { Verdict } from '../../../engine/replay/types';
import { isResultCurrent, type Payload } from '../../../models/payload';
import {
  countVerdicts,
  VERDICT_COUNT_KEYS,
  VERDICTS,
  type VerdictCounts,
} from '../../../models/replay';
import type { DryRun, DryRunTarget, PatchRequest } from '../../../store/state/patchTypes';

type FailureGroup = { failedIndex: number | null; message: string; targets: DryRunTarget[] };

export type VerdictCountChange = { verdict: Verdict; before: number; after: number };

export function countOutcomes(
  targets: DryRunTarget[],
): Record<DryRunTarget['outcome']['status'], number> {
  const counts = { changed: 0, unchanged: 0, unproven: 0, failed: 0 };
  targets.forEach(target => (counts[target.outcome.status] += 1));
  return counts;
}

/** Groups the failed targets by operation index. `message` is that of the first. */
export function groupFailures(targets: DryRunTarget[]): FailureGroup[] {
  const groups = new Map<number | null, FailureGroup>();
  for (const target of targets) {
    if (target.outcome.status === 'failed') {
      const { failedIndex, message } = target.outcome;
      const group = groups.get(failedIndex) ?? { failedIndex, message, targets: [] };
      group.targets.push(target);
      groups.set(failedIndex, group);
    }
  }
  return Array.from(groups.values());
}

/**
 * Regressions, and each other verdict whose count changes. With `corpusCounts`, those of a current
 * replay, the counts cover the whole corpus; otherwise only the targets.
 */
export function listVerdictCountChanges(
  targets: DryRunTarget[],
  corpusCounts: VerdictCounts | null,
): VerdictCountChange[] {
  const changes = targets.flatMap(target => target.verdicts ?? []);
  const countsBefore = countVerdicts(changes.map(change => change.before));
  const countsAfter = countVerdicts(changes.map(change => change.after));
  return VERDICTS.map(verdict => {
    const key = VERDICT_COUNT_KEYS[verdict];
    const before = (corpusCounts ?? countsBefore)[key];
    return { verdict, before, after: before + countsAfter[key] - countsBefore[key] };
  }).filter(({ verdict, before, after }) => verdict === 'regression' || before !== after);
}

/** False once the patch, its options, a target or a schema differs from what the dry run used. */
export function isDryRunCurrent(
  dryRun: DryRun,
  current: { request: PatchRequest; targets: Payload[]; schemaPairKey: string },
): boolean {
  return (
    dryRun.request.patchText === current.request.patchText &&
    dryRun.request.expandsWildcards === current.request.expandsWildcards &&
    dryRun.schemaPairKey === current.schemaPairKey &&
    dryRun.targets.length === current.targets.length &&
    dryRun.targets.every(
      ({ payloadId, beforeSha: payloadSha, encodedAssignment }, index) =>
        payloadId === current.targets[index].id &&
        isResultCurrent({ payloadSha, encodedAssignment }, current.targets[index]),
    )
  );
}

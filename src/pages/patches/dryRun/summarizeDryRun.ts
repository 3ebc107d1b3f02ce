import { getOrInsert } from '../../../engine/collections';
import { formatRecipe } from '../../../engine/recipe/file/formatRecipe';
import type { Verdict } from '../../../engine/replay/types';
import { isResultCurrent, type Payload } from '../../../models/payload';
import {
  countVerdicts,
  VERDICT_COUNT_KEYS,
  VERDICTS,
  type VerdictCounts,
} from '../../../models/replay';
import type {
  DryRun,
  DryRunTarget,
  PatchRequest,
  PatchSource,
} from '../../../store/state/patchTypes';
import {
  describeFailedIndex,
  describeUndecidedValue,
  formatPosition,
  getSourceKind,
  type SourceKind,
} from '../common/describeSource';

/** Why a target stays unchanged, as text for users. */
type BlockReason = { title: string; message: string };

export type TargetGroup = BlockReason & { targets: DryRunTarget[] };

export type VerdictCountChange = { verdict: Verdict; before: number; after: number };

export function countOutcomes(
  targets: DryRunTarget[],
): Record<DryRunTarget['outcome']['status'], number> {
  const counts = { changed: 0, unchanged: 0, undecided: 0, unproven: 0, failed: 0 };
  targets.forEach(target => (counts[target.outcome.status] += 1));
  return counts;
}

/** Null for a target that the patch or the recipe applies to. */
export function describeBlockReason(
  kind: SourceKind,
  { outcome }: DryRunTarget,
): BlockReason | null {
  if (outcome.status === 'failed') {
    return {
      title: describeFailedIndex('Fails', kind, outcome.failedIndex),
      message: outcome.message,
    };
  }
  if (outcome.status === 'undecided') {
    const title = `Undecided at ${formatPosition(kind, outcome.stepIndex)}`;
    return { title, message: describeUndecidedValue(outcome) };
  }
  return null;
}

/** Groups the targets with `status` by operation or step. `message` is that of the first. */
export function groupBlockedTargets(
  { request, targets }: DryRun,
  status: 'failed' | 'undecided',
): TargetGroup[] {
  const groups = new Map<string, TargetGroup>();
  for (const target of targets.filter(({ outcome }) => outcome.status === status)) {
    const blockReason = describeBlockReason(getSourceKind(request), target);
    if (blockReason !== null) {
      getOrInsert(groups, blockReason.title, () => ({ ...blockReason, targets: [] })).targets.push(
        target,
      );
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

function isSameSource(left: PatchSource, right: PatchSource): boolean {
  if ('recipe' in left) {
    return 'recipe' in right && formatRecipe(left.recipe) === formatRecipe(right.recipe);
  }
  return (
    'patchText' in right &&
    left.patchText === right.patchText &&
    left.expandsWildcards === right.expandsWildcards
  );
}

/** False once the patch or the recipe, a target or a schema differs from what the dry run used. */
export function isDryRunCurrent(
  dryRun: DryRun,
  current: { request: PatchRequest; targets: Payload[]; schemaPairKey: string },
): boolean {
  return (
    isSameSource(dryRun.request, current.request) &&
    dryRun.schemaPairKey === current.schemaPairKey &&
    dryRun.targets.length === current.targets.length &&
    dryRun.targets.every(
      ({ payloadId, beforeSha: payloadSha, encodedAssignment }, index) =>
        payloadId === current.targets[index].id &&
        isResultCurrent({ payloadSha, encodedAssignment }, current.targets[index]),
    )
  );
}

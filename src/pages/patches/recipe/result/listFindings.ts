import type { IconName } from '../../../../Components/primitives/Icon';
import { getOrInsert } from '../../../../engine/collections';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { formatCause } from '../../../../models/labels';
import type { RecipePreview } from '../../../../models/recipePreview';
import type { ColorName } from '../../../../theme/colors';
import { formatStepTitle } from '../describeStep';
import type { RecipeOutcome } from './useLiveResult';

/** The payloads that share one reason, which is text for users. */
export type ReasonGroup = { reason: string; payloadIds: string[] };

/** Payloads that a recipe does not migrate, or is not known to. `groups` is never empty. */
export type Finding = {
  kind: 'newlyFailing' | 'failed' | 'stillFailing' | 'undecided' | 'unchecked';
  title: string;
  icon: IconName;
  color: ColorName;
  groups: ReasonGroup[];
};

function groupByCause({ causes }: RecipePreview, payloadIds: string[]): ReasonGroup[] {
  const includedIds = new Set(payloadIds);
  const groups = causes
    .map(cause => ({
      reason: formatCause(cause),
      payloadIds: cause.payloadIds.filter(id => includedIds.has(id)),
    }))
    .sort((left, right) => right.payloadIds.length - left.payloadIds.length);
  // A preview lists only the most frequent causes.
  const groupedIds = new Set(groups.flatMap(group => group.payloadIds));
  const otherIds = payloadIds.filter(id => !groupedIds.has(id));
  return [...groups, { reason: 'Less frequent causes', payloadIds: otherIds }];
}

function groupByUndecidedStep({ steps, preview }: RecipeOutcome): ReasonGroup[] {
  return preview.steps.map(({ undecided }, stepIndex) => ({
    reason: `Step ${stepIndex + 1}: ${formatStepTitle(steps[stepIndex])}`,
    payloadIds: undecided.payloadIds,
  }));
}

function groupByFailure({ failures }: RecipePreview): ReasonGroup[] {
  const payloadIdsByReason = new Map<string, string[]>();
  for (const { payloadId, stepIndex, message } of failures) {
    const reason = stepIndex === null ? message : `Step ${stepIndex + 1}: ${message}`;
    getOrInsert(payloadIdsByReason, reason, () => []).push(payloadId);
  }
  return Array.from(payloadIdsByReason, ([reason, payloadIds]) => ({ reason, payloadIds }));
}

/** The most serious comes first. */
export function listFindings(outcome: RecipeOutcome): Finding[] {
  const { preview } = outcome;
  const { newlyFailingPayloadIds, undecidedPayloadIds, uncheckedPayloadIds, failures } = preview;
  const explainedIds = new Set([...newlyFailingPayloadIds, ...undecidedPayloadIds]);
  const stillFailingIds = preview.failingPayloadIds.filter(id => !explainedIds.has(id));
  const stillFailingVerb = stillFailingIds.length === 1 ? 'fails' : 'fail';
  const findings: Finding[] = [
    {
      kind: 'newlyFailing',
      title: `${formatCount(newlyFailingPayloadIds.length)} would newly fail`,
      icon: 'alert-circle',
      color: 'regression',
      groups: groupByCause(preview, newlyFailingPayloadIds),
    },
    {
      kind: 'failed',
      title: `The recipe cannot run on ${formatQuantity(failures.length, 'payload')}`,
      icon: 'alert-circle',
      color: 'regression',
      groups: groupByFailure(preview),
    },
    {
      kind: 'stillFailing',
      title: `${formatCount(stillFailingIds.length)} ${preview.changedCount === 0 ? stillFailingVerb : 'would still fail'}`,
      icon: 'close-circle-outline',
      color: 'regression',
      groups: groupByCause(preview, stillFailingIds),
    },
    {
      kind: 'undecided',
      title: `${formatCount(undecidedPayloadIds.length)} undecided, left unchanged`,
      icon: 'help-circle-outline',
      color: 'stillFailing',
      groups: groupByUndecidedStep(outcome),
    },
    {
      kind: 'unchecked',
      title: `${formatCount(uncheckedPayloadIds.length)} not checked`,
      icon: 'shield-alert-outline',
      color: 'textSecondary',
      groups: [
        {
          reason: 'No operation matches, or its schema fails closed',
          payloadIds: uncheckedPayloadIds,
        },
      ],
    },
  ];
  return findings
    .map(finding => ({
      ...finding,
      groups: finding.groups.filter(group => group.payloadIds.length > 0),
    }))
    .filter(finding => finding.groups.length > 0);
}

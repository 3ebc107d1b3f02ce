import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { DryRun } from '../../../store/state/patchTypes';
import { getSourceKind } from '../common/describeSource';
import type { PatchStatusSummary } from '../common/PatchStatusCard';
import { TARGET_APPEARANCE } from '../common/targetAppearance';
import { countOutcomes } from './summarizeDryRun';

export function describeDryRunStatus({ request, targets }: DryRun): PatchStatusSummary {
  const kind = getSourceKind(request);
  const { changed, unchanged, undecided, unproven, failed } = countOutcomes(targets);
  if (unproven > 0) {
    return {
      icon: 'shield-alert',
      tone: 'danger',
      title: 'Proof failed',
      message: `The inverse does not restore ${formatQuantity(unproven, 'payload')} exactly, so this ${kind} cannot be applied.`,
    };
  }
  if (failed === targets.length) {
    const title =
      failed === 1 ? `The ${kind} fails` : `The ${kind} fails for all ${formatCount(failed)}`;
    return { icon: 'close-circle', tone: 'danger', title, message: 'No payload would change.' };
  }
  if (unchanged === targets.length) {
    return { icon: 'equal', tone: 'neutral', title: `The ${kind} changes nothing` };
  }
  const unchangedNote =
    unchanged > 0 ? `It makes no difference to ${formatQuantity(unchanged, 'payload')}.` : '';
  if (failed + undecided === 0) {
    const title =
      targets.length === 1
        ? 'Inverse proven'
        : `Inverse proven for all ${formatCount(targets.length)}`;
    return { icon: 'check-decagram', tone: 'success', title, message: unchangedNote };
  }
  const titleParts = [
    `Applies to ${formatCount(changed)}`,
    failed > 0 && `fails for ${formatCount(failed)}`,
    undecided > 0 && `${formatCount(undecided)} undecided`,
  ];
  const notes = [
    changed > 0 && 'The inverse is proven wherever it applies.',
    undecided > 0 && 'A payload with an undecided value stays unchanged.',
    unchangedNote,
  ];
  return {
    icon: failed > 0 ? 'alert' : TARGET_APPEARANCE.undecided.icon,
    tone: 'warning',
    title: titleParts.filter(Boolean).join(', '),
    message: notes.filter(Boolean).join(' '),
  };
}

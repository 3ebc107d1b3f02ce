import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { DryRun, DryRunTarget } from '../../../store/state/patchTypes';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { useLatestReplay, useProject } from '../../shared/queries/workspaceHooks';
import { PatchStatusCard, type PatchStatusSummary } from '../common/PatchStatusCard';
import { countOutcomes, listVerdictCountChanges, type VerdictCountChange } from './summarizeDryRun';

function describeDryRunStatus(targets: DryRunTarget[]): PatchStatusSummary {
  const { changed, unchanged, unproven, failed } = countOutcomes(targets);
  if (unproven > 0) {
    return {
      icon: 'shield-alert',
      tone: 'danger',
      title: 'Proof failed',
      message: `The inverse does not restore ${formatQuantity(unproven, 'payload')} exactly, so this patch cannot be applied.`,
    };
  }
  if (failed === targets.length) {
    const title =
      failed === 1 ? 'The patch fails' : `The patch fails for all ${formatCount(failed)}`;
    return { icon: 'close-circle', tone: 'danger', title, message: 'No payload would change.' };
  }
  if (unchanged === targets.length) {
    return { icon: 'equal', tone: 'neutral', title: 'The patch changes nothing' };
  }
  const unchangedNote =
    unchanged > 0 ? `It makes no difference to ${formatQuantity(unchanged, 'payload')}.` : '';
  if (failed > 0) {
    return {
      icon: 'alert',
      tone: 'warning',
      title: `Applies to ${formatCount(changed)}, fails for ${formatCount(failed)}`,
      message: `The inverse is proven wherever it applies. ${unchangedNote}`.trim(),
    };
  }
  const title =
    targets.length === 1
      ? 'Inverse proven'
      : `Inverse proven for all ${formatCount(targets.length)}`;
  return { icon: 'check-decagram', tone: 'success', title, message: unchangedNote };
}

function getChangeColor({ verdict, before, after }: VerdictCountChange): ColorName {
  if (before === after || verdict === 'stable' || verdict === 'recovered') {
    return 'text';
  }
  return after < before ? 'stable' : 'regression';
}

function VerdictCountRow({ change }: { change: VerdictCountChange }): ReactElement {
  const { verdict, before, after } = change;
  const label = verdict === 'regression' ? 'Regressions' : VERDICT_APPEARANCE[verdict].label;
  return (
    <View
      accessible
      aria-label={`${label}: ${formatCount(before)} before, ${formatCount(after)} after`}
      style={styles.row}
    >
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text variant="code" color="textSecondary">
        {formatCount(before)}
      </Text>
      <Icon name="arrow-right" size={14} />
      <Text variant="code" color={getChangeColor(change)}>
        {formatCount(after)}
      </Text>
    </View>
  );
}

export function DryRunSummary({ dryRun }: { dryRun: DryRun }): ReactElement {
  const project = useProject();
  const replay = useLatestReplay();
  const { targets, failClosedSides } = dryRun;
  const summary = describeDryRunStatus(targets);
  if (summary.tone === 'danger') {
    return <PatchStatusCard {...summary} />;
  }
  if (failClosedSides.length > 0) {
    return (
      <PatchStatusCard {...summary}>
        <Text variant="caption" color="stillFailing">
          {`Verdicts are not compared, because the ${failClosedSides[0]} schema fails closed.`}
        </Text>
      </PatchStatusCard>
    );
  }
  const corpusCounts = replay === null || project.replayStale ? null : replay.run.counts;
  const uncheckedCount = targets.filter(target => target.verdicts === null).length;
  return (
    <PatchStatusCard {...summary}>
      <Text variant="caption" color="textSecondary" style={styles.heading}>
        {`Verdicts of ${corpusCounts ? 'the corpus' : 'the targets'}, before and after`}
      </Text>
      {listVerdictCountChanges(targets, corpusCounts).map(change => (
        <VerdictCountRow key={change.verdict} change={change} />
      ))}
      {uncheckedCount > 0 && (
        <Text variant="caption" color="stillFailing">
          {`Not checked: ${formatQuantity(uncheckedCount, 'target')} with no operation, or with one that fails closed.`}
        </Text>
      )}
    </PatchStatusCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { marginTop: spacing.xs },
  label: { flex: 1 },
});

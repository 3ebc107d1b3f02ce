import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { DryRun } from '../../../store/state/patchTypes';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { useLatestReplay, useProject } from '../../shared/queries/workspaceHooks';
import { PatchStatusCard } from '../common/PatchStatusCard';
import { describeDryRunStatus } from './describeDryRunStatus';
import { listVerdictCountChanges, type VerdictCountChange } from './summarizeDryRun';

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

/** Null when the schemas can check at least one target. */
function describeUncheckedReason({
  failClosedSides,
  isCandidateEmpty,
  targets,
}: DryRun): string | null {
  if (failClosedSides.length > 0) {
    return `the ${failClosedSides[0]} schema fails closed`;
  }
  if (isCandidateEmpty) {
    return 'the candidate is empty';
  }
  return targets.every(target => target.verdicts === null)
    ? 'each target has no operation, or one that fails closed'
    : null;
}

export function DryRunSummary({ dryRun }: { dryRun: DryRun }): ReactElement {
  const project = useProject();
  const replay = useLatestReplay();
  const { targets } = dryRun;
  const summary = describeDryRunStatus(dryRun);
  if (summary.tone === 'danger') {
    return <PatchStatusCard {...summary} />;
  }
  const uncheckedReason = describeUncheckedReason(dryRun);
  if (uncheckedReason !== null) {
    return (
      <PatchStatusCard {...summary}>
        <Text variant="caption" color="stillFailing">
          {`Verdicts are not compared, because ${uncheckedReason}.`}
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getOutcomeAppearance } from '../../../Components/verdicts/outcomeAppearance';
import { VerdictBar } from '../../../Components/verdicts/VerdictBar';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { useProject } from '../../shared/queries/workspaceHooks';
import {
  countUnchecked,
  countValidated,
  formatCheckedCount,
  formatScanHeadline,
} from '../describeScan';
import { type FinishedScan, getScanTag } from '../scanAppearance';

/** A change can be breaking although no scanned payload shows it, so the outcome is always here. */
function OutcomeRow(): ReactElement | null {
  const dispatch = useAppDispatch();
  const project = useProject();
  const appearance = getOutcomeAppearance(project);
  if (project.outcome === null || appearance === undefined) {
    return null;
  }
  return (
    <ListRow
      icon={appearance.icon}
      iconColor={TONES[appearance.tone].foreground}
      title={`Outcome: ${appearance.label}`}
      titleVariant="captionMedium"
      subtitle={project.outcome.headline}
      hasChevron
      onPress={() => dispatch(showLinkedSection('replay'))}
    />
  );
}

export function ScanSummaryCard(scan: FinishedScan): ReactElement {
  const { summary, isOutdated } = scan;
  const tag = getScanTag(scan);
  const uncheckedCount = countUnchecked(summary);
  return (
    <Card>
      <View style={styles.summary}>
        {tag !== null && <Tag {...tag} />}
        <Text role="heading" variant="title" color={isOutdated ? 'textSecondary' : 'text'}>
          {formatScanHeadline(summary)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${formatCheckedCount(summary)} · ${formatRelativeTime(summary.finishedAt)}`}
        </Text>
        {countValidated(summary) > 0 && (
          <View style={styles.spaced}>
            <VerdictBar counts={summary.checkedCounts} />
          </View>
        )}
        {uncheckedCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.spaced}>
            {`${formatQuantity(uncheckedCount, 'record was', 'records were')} not checked. The reasons are below.`}
          </Text>
        )}
      </View>
      <OutcomeRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  spaced: { marginTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../Components/formatters/formatTime';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { formatVerdictCounts } from '../../../Components/verdicts/formatVerdictCounts';
import { getOutcomeAppearance } from '../../../Components/verdicts/outcomeAppearance';
import { ShareBar } from '../../../Components/verdicts/ShareBar';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { showLinkedSection } from '../../../store/state/navigationSlice';
import { spacing } from '../../../theme/metrics';
import { type Tone, TONES } from '../../../theme/tones';
import { useProject } from '../../shared/queries/workspaceHooks';
import {
  countUnchecked,
  countValidated,
  formatCheckedCount,
  formatScanHeadline,
  getScanFinding,
} from '../describeScan';
import { type FinishedScan, getScanTag } from '../scanAppearance';
import { listVerdictRows } from './listVerdictRows';

/** As in every verdict bar, what needs attention comes first. */
const SHARE_ORDER: Tone[] = ['danger', 'warning', 'info', 'success', 'neutral'];

/**
 * A change can be breaking although no scanned payload shows it. Unless `isConclusive`, a compatible
 * outcome is left out, because it would read as the result of this scan.
 */
function OutcomeRow({ isConclusive }: { isConclusive: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const project = useProject();
  const appearance = getOutcomeAppearance(project);
  if (project.outcome === null || appearance === undefined) {
    return null;
  }
  if (!isConclusive && project.outcome.kind === 'compatible') {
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
  const shares = listVerdictRows(summary).sort(
    (left, right) => SHARE_ORDER.indexOf(left.tone) - SHARE_ORDER.indexOf(right.tone),
  );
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
        {/* A full bar would suggest that the whole file has these verdicts. */}
        {tag === null && countValidated(summary) > 0 && (
          <View style={styles.spaced}>
            <ShareBar label={formatVerdictCounts(summary.checkedCounts)} shares={shares} />
          </View>
        )}
        {uncheckedCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.spaced}>
            {`${formatQuantity(uncheckedCount, 'record was', 'records were')} not checked.`}
          </Text>
        )}
      </View>
      {!isOutdated && (
        <OutcomeRow isConclusive={tag === null && getScanFinding(summary).tone !== 'warning'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  spaced: { marginTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { getOutcomeAppearance } from '../../../Components/verdicts/outcomeAppearance';
import type {
  ReviewSummary,
  SummarySource,
} from '../../../formats/report/summary/createReviewSummary';
import { formatFingerprintPrefix } from '../../../models/formatFingerprint';
import { REPORT_DISCLAIMER } from '../../../models/labels';
import { formatOutcomeDetails } from '../../../models/outcome';
import { spacing } from '../../../theme/metrics';
import { SummaryChangeRow } from './SummaryChangeRow';

function formatSource({ fileName, isEdited, sha256 }: SummarySource): string {
  if (fileName === null) {
    return formatFingerprintPrefix(sha256);
  }
  return isEdited ? `${fileName} (edited)` : fileName;
}

function SummaryHeading({ summary }: { summary: ReviewSummary }): ReactElement {
  const { outcome, isStale, sources, coverage, scan } = summary;
  const appearance = getOutcomeAppearance({ outcome, replayStale: isStale });
  const details = formatOutcomeDetails(outcome.details);
  return (
    <View style={styles.heading}>
      {appearance && outcome.kind !== 'not_checked' && <Tag {...appearance} />}
      <Text role="heading" variant="title">
        {outcome.headline}
      </Text>
      {details !== '' && <Text variant="caption">{details}</Text>}
      <Text variant="caption" color="textSecondary">
        {`Baseline ${formatSource(sources.baseline)} → candidate ${formatSource(sources.candidate)}`}
      </Text>
      {scan !== null && (
        <Text variant="caption" color="textSecondary">
          {`${scan.label} ${scan.fileName}: ${scan.countText}`}
        </Text>
      )}
      {coverage.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {coverage.join(' · ')}
        </Text>
      )}
    </View>
  );
}

export function ReviewSummaryCard({ summary }: { summary: ReviewSummary }): ReactElement {
  const { changes, unlistedText, note } = summary;
  return (
    <Card>
      <SummaryHeading summary={summary} />
      {changes.map((change, index) => (
        <SummaryChangeRow key={index} change={change} />
      ))}
      {unlistedText !== '' && (
        <Row>
          <Text variant="caption" color="textSecondary">
            {unlistedText}
          </Text>
        </Row>
      )}
      {note !== '' && (
        <Row>
          <View accessible style={styles.note}>
            <Text variant="captionStrong" color="textSecondary">
              Note
            </Text>
            <Text>{note}</Text>
          </View>
        </Row>
      )}
      <Row>
        <Text variant="caption" color="textSecondary">
          {REPORT_DISCLAIMER}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  note: { flex: 1, gap: spacing.xxs },
});

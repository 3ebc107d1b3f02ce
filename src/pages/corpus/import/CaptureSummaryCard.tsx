import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { Banner } from '../../../Components/feedback/Banner';
import { Card } from '../../../Components/layout/Card';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { countSkippedItems } from '../../../models/skippedItems';
import { describeConversion } from '../../../formats/conversion/describeConversion';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { LIMITS } from '../../../models/limits';
import type { CaptureOutcome } from '../../../store/imports/selectCapturePayloads';
import { spacing } from '../../../theme/metrics';
import { FORMAT_LABELS } from '../../shared/capture/formatLabels';

type CaptureSummaryCardProps = {
  outcome: CaptureOutcome;
  skipsDuplicates: boolean;
  isForApi?: boolean;
  /** Whether a scan is offered for the payloads that do not fit. */
  canScan: boolean;
};

function getExcessAdvice(payloadCount: number, canScan: boolean): string {
  if (canScan) {
    return 'A scan checks all of them without storing any, and finds the rare one that breaks.';
  }
  return payloadCount === 0
    ? 'Delete some payloads to make room.'
    : 'You can import those that fit.';
}

export function CaptureSummaryCard({
  outcome,
  skipsDuplicates,
  isForApi,
  canScan,
}: CaptureSummaryCardProps): ReactElement {
  const { payloadCount, parseErrorCount, duplicateCount, excessCount, formats } = outcome;
  const skippedCount = countSkippedItems(outcome.skipGroups);
  const unaddressedCount = isForApi ? payloadCount - outcome.exchanges.length : 0;
  const title =
    payloadCount === 0 ? 'Nothing to add' : `${formatQuantity(payloadCount, 'payload')} to add`;
  useAnnouncement(title);
  const conversion = describeConversion(outcome.convertedFileNames);
  const duplicates = `${formatQuantity(duplicateCount, 'duplicate')} ${skipsDuplicates ? 'skipped' : 'included'}`;
  return (
    <>
      <Card isPadded>
        <Text role="heading" variant="title" hasTabularFigures>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formats.length === 0
            ? 'No usable JSON was found'
            : `Read as ${formats.map(format => FORMAT_LABELS[format]).join(' and ')}`}
        </Text>
        {conversion !== null && (
          <Text variant="caption" color="textSecondary">
            {`${conversion}, without comments`}
          </Text>
        )}
        <View style={styles.tags}>
          {duplicateCount > 0 && <Tag tone="info" label={duplicates} />}
          {duplicateCount === 0 && payloadCount > 0 && <Tag label="No duplicates" />}
          {parseErrorCount > 0 && (
            <Tag tone="danger" label={formatQuantity(parseErrorCount, 'parse error')} />
          )}
          {skippedCount > 0 && (
            <Tag tone="warning" label={`${formatCount(skippedCount)} skipped`} />
          )}
        </View>
      </Card>
      {unaddressedCount > 0 && (
        <Banner
          tone="accent"
          icon="link-variant"
          title={`${formatQuantity(unaddressedCount, 'payload needs', 'payloads need')} an assignment.`}
          message="Only a HAR file names a payload’s call. After the import, use Select and Assign."
          style={styles.banner}
        />
      )}
      {excessCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={`${formatQuantity(excessCount, 'more payload does', 'more payloads do')} not fit.`}
          message={`A project holds ${formatCount(LIMITS.payloadCount)}. ${getExcessAdvice(payloadCount, canScan)}`}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  banner: { marginTop: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import { CauseText } from '../../../Components/verdicts/CauseText';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatCause } from '../../../models/labels';
import type { ScanCause } from '../../../models/scan';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

type CauseRowProps = {
  cause: ScanCause;
  /** Where its first payloads are in the file. */
  positionText?: string;
  onPress?(): void;
};

const REMOVED_ROUTE_TEXT = 'Not described in the candidate';

/** Such a cause has no location in the payload. */
function RemovedRouteText({ cause }: { cause: ScanCause }): ReactElement {
  return (
    <View style={styles.content}>
      <Text variant="code">{formatWrappablePointer(cause.routeLabel ?? '')}</Text>
      <Text variant="caption" color="textSecondary">
        {REMOVED_ROUTE_TEXT}
      </Text>
    </View>
  );
}

export function CauseRow({ cause, positionText, onPress }: CauseRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const { payloadCount, isNew, role } = cause;
  const name = cause.isRouteRemoved
    ? `${cause.routeLabel}. ${REMOVED_ROUTE_TEXT}`
    : formatCause(cause);
  const label = [
    `${name}: ${formatQuantity(payloadCount, 'payload')}`,
    isNew && 'New',
    positionText,
  ];
  return (
    <Row
      accessibilityLabel={label.filter(Boolean).join('. ')}
      accessibilityHint={onPress && 'Opens the evidence of an example'}
      onPress={onPress}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          {cause.isRouteRemoved ? <RemovedRouteText cause={cause} /> : <CauseText cause={cause} />}
          <View style={isNarrow || hasLargeText ? styles.stackedTags : styles.tags}>
            {isNew && <Tag tone="info" label="New" />}
            <Tag
              tone={role === 'outgoing' ? 'warning' : 'danger'}
              label={formatCount(payloadCount)}
            />
          </View>
          {onPress && <Icon name="chevron-right" />}
        </View>
        {positionText !== undefined && (
          <Text variant="caption" color="textSecondary">
            {positionText}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tags: { flexDirection: 'row', gap: spacing.sm },
  stackedTags: { alignItems: 'flex-end', gap: spacing.xxs },
});

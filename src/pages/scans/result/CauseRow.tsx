import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../Components/layout/Row';
import { Tag } from '../../../Components/primitives/Tag';
import { CauseText } from '../../../Components/verdicts/CauseText';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { formatCause } from '../../../models/labels';
import type { ScanCause } from '../../../models/scan';
import { spacing } from '../../../theme/metrics';

type CauseRowProps = {
  cause: ScanCause;
  /** Where its first payloads are in the file. */
  positionText?: string;
  onPress?(): void;
};

export function CauseRow({ cause, positionText, onPress }: CauseRowProps): ReactElement {
  const { payloadCount, isNew, role } = cause;
  const label = [
    `${formatCause(cause)}: ${formatQuantity(payloadCount, 'payload')}`,
    isNew && 'New',
    positionText,
  ];
  return (
    <Row
      accessibilityLabel={label.filter(Boolean).join('. ')}
      accessibilityHint={onPress && 'Opens the evidence of an example'}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <CauseText cause={cause} note={positionText} />
      <View style={styles.tags}>
        {isNew && <Tag tone="info" label="New" />}
        <Tag tone={role === 'outgoing' ? 'warning' : 'danger'} label={formatCount(payloadCount)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', gap: spacing.sm } });

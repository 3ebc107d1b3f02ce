import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatFingerprint, formatFingerprintPrefix } from '../../models/formatFingerprint';
import { spacing } from '../../theme/metrics';
import { Row } from '../layout/Row';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type FingerprintRowProps = { label: string; sha256: string; onCopy(sha256: string): void };

export function FingerprintRow({ label, sha256, onCopy }: FingerprintRowProps): ReactElement {
  return (
    <Row
      accessibilityLabel={`Copy ${label} fingerprint ${formatFingerprintPrefix(sha256)}`}
      onPress={() => onCopy(sha256)}
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="code">{formatFingerprint(sha256)}</Text>
      <Icon name="content-copy" size={16} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
});

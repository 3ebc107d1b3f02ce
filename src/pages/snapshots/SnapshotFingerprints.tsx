import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/primitives/Icon';
import { Text } from '../../Components/primitives/Text';
import { Touchable } from '../../Components/primitives/Touchable';
import { formatFingerprintPrefix } from '../../models/formatFingerprint';
import { SIDE_LABELS } from '../../models/labels';
import type { Snapshot } from '../../models/snapshot';
import { spacing } from '../../theme/metrics';
import { useCopyText } from '../shared/actions/useCopyText';

/** The three fingerprints side by side, so that they line up from one card to the next. */
export function SnapshotFingerprints({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const copyFingerprint = useCopyText('Fingerprint');
  const fingerprints = [
    { label: SIDE_LABELS.baseline, sha256: snapshot.baselineSha },
    { label: SIDE_LABELS.candidate, sha256: snapshot.candidateSha },
    { label: 'Corpus', sha256: snapshot.corpusSha },
  ];
  return (
    <View style={styles.row}>
      {fingerprints.map(({ label, sha256 }) => (
        <Touchable
          key={label}
          aria-label={`Copy ${label} fingerprint ${formatFingerprintPrefix(sha256)}`}
          onPress={() => copyFingerprint(sha256)}
          style={styles.cell}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <View style={styles.value}>
            <Text variant="code">{formatFingerprintPrefix(sha256)}</Text>
            <Icon name="content-copy" size={13} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, paddingLeft: spacing.lg },
  cell: { flexGrow: 1, paddingVertical: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

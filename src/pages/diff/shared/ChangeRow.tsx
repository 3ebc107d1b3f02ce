import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeverityTag } from '../../../Components/changes/SeverityTag';
import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import {
  describeChange,
  DIRECTION_LABELS,
  formatValues,
  formatWrappableField,
} from './describeChange';
import { describeReach } from './describeReach';
import type { Change } from './listChanges';
import type { ObservedDiff } from './useObservedDiff';

type ChangeRowProps = {
  change: Change;
  diff: ObservedDiff;
  isSelected: boolean;
  onOpen?(change: Change): void;
};

export const ChangeRow = memo(function ChangeRow({
  change,
  diff,
  isSelected,
  onOpen,
}: ChangeRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { row, severity } = change;
  const reach = describeReach(change, diff);
  return (
    <Row
      accessibilityLabel={describeChange(change, reach.text)}
      isSelected={isSelected}
      onPress={onOpen && (() => onOpen(change))}
    >
      <View style={styles.texts}>
        <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
          <Text variant="code" style={styles.field}>
            {formatWrappableField(row)}
          </Text>
          <View style={styles.tag}>
            <SeverityTag severity={severity} />
          </View>
        </View>
        <Text variant="bodyMedium">{row.message}</Text>
        <View>
          <Text variant="code" color="textSecondary" truncate="middle" style={styles.detail}>
            {formatLongPointer(row.pointer)}
          </Text>
          <Text variant="code" color="textSecondary" style={styles.detail}>
            {formatValues(row)}
            {row.direction !== null && (
              <Text variant="caption" color="textSecondary">
                {'\u00a0· '}
                <Text variant="caption" color="textSecondary">
                  {DIRECTION_LABELS[row.direction]}
                </Text>
              </Text>
            )}
          </Text>
        </View>
        {reach.text !== '' && (
          <Text variant="captionStrong" color={TONES[reach.tone].foreground} style={styles.reach}>
            {reach.text}
          </Text>
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  stackedHeading: { flexDirection: 'column-reverse', gap: spacing.xs },
  field: { fontSize: 14, paddingVertical: 1 },
  tag: { flexShrink: 0 },
  detail: { fontSize: 12, lineHeight: 18 },
  reach: { marginTop: spacing.xxs },
});

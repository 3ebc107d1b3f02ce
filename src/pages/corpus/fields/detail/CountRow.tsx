import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShare } from '../../../../Components/formatters/formatShare';
import { Row } from '../../../../Components/layout/Row';
import { Text } from '../../../../Components/primitives/Text';
import { formatCount } from '../../../../models/formatCount';
import type { ColorName } from '../../../../theme/colors';
import { spacing } from '../../../../theme/metrics';
import { useLayout } from '../../../../theme/useLayout';
import { PresenceBar } from '../PresenceBar';

type CountRowProps = {
  /** What `children` show, for screen readers. */
  label: string;
  count: number;
  totalCount: number;
  /** Without it the row has no bar. */
  barColor?: ColorName;
  /** Opens the payloads that are counted. */
  onPress(): void;
  children: ReactNode;
};

export function CountRow(props: CountRowProps): ReactElement {
  const { label, count, totalCount, barColor, onPress, children } = props;
  const { hasLargeText } = useLayout();
  const share = formatShare(count, totalCount);
  return (
    <Row
      hasChevron
      accessibilityLabel={`${label}, ${formatCount(count)} of ${formatCount(totalCount)}, ${share}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={hasLargeText ? styles.stackedLine : styles.line}>
          <View style={[styles.name, !hasLargeText && styles.inlineName]}>{children}</View>
          <View style={styles.figures}>
            <Text variant="captionStrong" hasTabularFigures>
              {formatCount(count)}
            </Text>
            <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.share}>
              {share}
            </Text>
          </View>
        </View>
        {barColor && (
          <PresenceBar fraction={count / totalCount} segments={[{ weight: 1, color: barColor }]} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingRight: spacing.md },
  content: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedLine: { gap: spacing.xxs },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  inlineName: { flex: 1 },
  figures: { flexDirection: 'row', gap: spacing.sm },
  share: { minWidth: 38, textAlign: 'right' },
});

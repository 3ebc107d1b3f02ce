import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Text } from '../../../Components/primitives/Text';
import { formatCount } from '../../../models/formatCount';
import type { ScanSummary } from '../../../models/scan';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';
import { listVerdictRows, type VerdictRowData } from './listVerdictRows';

const VerdictRow = memo(function VerdictRow({
  label,
  tone,
  count,
  note,
}: VerdictRowData): ReactElement {
  const { colors } = useTheme();
  const countText = formatCount(count);
  return (
    <Row accessibilityLabel={[`${label}: ${countText}`, note].filter(Boolean).join('. ')}>
      <View style={[styles.dot, { backgroundColor: colors[TONES[tone].foreground] }]} />
      <View style={styles.texts}>
        <Text>{label}</Text>
        {note !== null && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.count}>
        {countText}
      </Text>
    </Row>
  );
});

export function VerdictList({ summary }: { summary: ScanSummary }): ReactElement {
  return (
    <>
      <SectionHeading title="Verdicts" />
      <Card>
        {listVerdictRows(summary).map(row => (
          <VerdictRow key={row.label} {...row} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  texts: { flex: 1, gap: spacing.xxs },
  count: { flexShrink: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerdictCounts } from '../../models/replay';
import { spacing } from '../../theme/metrics';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { formatVerdictCounts, listVerdictCounts } from './formatVerdictCounts';
import { VERDICT_APPEARANCE } from './verdictAppearance';

type VerdictBarProps = { counts: VerdictCounts; isThin?: boolean };

export function VerdictBar({ counts, isThin }: VerdictBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={formatVerdictCounts(counts)}
      style={[styles.bar, isThin && styles.thinBar]}
    >
      {listVerdictCounts(counts).map(({ verdict, count }) => {
        const backgroundColor = colors[TONES[VERDICT_APPEARANCE[verdict].tone].foreground];
        return (
          <View key={verdict} style={[styles.segment, { flexGrow: count, backgroundColor }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 8, borderRadius: 4, overflow: 'hidden' },
  thinBar: { height: 5 },
  // The basis keeps one payload in 2,000 visible.
  segment: { flexBasis: 6 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';

type ShareBarProps = { label: string; shares: { count: number; tone: Tone }[]; isThin?: boolean };

/** One segment for each share above zero, in proportion to its count. */
export function ShareBar({ label, shares, isThin }: ShareBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, isThin && styles.thinBar]}>
      {shares
        .filter(({ count }) => count > 0)
        .map(({ count, tone }, index) => {
          const backgroundColor = colors[TONES[tone].foreground];
          return (
            <View key={index} style={[styles.segment, { flexGrow: count, backgroundColor }]} />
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

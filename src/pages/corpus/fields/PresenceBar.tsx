import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../../theme/colors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

type BarSegment = { weight: number; color: ColorName };

type PresenceBarProps = {
  /** The filled part, from 0 to 1. */
  fraction: number;
  /** They divide the filled part. */
  segments?: BarSegment[];
  isThick?: boolean;
};

const ONE_SEGMENT: BarSegment[] = [{ weight: 1, color: 'accent' }];

/** It repeats a figure that stands beside it, so screen readers skip it. */
export function PresenceBar({
  fraction,
  segments = ONE_SEGMENT,
  isThick,
}: PresenceBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, isThick && styles.thickTrack]}>
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${100 * fraction}%` }]}>
          {segments.map(({ weight, color }, index) => (
            <View
              key={index}
              style={[styles.segment, { flexGrow: weight, backgroundColor: colors[color] }]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 5, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  thickTrack: { height: 8 },
  // The minimum and the basis keep one payload in 2,000 visible.
  fill: { flex: 1, flexDirection: 'row', gap: spacing.xxs, minWidth: 4 },
  segment: { flexBasis: 4, flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import type { Progress } from '../../models/progress';
import { createStylesHook } from '../../theme/createStylesHook';
import { useAnimatedNumber } from '../accessibility/useAnimatedNumber';

type ProgressBarProps = { label: string; progress: Progress };

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { completedCount, totalCount } = progress;
  const fraction = totalCount > 0 ? Math.min(1, completedCount / totalCount) : 0;
  const scaleX = useAnimatedNumber(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.accentSurface },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
}));

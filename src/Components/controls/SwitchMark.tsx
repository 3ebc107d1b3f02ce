import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { useAnimatedNumber } from '../accessibility/useAnimatedNumber';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const CHECKED_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Draws the state of a row that is a switch. A real Switch would be a control inside a control. */
export function SwitchMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedNumber(isChecked ? CHECKED_THUMB_OFFSET : 0);
  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

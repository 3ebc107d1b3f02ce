import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../../theme/createStylesHook';

const DOT_SIZE = 8;

/** Marks a section that holds a draft. The control around it says so to screen readers. */
export function DraftDot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));

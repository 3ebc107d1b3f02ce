import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme/metrics';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  /** Rows highlight their background; everything else fades. */
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, the minimum target size, and both states. */
export function Touchable({
  feedback = 'fade',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fade: { opacity: PRESSED_OPACITY },
  highlight: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: DISABLED_OPACITY },
}));

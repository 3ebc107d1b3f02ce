import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from '../primitives/Touchable';

type EditorKeyProps = {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
  onLongPress?(): void;
  onPressOut?(): void;
  children: ReactNode;
};

/** The gap between two keys belongs to their touch targets. */
export function EditorKey({ label, children, ...touchProps }: EditorKeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchProps} style={styles.target}>
      <View style={styles.key}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
  key: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
  },
}));

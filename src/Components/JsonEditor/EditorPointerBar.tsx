import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { formatLongPointer } from '../formatters/formatLongPointer';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export type PointerBarActions = {
  onCopyPointer(pointer: string): void;
  onToggleWrapping(): void;
};

type EditorPointerBarProps = PointerBarActions & {
  /** Null when the text before the cursor names no location. */
  pointer: string | null;
  wrapsLines: boolean;
  /** `inline` shares the status bar's row. */
  placement: 'top' | 'inline';
};

/** The JSON Pointer at the cursor, which a tap copies, and the switch for wrapping. */
export function EditorPointerBar({
  pointer,
  wrapsLines,
  placement,
  onCopyPointer,
  onToggleWrapping,
}: EditorPointerBarProps): ReactElement {
  const styles = useStyles();
  const pointerText = (
    <Text
      variant="code"
      color="textSecondary"
      truncate="middle"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {pointer === null ? 'No pointer here' : formatLongPointer(pointer)}
    </Text>
  );
  return (
    <View style={[styles.bar, styles[placement]]}>
      {pointer === null || pointer === '' ? (
        <View style={styles.pointer}>{pointerText}</View>
      ) : (
        <Touchable
          aria-label={`Copy pointer ${formatLongPointer(pointer)}`}
          onPress={() => onCopyPointer(pointer)}
          style={styles.pointer}
        >
          {pointerText}
          <Icon name="content-copy" size={16} />
        </Touchable>
      )}
      <Touchable
        role="switch"
        aria-label="Wrap lines"
        aria-checked={wrapsLines}
        onPress={() => onToggleWrapping()}
        style={styles.wrapSwitch}
      >
        <View style={[styles.wrapMark, wrapsLines && styles.checkedWrapMark]}>
          <Icon name="wrap" size={20} color={wrapsLines ? 'accent' : 'textSecondary'} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row' },
  top: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  inline: { flex: 1.6, paddingLeft: spacing.md },
  pointer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  wrapSwitch: { alignItems: 'center' },
  wrapMark: { padding: spacing.xs, borderRadius: radii.tag },
  checkedWrapMark: { backgroundColor: colors.accentSurface },
}));

import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export type InputProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  isInvalid?: boolean;
  isMonospace?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocus?(): void;
};

/** The outlined box of TextField and SearchField. It never corrects what the user types. */
export function Input({
  isInvalid,
  isMonospace,
  leading,
  trailing,
  onFocus,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.regression },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    maxHeight: 4 * MIN_TOUCH_SIZE,
    textAlignVertical: 'top',
  },
  monospace: { fontFamily: FONT_FAMILIES.monospace },
}));

import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Keeps the text on one line. Use `middle` for file names and pointers. */
  truncate?: 'middle' | 'tail';
  hasTabularFigures?: boolean;
};

/** A nested Text inherits neither `variant` nor `color`. */
export function Text({
  variant = 'body',
  color = 'text',
  truncate,
  hasTabularFigures,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={truncate ? 1 : undefined}
      ellipsizeMode={truncate}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        hasTabularFigures && styles.tabularFigures,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});

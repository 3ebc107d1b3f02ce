import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { DARK_THEME, LIGHT_THEME, useTheme, type Theme } from './useTheme';

/** Builds the styles once per theme, and returns the hook that selects the current ones. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

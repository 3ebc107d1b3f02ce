import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type Theme = { isDark: boolean; colors: Colors };

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

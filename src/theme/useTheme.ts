import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type Theme = { isDark: boolean; colors: Colors };

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Every text and icon reads the theme. A context spares each a subscription to the system's. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

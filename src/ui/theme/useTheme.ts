import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

const LARGE_TEXT_SCALE = 1.35;

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  fontScale: number;
  /** True when side-by-side text no longer fits and a layout should stack it. */
  isLargeText: boolean;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return { colors, isDark, fontScale, isLargeText: fontScale >= LARGE_TEXT_SCALE };
}

export const ThemeContext = createContext(createTheme(true, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

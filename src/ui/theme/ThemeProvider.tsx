import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createTheme, ThemeContext } from './useTheme';

interface ThemeProviderProps {
  /** The camera and video are dark in both system themes. */
  isAlwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isAlwaysDark = false, children }: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark' || isAlwaysDark;
  // A change of the system text size arrives as a dimensions event.
  useWindowDimensions();
  const fontScale = useServices().display.getFontScale();
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

import { useWindowDimensions } from 'react-native';

import { useTheme } from './useTheme';

/** Window sizes, in points, at which a layout changes. */
const BREAKPOINTS = {
  narrowWidth: 360,
  compactWidth: 375,
  /** Compared with width / fontScale. "September 2026" fits beside two buttons from this width. */
  fullTitleWidth: 385,
  wideWidth: 560,
  shortHeight: 700,
  compactHeight: 760,
} as const;

interface Breakpoints {
  /** Implies isCompactWidth. */
  isNarrow: boolean;
  isCompactWidth: boolean;
  isWide: boolean;
  /** Implies isCompactHeight. */
  isShort: boolean;
  isCompactHeight: boolean;
  canFitFullTitle: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return {
    isNarrow: width < BREAKPOINTS.narrowWidth,
    isCompactWidth: width < BREAKPOINTS.compactWidth,
    isWide: width >= BREAKPOINTS.wideWidth,
    isShort: height < BREAKPOINTS.shortHeight,
    isCompactHeight: height < BREAKPOINTS.compactHeight,
    canFitFullTitle: width / fontScale >= BREAKPOINTS.fullTitleWidth,
  };
}

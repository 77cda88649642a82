import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/ui/theme/useTheme';

const MIN_WIDE_WINDOW_WIDTH = 360;
const MAX_CORNER_LEGEND_FONT_SCALE = 1.1;

interface StageLayout {
  /** True when the legend is too large for a corner of the stage. */
  isLargeText: boolean;
  isWide: boolean;
}

export function useStageLayout(): StageLayout {
  const isLargeText = useTheme().fontScale > MAX_CORNER_LEGEND_FONT_SCALE;
  const { width } = useWindowDimensions();
  return { isLargeText, isWide: width >= MIN_WIDE_WINDOW_WIDTH && !isLargeText };
}

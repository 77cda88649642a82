import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { useTheme } from '../theme/useTheme';

const MAJOR_TICK_INTERVAL = 5;
const MARGIN = 1;

interface TickRulerProps {
  intervalCount: number;
  height?: number;
  /** Fills the ticks up to this fraction. Without it, every fifth tick is long. */
  progress?: number;
}

/** Fills its parent's width. Decorative: the caller adds any marker, gesture and label. */
export function TickRuler({ intervalCount, height = 14, progress }: TickRulerProps): ReactNode {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  let filledPath = '';
  let emptyPath = '';
  for (let index = 0; index <= intervalCount; index++) {
    const isFilled = progress !== undefined && progress > 0 && index / intervalCount <= progress;
    const isLong = progress === undefined ? index % MAJOR_TICK_INTERVAL === 0 : isFilled;
    const length = isLong ? height - 2 * MARGIN : height / 2;
    const x = MARGIN + (index * (width - 2 * MARGIN)) / intervalCount;
    const tick = `M${x.toFixed(2)} ${(height - length) / 2}v${length}`;
    if (isFilled) filledPath += tick;
    else emptyPath += tick;
  }
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height} strokeLinecap="round" style={{ position: 'absolute' }}>
        <Path d={emptyPath} stroke={colors.outline} strokeWidth={1.2} />
        <Path d={filledPath} stroke={colors.accent} strokeWidth={2} />
      </Svg>
    </View>
  );
}

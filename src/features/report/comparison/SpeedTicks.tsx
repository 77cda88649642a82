import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/math/size';
import type { ColorName } from '@/ui/theme/colors';
import { useTheme } from '@/ui/theme/useTheme';

const TICK_SPACING = 4;

interface SpeedTicksProps extends Size {
  percent: number | null;
  color: ColorName;
  /** Fills upward when true, and to the right otherwise. */
  isVertical: boolean;
}

/** Decorative: the caller states the speed as text. */
export function SpeedTicks({
  percent,
  color,
  isVertical,
  width,
  height,
}: SpeedTicksProps): ReactNode {
  const { colors } = useTheme();
  const length = isVertical ? height : width;
  const tickCount = Math.max(2, Math.round(length / TICK_SPACING));
  const ticks = Array.from({ length: tickCount }, (_, index) => {
    const offset = 1 + (index * (length - 2)) / (tickCount - 1);
    return isVertical ? `M1 ${height - offset}H${width - 1}` : `M${offset} 1V${height - 1}`;
  });
  const filledCount = Math.round((tickCount * (percent ?? 0)) / 100);
  return (
    <View aria-hidden>
      <Svg width={width} height={height} strokeLinecap="round">
        <Path d={ticks.join('')} stroke={colors.outline} strokeOpacity={0.35} strokeWidth={1} />
        <Path
          d={`M0 0${ticks.slice(0, filledCount).join('')}`}
          stroke={colors[color]}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

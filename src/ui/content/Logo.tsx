import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatRadialTick } from '@/math/polarPoint';
import { useTheme } from '../theme/useTheme';

const PIVOT = { x: 3, y: 25 };
const TICKS = [0, 18, 36, 72, 90].map((angle) => formatRadialTick(PIVOT, 16, 22, angle)).join('');
const NEEDLE = formatRadialTick(PIVOT, 0, 25, 54);

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28" strokeLinecap="round">
      <Path d={TICKS} stroke={colors.accent} strokeWidth={2.4} />
      <Path d={NEEDLE} stroke={colors.textPrimary} strokeWidth={3} />
      <Circle cx={3.5} cy={24.6} r={3.2} fill={colors.textPrimary} />
    </Svg>
  );
}

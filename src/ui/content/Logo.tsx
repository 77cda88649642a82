import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatRadialTick, getPolarPoint } from '@/math/polarPoint';
import { useTheme } from '../theme/useTheme';
import { LOGO_GEOMETRY } from './logoGeometry';

const { gridSize, pivot, ticks, needle, hub } = LOGO_GEOMETRY;
const TICKS_PATH = ticks.anglesDeg
  .map((angleDeg) => formatRadialTick(pivot, ticks.innerRadius, ticks.outerRadius, angleDeg))
  .join('');
const NEEDLE_PATH = formatRadialTick(pivot, 0, needle.length, needle.angleDeg);
const HUB_CENTER = getPolarPoint(pivot, hub.offset, needle.angleDeg);

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`} strokeLinecap="round">
      <Path d={TICKS_PATH} stroke={colors.accent} strokeWidth={ticks.strokeWidth} />
      <Path d={NEEDLE_PATH} stroke={colors.textPrimary} strokeWidth={needle.strokeWidth} />
      <Circle cx={HUB_CENTER.x} cy={HUB_CENTER.y} r={hub.radius} fill={colors.textPrimary} />
    </Svg>
  );
}

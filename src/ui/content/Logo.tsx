import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { LOGO_GEOMETRY, LOGO_PATHS } from './logoGeometry';

const { gridSize, ticks, needle, hub } = LOGO_GEOMETRY;

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`} strokeLinecap="round">
      <Path d={LOGO_PATHS.ticks} stroke={colors.accent} strokeWidth={ticks.strokeWidth} />
      <Path d={LOGO_PATHS.needle} stroke={colors.textPrimary} strokeWidth={needle.strokeWidth} />
      <Path d={LOGO_PATHS.hub} stroke={colors.textPrimary} strokeWidth={2 * hub.radius} />
    </Svg>
  );
}

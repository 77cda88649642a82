import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { clamp } from '@/math/clamp';
import { OpacityGradient } from '@/ui/layout/OpacityGradient';
import { useTheme } from '@/ui/theme/useTheme';
import { PLOT_HEIGHT, PLOT_TOP, type ChartLayout } from './chartLayout';
import type { ChartPoint } from './chartPoints';

const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
const LAYER_HEIGHT = PLOT_BOTTOM + PLOT_TOP;
const MIN_MARKER_RADIUS = 2.75;
const MAX_MARKER_RADIUS = 5.5;

interface MarkerProps {
  x: number;
  y: number;
  radius: number;
  isFlagged: boolean;
}

/** Draws a diamond when isFlagged and a circle otherwise, so that state does not rely on color. */
export function Marker({ x, y, radius, isFlagged }: MarkerProps): ReactNode {
  const { colors } = useTheme();
  const outline = { stroke: colors.surface, strokeWidth: radius / 3 };
  if (!isFlagged) return <Circle cx={x} cy={y} r={radius} fill={colors.accent} {...outline} />;
  const size = radius * 1.35;
  const diamond = `M${x} ${y - size}l${size} ${size} ${-size} ${size} ${-size} ${-size}z`;
  return <Path d={diamond} fill={colors.flagged} {...outline} />;
}

/** Returns a step path through each point's tolerance, or '' when no point has one. */
function formatTolerancePath(points: readonly ChartPoint[], layout: ChartLayout): string {
  let path = '';
  points.forEach(({ tolerance }, index) => {
    if (tolerance === null) return;
    const y = layout.getY(tolerance);
    path += path === '' ? `M0 ${y}` : `H${layout.getX(index) - layout.spacing / 2}V${y}`;
  });
  return path && `${path}H${layout.width}`;
}

interface ChartMarksProps {
  points: readonly ChartPoint[];
  layout: ChartLayout;
  selectedIndex: number | null;
}

/** Draws the grid, gaps, tolerance and markers as a layer over LineGraph's line. */
export function ChartMarks({ points, layout, selectedIndex }: ChartMarksProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, spacing, ticks, getX, getY } = layout;
  const radius = clamp(spacing * 0.36, MIN_MARKER_RADIUS, MAX_MARKER_RADIUS);
  const tolerancePath = formatTolerancePath(points, layout);
  return (
    <Svg width={width} height={LAYER_HEIGHT} style={StyleSheet.absoluteFill}>
      <OpacityGradient
        id={gradientId}
        direction="down"
        color={colors.accent}
        startOpacity={0.16}
        endOpacity={0.02}
      />
      {/* LineGraph draws one continuous path, and a canvas per run is costly, so gaps are masked. */}
      {points.map(
        ({ setId, value }, index) =>
          value === null && (
            <Rect
              key={setId}
              x={getX(index - 1)}
              width={getX(index + 1) - getX(index - 1)}
              height={LAYER_HEIGHT}
              fill={colors.surface}
            />
          ),
      )}
      <Path
        d={ticks.map((tick) => `M0 ${getY(tick)}H${width}`).join('')}
        stroke={colors.outline}
        strokeOpacity={0.28}
      />
      {tolerancePath !== '' && (
        <>
          <Path d={`${tolerancePath}V${PLOT_BOTTOM}H0Z`} fill={`url(#${gradientId})`} />
          <Path d={tolerancePath} fill="none" stroke={colors.accent} strokeDasharray="4 4" />
        </>
      )}
      {selectedIndex !== null && (
        <Path d={`M${getX(selectedIndex)} 0V${PLOT_BOTTOM}`} stroke={colors.outline} />
      )}
      {points.map(
        ({ setId, value, isFlagged }, index) =>
          value !== null && (
            <Marker
              key={setId}
              x={getX(index)}
              y={getY(value)}
              radius={index === (selectedIndex ?? points.length - 1) ? radius + 1.25 : radius}
              isFlagged={isFlagged}
            />
          ),
      )}
    </Svg>
  );
}

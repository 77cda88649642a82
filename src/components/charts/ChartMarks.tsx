import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getItem, listIntegers } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { OpacityGradient } from '@/ui/layout/OpacityGradient';
import { useTheme } from '@/ui/theme/useTheme';
import { PLOT_TOP, type ChartLayout } from './chartLayout';
import type { ChartPoint, MarkerKind } from './chartPoints';

const MIN_MARKER_RADIUS = 3;
const MAX_MARKER_RADIUS = 5.5;
const SELECTION_RADIUS = 11;
const RULER_SPACING = 9;
const RULER_OFFSET = 6;
export const RULER_HEIGHT = RULER_OFFSET + 10;

interface MarkerProps {
  x: number;
  y: number;
  radius: number;
  kind: MarkerKind;
}

/** Each kind has its own shape, so that state does not rely on color. */
export function Marker({ x, y, radius, kind }: MarkerProps): ReactNode {
  const { colors } = useTheme();
  if (kind === 'record') {
    const ring = { fill: colors.surface, stroke: colors.accent, strokeWidth: 2 };
    return <Circle cx={x} cy={y} r={radius - 1} {...ring} />;
  }
  const outline = { stroke: colors.surface, strokeWidth: radius / 3 };
  if (kind !== 'flagged')
    return <Circle cx={x} cy={y} r={radius} fill={colors.accent} {...outline} />;
  const size = radius * 1.35;
  const diamond = `M${x} ${y - size}l${size} ${size} ${-size} ${size} ${-size} ${-size}z`;
  return <Path d={diamond} fill={colors.flagged} {...outline} />;
}

/** Returns a step path through each point's tolerance, or '' when no point has one. */
function formatTolerancePath(points: readonly ChartPoint[], layout: ChartLayout): string {
  let path = '';
  points.forEach(({ tolerance }, index) => {
    if (typeof tolerance !== 'number') return;
    const y = layout.getY(tolerance);
    path += path === '' ? `M0 ${y}` : `H${layout.getX(index - 0.5)}V${y}`;
  });
  return path && `${path}H${layout.width}`;
}

function formatAreaPath(points: readonly ChartPoint[], layout: ChartLayout): string {
  const { xs, min, getY } = layout;
  const corners = points.map(({ value }, index) => `L${xs[index]} ${getY(value ?? min)}`);
  return `M${xs[0]} ${getY(min)}${corners.join('')}V${getY(min)}Z`;
}

function formatRulerPath({ width, height, labels }: ChartLayout): string {
  const top = PLOT_TOP + height + RULER_OFFSET;
  const minorXs = listIntegers(0, Math.floor((width - 1) / RULER_SPACING))
    .map((index) => 1 + index * RULER_SPACING)
    .filter((x) => labels.every((label) => Math.abs(label.x - x) > RULER_SPACING / 2));
  return [
    ...minorXs.map((x) => `M${x} ${top}v5`),
    ...labels.map(({ x }) => `M${x} ${top}v10`),
  ].join('');
}

interface ChartMarksProps {
  points: readonly ChartPoint[];
  layout: ChartLayout;
  selectedIndex: number;
  /** Shades the plot from its left edge to this x. */
  zoneEndX: number | null;
}

/** Draws the grid, gaps, shading and markers as a layer over LineGraph's line. */
export function ChartMarks({
  points,
  layout,
  selectedIndex,
  zoneEndX,
}: ChartMarksProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { axis, width, height, ticks, xs, getX, getY } = layout;
  const bottom = PLOT_TOP + height;
  const radius = clamp((0.36 * width) / points.length, MIN_MARKER_RADIUS, MAX_MARKER_RADIUS);
  const tolerancePath = formatTolerancePath(points, layout);
  const shading = { fill: `url(#${gradientId})` };
  const dashes = { fill: 'none', stroke: colors.accent, strokeDasharray: '4 4' };
  const selectedX = getItem(xs, selectedIndex);
  const selectedValue = getItem(points, selectedIndex).value;
  return (
    <Svg width={width} height={bottom + RULER_HEIGHT} style={StyleSheet.absoluteFill}>
      <OpacityGradient
        id={gradientId}
        direction="down"
        color={colors.accent}
        startOpacity={zoneEndX === null ? 0.18 : 0.03}
        endOpacity={zoneEndX === null ? 0.02 : 0.18}
      />
      {/* LineGraph draws one continuous path, and a canvas per run is costly, so gaps are masked. */}
      {points.map(
        ({ setId, value }, index) =>
          value === null && (
            <Rect
              key={setId}
              x={getX(index - 1)}
              width={getX(index + 1) - getX(index - 1)}
              height={bottom + RULER_OFFSET}
              fill={colors.surface}
            />
          ),
      )}
      <Path
        d={ticks.map((tick) => `M0 ${getY(tick)}H${width}`).join('')}
        stroke={colors.outline}
        strokeOpacity={0.28}
      />
      <Path d={formatRulerPath(layout)} stroke={colors.outline} />
      {axis === 'date' && <Path d={formatAreaPath(points, layout)} {...shading} />}
      {tolerancePath !== '' && <Path d={`${tolerancePath}V${bottom}H0Z`} {...shading} />}
      {tolerancePath !== '' && <Path d={tolerancePath} {...dashes} />}
      {zoneEndX !== null && <Rect y={PLOT_TOP} width={zoneEndX} height={height} {...shading} />}
      {zoneEndX !== null && zoneEndX < width && (
        <Path d={`M${zoneEndX} ${PLOT_TOP}V${bottom}`} {...dashes} />
      )}
      {points.map(
        ({ setId, value, marker }, index) =>
          value !== null &&
          (marker !== 'plain' || index === selectedIndex) && (
            <Marker
              key={setId}
              x={getItem(xs, index)}
              y={getY(value)}
              radius={index === selectedIndex ? MAX_MARKER_RADIUS + 0.5 : radius}
              kind={axis === 'date' && index === selectedIndex ? 'plain' : marker}
            />
          ),
      )}
      {selectedValue === null ? (
        <Path d={`M${selectedX} ${PLOT_TOP}V${bottom}`} stroke={colors.outline} />
      ) : (
        axis !== 'date' && (
          <Circle
            cx={selectedX}
            cy={getY(selectedValue)}
            r={SELECTION_RADIUS}
            fill="none"
            stroke={colors.textPrimary}
            strokeWidth={1.5}
          />
        )
      )}
    </Svg>
  );
}

import { useMemo, type ReactNode } from 'react';
import { LineGraph } from 'react-native-graph';

import { useTheme } from '../../ui/theme/useTheme';
import { PLOT_HEIGHT, PLOT_TOP, sampleCurve, type ChartLayout } from './chartLayout';
import type { ChartPoint } from './chartPoints';

/** LineGraph also pads each edge by its line thickness. */
const LINE_THICKNESS = 2;

interface ChartLineProps {
  points: readonly ChartPoint[];
  layout: ChartLayout;
}

/**
 * LineGraph drops points that are not evenly spaced, and its spline passes beside the rest. Given
 * one sample per column, with the column as its date, it passes through every marker.
 */
export function ChartLine({ points, layout }: ChartLineProps): ReactNode {
  const { colors } = useTheme();
  const graph = useMemo(() => {
    const samples = sampleCurve(points, layout);
    const lastColumn = samples.length - 1;
    return {
      // LineGraph rounds a position down, so each date is the middle of its column.
      points: samples.map((value, column) => ({
        value,
        date: new Date(Math.min(2 * column + 1, 2 * lastColumn)),
      })),
      range: {
        x: { min: new Date(0), max: new Date(2 * lastColumn) },
        y: { min: layout.min, max: layout.max },
      },
      style: {
        position: 'absolute' as const,
        left: layout.getX(0) - LINE_THICKNESS,
        top: PLOT_TOP - LINE_THICKNESS,
        width: lastColumn + 2 * LINE_THICKNESS,
        height: PLOT_HEIGHT + 2 * LINE_THICKNESS,
      },
    };
  }, [points, layout]);
  if (points.length < 2) return null;
  return (
    <LineGraph
      {...graph}
      animated={false}
      color={colors.textPrimary}
      lineThickness={LINE_THICKNESS}
    />
  );
}

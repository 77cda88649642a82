import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineGraph } from 'react-native-graph';

import { getItem } from '@/math/arrays';
import { useTheme } from '@/ui/theme/useTheme';
import { PLOT_TOP, sampleLine, type ChartLayout } from './chartLayout';
import type { ChartPoint } from './chartPoints';

/** LineGraph also pads each edge by its line thickness. */
const LINE_THICKNESS = 2;
/** LineGraph rounds positions to whole points, so it is drawn larger and scaled down. */
const SUPERSAMPLING = 2;
const MS_PER_COLUMN = 100;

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
    const samples = sampleLine(points, layout);
    const lastColumn = samples.length - 1;
    const endMs = lastColumn * MS_PER_COLUMN;
    return {
      // The added millisecond keeps a position from being rounded down into the previous column.
      points: samples.map((value, column) => ({
        value,
        date: new Date(Math.min(column * MS_PER_COLUMN + 1, endMs)),
      })),
      range: {
        x: { min: new Date(0), max: new Date(endMs) },
        y: { min: layout.min, max: layout.max },
      },
      style: [
        styles.line,
        {
          left: getItem(layout.xs, 0) - LINE_THICKNESS,
          height: (layout.height + 2 * LINE_THICKNESS) * SUPERSAMPLING,
          width: (lastColumn + 2 * LINE_THICKNESS) * SUPERSAMPLING,
        },
      ],
    };
  }, [points, layout]);
  if (graph.points.length < 2) return null;
  return (
    <LineGraph
      {...graph}
      animated={false}
      color={layout.axis === 'date' ? colors.accent : colors.textPrimary}
      lineThickness={LINE_THICKNESS * SUPERSAMPLING}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_TOP - LINE_THICKNESS,
    transform: [{ scale: 1 / SUPERSAMPLING }],
    transformOrigin: 'left top',
  },
});

import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/ui/content/Text';
import { getSliderProps } from '@/ui/controls/getSliderProps';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import {
  createChartLayout,
  findNearestIndex,
  listDateLabels,
  PLOT_HEIGHT,
  PLOT_TOP,
} from './chartLayout';
import { ChartLine } from './ChartLine';
import { ChartMarks } from './ChartMarks';
import type { ChartPoint } from './chartPoints';

export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 26;
const AXIS_WIDTH = 34;
const ACTIVATION_DISTANCE = 8;
const LABEL = { preset: 'footnote', color: 'textSecondary', maxFontScale: 1.15 } as const;

interface ChartProps {
  /** The points, oldest first. At least one has a non-null value. */
  points: readonly ChartPoint[];
  formatTick(value: number): string;
  /** The text alternative of the whole chart. */
  description: string;
  /** The text alternative of the point in the headline. */
  valueText: string;
  selectedIndex: number | null;
  onSelect(index: number): void;
}

export function Chart({
  points,
  formatTick,
  description,
  valueText,
  selectedIndex,
  onSelect,
}: ChartProps): ReactNode {
  const [width, onLayout] = useMeasuredWidth(
    useWindowDimensions().width - 2 * (GUTTER + SPACING.lg),
  );
  const layout = useMemo(() => createChartLayout(points, width - AXIS_WIDTH), [points, width]);

  const selectNearestPoint = ({ x }: { x: number }): void =>
    onSelect(findNearestIndex(layout, points.length, x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(selectNearestPoint),
  );

  function selectNeighbor(offset: number): void {
    const index = (selectedIndex ?? points.length - 1) + offset;
    if (points[index]) onSelect(index);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getSliderProps(selectNeighbor)}
        aria-label={description}
        aria-valuetext={valueText}
        onLayout={onLayout}
        style={styles.chart}
      >
        <ChartLine points={points} layout={layout} />
        <ChartMarks points={points} layout={layout} selectedIndex={selectedIndex} />
        {layout.ticks.map((tick) => (
          <Text key={tick} {...LABEL} style={[styles.tick, { top: layout.getY(tick) - 7 }]}>
            {formatTick(tick)}
          </Text>
        ))}
        {listDateLabels(points, layout).map(({ x, text }) => (
          <Text key={x} {...LABEL} numberOfLines={1} style={[styles.date, { left: x }]}>
            {text}
          </Text>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, userSelect: 'none' },
  tick: { position: 'absolute', right: 0 },
  date: { position: 'absolute', bottom: 0 },
});

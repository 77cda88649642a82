import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { getSliderProps } from '@/ui/controls/getSliderProps';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { createChartLayout, findNearestIndex, PLOT_TOP, type ChartAxis } from './chartLayout';
import { ChartLine } from './ChartLine';
import { ChartMarks, RULER_HEIGHT } from './ChartMarks';
import type { ChartPoint } from './chartPoints';

const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 48;
const CHARACTER_WIDTH = 7;
const ACTIVATION_DISTANCE = 8;
const LABEL = { preset: 'footnote', color: 'textSecondary', maxFontScale: 1.15 } as const;

interface ChartProps {
  /** At least one has a value. */
  points: readonly ChartPoint[];
  axis: ChartAxis;
  plotHeight: number;
  formatTick(value: number): string;
  /** The finest step that formatTick can show. */
  minStep?: number;
  /** Names the unit of a weight axis. */
  axisUnit?: string;
  /** Shades a weight axis up to this weight. Infinity shades all of it. */
  zoneEndValue?: number | null;
  /** The text alternative of the whole chart. */
  description: string;
  /** The text alternative of the selected point. */
  valueText: string;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function Chart({
  points,
  axis,
  plotHeight: height,
  formatTick,
  minStep = 1,
  axisUnit,
  zoneEndValue = null,
  description,
  valueText,
  selectedIndex,
  onSelect,
}: ChartProps): ReactNode {
  const haptics = useHaptics();
  const [chartWidth, onLayout] = useMeasuredWidth(
    useWindowDimensions().width - 2 * (GUTTER + SPACING.lg),
  );
  const longestTick = Math.max(3, ...points.map(({ value }) => formatTick(value ?? 0).length));
  const width = chartWidth - SPACING.md - longestTick * CHARACTER_WIDTH;
  const layout = useMemo(
    () => createChartLayout(points, { axis, width, height, minStep }),
    [points, axis, width, height, minStep],
  );

  function selectPoint(index: number): void {
    if (index === selectedIndex || !points[index]) return;
    haptics.playSelection();
    onSelect(index);
  }

  const selectNearestPoint = (touch: { x: number; y: number }): void =>
    selectPoint(findNearestIndex(points, layout, touch));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(ACTIVATION_DISTANCE).onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getSliderProps((offset) => selectPoint(selectedIndex + offset))}
        aria-label={description}
        aria-valuetext={valueText}
        onLayout={onLayout}
        style={[styles.chart, { height: PLOT_TOP + height + RULER_HEIGHT + LABEL_HEIGHT }]}
      >
        {axis !== 'weight' && <ChartLine points={points} layout={layout} />}
        <ChartMarks
          points={points}
          layout={layout}
          selectedIndex={selectedIndex}
          zoneEndX={zoneEndValue === Infinity ? width : zoneEndValue && layout.getX(zoneEndValue)}
        />
        {layout.ticks.map((tick) => (
          <Text key={tick} {...LABEL} style={[styles.tick, { top: layout.getY(tick) - 7 }]}>
            {formatTick(tick)}
          </Text>
        ))}
        {layout.labels.map(({ x, text }) => (
          <Text
            key={x}
            {...LABEL}
            align="center"
            numberOfLines={1}
            style={[styles.label, { left: clamp(x, 2 * SPACING.sm, width) - LABEL_WIDTH / 2 }]}
          >
            {text}
          </Text>
        ))}
        {axisUnit !== undefined && (
          <Text {...LABEL} style={styles.axisUnit}>
            {axisUnit}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { userSelect: 'none' },
  tick: { position: 'absolute', right: 0 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  axisUnit: { position: 'absolute', right: 0, bottom: 0 },
});

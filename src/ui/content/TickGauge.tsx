import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { toDegrees, toRadians } from '@/math/angles';
import { formatRadialTick } from '@/math/polarPoint';
import { useTheme } from '../theme/useTheme';

const FILL_DURATION_MS = 500;
const TICK_LENGTH = 18;
const TICK_SPACING = 6.5;
/** Keeps the sectors of a small gauge apart. */
const MIN_SECTOR_GAP = 2 * TICK_SPACING;
const MARGIN = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function listTickAngles(radius: number, sectorCount: number): number[] {
  const gapDeg = Math.max(sectorCount > 4 ? 7 : 9, toDegrees(MIN_SECTOR_GAP / radius));
  const spanDeg = (180 - gapDeg * (sectorCount - 1)) / sectorCount;
  const intervalCount = Math.round((toRadians(spanDeg) * radius) / TICK_SPACING);
  return Array.from({ length: sectorCount * (intervalCount + 1) }, (_, index) => {
    const sectorIndex = Math.floor(index / (intervalCount + 1));
    const fraction = (index % (intervalCount + 1)) / intervalCount;
    return -90 + sectorIndex * (spanDeg + gapDeg) + fraction * spanDeg;
  });
}

interface TickGaugeProps {
  width: number;
  sectorCount: number;
  /** May be fractional. */
  filledCount: number;
}

/** A semicircle, width / 2 + 2 high. Decorative: the caller states its value as text. */
export function TickGauge({ width, sectorCount, filledCount }: TickGaugeProps): ReactNode {
  const { colors } = useTheme();
  const center = { x: width / 2, y: width / 2 };
  const radius = width / 2 - MARGIN;
  const angles = listTickAngles(radius, sectorCount);
  const formatTicks = (length: number): string[] =>
    angles.map((angle) => formatRadialTick(center, radius - length, radius, angle));
  const filledTicks = formatTicks(TICK_LENGTH);

  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(filledCount / sectorCount, { duration: FILL_DURATION_MS }));
  }, [fraction, filledCount, sectorCount]);
  const filledProps = useAnimatedProps(() => ({
    d: `M0 0${filledTicks.slice(0, Math.round(fraction.get() * filledTicks.length)).join('')}`,
  }));

  return (
    <View aria-hidden>
      <Svg width={width} height={width / 2 + MARGIN} strokeLinecap="round">
        <Path
          d={formatTicks(TICK_LENGTH * 0.55).join('')}
          stroke={colors.outline}
          strokeWidth={1.5}
        />
        <AnimatedPath animatedProps={filledProps} stroke={colors.accent} strokeWidth={2.6} />
      </Svg>
    </View>
  );
}

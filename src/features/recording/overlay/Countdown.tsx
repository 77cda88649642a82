import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatRadialTick } from '@/math/polarPoint';
import { Text } from '@/ui/content/Text';
import { useTheme } from '@/ui/theme/useTheme';
import { COUNTDOWN_DURATION_MS } from '../controller/recordingState';

const TICKS_PER_SECOND = 12;
const TICK_COUNT = (COUNTDOWN_DURATION_MS / 1000) * TICKS_PER_SECOND;
const CENTER = { x: 50, y: 50 };

function formatTicks(tickCount: number, innerRadius: number): string {
  return Array.from({ length: tickCount }, (_, index) =>
    formatRadialTick(CENTER, innerRadius, 46, (360 * index) / TICK_COUNT),
  ).join('');
}

/** At 300 points the numeral is about 2.5 cm high, which reads from well beyond 3 m. */
export function Countdown({ seconds, size }: { seconds: number; size: number }): ReactNode {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(String(seconds)), [seconds]);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Starting in ${seconds}`}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER.x} cy={CENTER.y} r={50} fill={colors.background} fillOpacity={0.88} />
        <Path d={formatTicks(TICK_COUNT, 43)} stroke={colors.outline} strokeWidth={0.5} />
        <Path
          d={formatTicks(seconds * TICKS_PER_SECOND, 40)}
          stroke={colors.accent}
          strokeWidth={1}
          strokeLinecap="round"
        />
      </Svg>
      <Text
        preset="numeralXL"
        style={{ fontSize: size * 0.7, lineHeight: size * 0.84, marginTop: size * -0.04 }}
      >
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TickRuler } from '@/ui/content/TickRuler';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const TICK_SPACING = 8;
const STEP_DISTANCE = 2 * TICK_SPACING;
/** Period of the tick pattern. The offset wraps at this length with no visible jump. */
const PATTERN_LENGTH = 5 * TICK_SPACING;
const INTERVAL_COUNT = 70;
const ACTIVATION_DISTANCE = 6;
const SNAP_DURATION_MS = 120;

interface DraggableRulerProps {
  onDragStart(): void;
  /** stepCount is counted from the start of the drag, and rises as the ruler moves left. */
  onDrag(stepCount: number): void;
}

/** Hidden from screen readers, which have the stepper's buttons and field. */
export function DraggableRuler({ onDragStart, onDrag }: DraggableRulerProps): ReactNode {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const stepCount = useSharedValue(0);
  const drag = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      stepCount.set(0);
      scheduleOnRN(onDragStart);
    })
    .onChange(({ changeX, translationX }) => {
      offset.set(offset.get() + changeX);
      const nextStepCount = Math.round(-translationX / STEP_DISTANCE);
      if (nextStepCount === stepCount.get()) return;
      stepCount.set(nextStepCount);
      scheduleOnRN(onDrag, nextStepCount);
    })
    .onEnd(() => {
      const tickOffset = Math.round(offset.get() / TICK_SPACING) * TICK_SPACING;
      offset.set(withTiming(tickOffset, { duration: SNAP_DURATION_MS }));
    });
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() % PATTERN_LENGTH }],
  }));
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View aria-hidden testID="ruler" collapsable={false} style={styles.track}>
        <Animated.View style={[styles.ticks, ticksStyle]}>
          <TickRuler intervalCount={INTERVAL_COUNT} />
        </Animated.View>
        <View style={[styles.needle, { backgroundColor: colors.accent }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  ticks: { width: INTERVAL_COUNT * TICK_SPACING + 2 },
  needle: { position: 'absolute', width: 3, height: 22, borderRadius: 2 },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { TURNAROUND_PHASE } from '@/figure/overlay/phaseMap';
import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { getSliderProps } from '@/ui/controls/getSliderProps';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { PhaseControl } from './usePhaseControl';

const THUMB = { width: 12, height: 30, borderWidth: 3 };
const KEY_MARK_SIZE = 4;
/** Distance from keyPhase, in points, within which the thumb snaps to it. */
const SNAP_DISTANCE = 9;
const TURNAROUND_HALF_WIDTH = 0.08;
const DRAG_THRESHOLD = 6;
const WIDE_RULER_WIDTH = 200;
const ACCESSIBILITY_STEP = 0.25;

function listPhaseNames({ pattern, firstPhase, turnaroundWording }: AnalysisProfile): string[] {
  const turnaround = ['Bottom', 'Top'].find((name) =>
    turnaroundWording.endsWith(name.toLowerCase()),
  );
  if (pattern === 'row' || pattern === 'verticalPull')
    return ['Pull', turnaround ?? 'End', 'Return'];
  const halves = firstPhase === 'eccentric' ? ['Descent', 'Ascent'] : ['Lift', 'Lower'];
  return [...halves.slice(0, 1), turnaround ?? 'End', ...halves.slice(1)];
}

/** Returns 0 before the turnaround, 1 at it and 2 after it. */
function getZoneIndex(phase: number): number {
  'worklet';
  const distance = phase - TURNAROUND_PHASE;
  return Math.abs(distance) <= TURNAROUND_HALF_WIDTH ? 1 : 1 + Math.sign(distance);
}

interface PhaseScrubberProps {
  profile: AnalysisProfile;
  control: PhaseControl;
}

export function PhaseScrubber({ profile, control }: PhaseScrubberProps): ReactNode {
  const { phase, isScrubbing, keyPhase, pause } = control;
  const { colors } = useTheme();
  const haptics = useHaptics();
  const [width, onLayout] = useMeasuredWidth();
  const [zoneIndex, setZoneIndex] = useState(getZoneIndex(keyPhase));
  const phaseNames = listPhaseNames(profile);

  const enterZone = (index: number, isTouchDriven: boolean): void => {
    setZoneIndex(index);
    if (isTouchDriven) haptics.playSelection();
  };
  useAnimatedReaction(
    () => getZoneIndex(phase.get()),
    (index, previousIndex) => {
      const isTouchDriven = previousIndex !== null && isScrubbing.get();
      if (index !== previousIndex) scheduleOnRN(enterZone, index, isTouchDriven);
    },
  );

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    const isNearKey = Math.abs(x - keyPhase * width) < SNAP_DISTANCE;
    phase.set(isNearKey ? keyPhase : clamp(x / width, 0, 1));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onStart(() => {
      isScrubbing.set(true);
      scheduleOnRN(pause);
    })
    .onUpdate(moveThumb)
    .onFinalize(() => isScrubbing.set(false));
  const tap = Gesture.Tap().onStart((event) => {
    moveThumb(event);
    scheduleOnRN(pause);
  });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: phase.get() * width }] }));

  function stepPhase(direction: number): void {
    pause();
    phase.set(clamp(phase.get() + direction * ACCESSIBILITY_STEP, 0, 1));
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...getSliderProps(stepPhase)}
        aria-label="Phase of the rep"
        aria-valuemin={0}
        aria-valuemax={phaseNames.length - 1}
        aria-valuenow={zoneIndex}
        aria-valuetext={phaseNames[zoneIndex]}
        collapsable={false}
        onLayout={onLayout}
        style={styles.scrubber}
      >
        <View style={styles.ruler}>
          <TickRuler intervalCount={width < WIDE_RULER_WIDTH ? 30 : 40} height={18} />
          <View
            style={[
              styles.keyMark,
              { left: keyPhase * width, backgroundColor: colors.textPrimary },
            ]}
          />
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.primary, borderColor: colors.background },
              thumbStyle,
            ]}
          />
        </View>
        <Text preset="footnote" color="textSecondary" align="center" maxFontScale={1.3}>
          {phaseNames[zoneIndex]}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  ruler: { height: THUMB.height + 2, justifyContent: 'center' },
  keyMark: {
    position: 'absolute',
    top: 1,
    width: KEY_MARK_SIZE,
    height: KEY_MARK_SIZE,
    marginLeft: -KEY_MARK_SIZE / 2,
    borderRadius: KEY_MARK_SIZE / 2,
  },
  thumb: { ...THUMB, position: 'absolute', left: -THUMB.width / 2, borderRadius: THUMB.width / 2 },
});

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RepComparison } from '@/figure/overlay/comparison';
import { PHASE_STEP_COUNT } from '@/figure/overlay/phaseMap';
import { clamp } from '@/math/clamp';

const FOCUS_DURATION_MS = 260;
const REP_DURATION_RANGE_MS = { min: 2000, max: 5000 };

export interface PhaseControl {
  phase: SharedValue<number>;
  /** Equals 1 while phase is stopped at keyPhase, and eases to 0 otherwise. */
  focus: SharedValue<number>;
  isScrubbing: SharedValue<boolean>;
  keyPhase: number;
  isPlaying: boolean;
  play(): void;
  pause(): void;
}

/** Controls the overlay's phase. play animates it to 1, then from 0 to keyPhase. */
export function usePhaseControl(comparison: RepComparison, keyStep: number): PhaseControl {
  const keyPhase = keyStep / PHASE_STEP_COUNT;
  const phase = useSharedValue(keyPhase);
  const focus = useSharedValue(1);
  const isScrubbing = useSharedValue(false);
  // Storing the comparison instead of a boolean stops playback when comparison changes.
  const [playedComparison, setPlayedComparison] = useState<RepComparison | null>(null);
  const isPlaying = useIsFocused() && playedComparison === comparison;

  useEffect(() => phase.set(keyPhase), [phase, keyPhase, comparison]);

  const { startMs, endMs } = comparison.subject.rep;
  const repDurationMs = clamp(
    endMs - startMs,
    REP_DURATION_RANGE_MS.min,
    REP_DURATION_RANGE_MS.max,
  );
  useEffect(() => {
    if (!isPlaying) return;
    // Play is an explicit request for motion, so Reduce Motion does not stop it.
    const reduceMotion = ReduceMotion.Never;
    const getTimingConfig = (span: number): Parameters<typeof withTiming>[1] => ({
      duration: span * repDurationMs,
      easing: Easing.linear,
      reduceMotion,
    });
    const firstPhase = phase.get() === keyPhase ? 0 : phase.get();
    phase.set(
      withSequence(
        reduceMotion,
        withTiming(firstPhase, getTimingConfig(0)),
        withTiming(1, getTimingConfig(1 - firstPhase)),
        withTiming(0, getTimingConfig(0)),
        withTiming(keyPhase, getTimingConfig(keyPhase), (isFinished) => {
          if (isFinished) scheduleOnRN(setPlayedComparison, null);
        }),
      ),
    );
    return () => cancelAnimation(phase);
  }, [isPlaying, phase, keyPhase, repDurationMs]);

  useAnimatedReaction(
    () => !isPlaying && !isScrubbing.get() && phase.get() === keyPhase,
    (isAtKeyPhase, wasAtKeyPhase) => {
      if (isAtKeyPhase !== wasAtKeyPhase) {
        focus.set(withTiming(isAtKeyPhase ? 1 : 0, { duration: FOCUS_DURATION_MS }));
      }
    },
  );

  return {
    phase,
    focus,
    isScrubbing,
    keyPhase,
    isPlaying,
    play: () => setPlayedComparison(comparison),
    pause: () => setPlayedComparison(null),
  };
}

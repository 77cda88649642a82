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
  /** 1 while the phase rests on the measured moment, easing to 0 when it leaves. */
  focus: SharedValue<number>;
  isScrubbing: SharedValue<boolean>;
  keyPhase: number;
  isPlaying: boolean;
  play(): void;
  pause(): void;
}

/** The phase that the overlay shows. Play runs the rep once, and goes on to the measured moment. */
export function usePhaseControl(comparison: RepComparison, keyStep: number): PhaseControl {
  const keyPhase = keyStep / PHASE_STEP_COUNT;
  const phase = useSharedValue(keyPhase);
  const focus = useSharedValue(1);
  const isScrubbing = useSharedValue(false);
  // Holding the comparison, and not a flag, stops playback when the comparison changes.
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
    const timeSpan = (span: number): Parameters<typeof withTiming>[1] => ({
      duration: span * repDurationMs,
      easing: Easing.linear,
      reduceMotion,
    });
    const firstPhase = phase.get() === keyPhase ? 0 : phase.get();
    phase.set(
      withSequence(
        reduceMotion,
        withTiming(firstPhase, timeSpan(0)),
        withTiming(1, timeSpan(1 - firstPhase)),
        withTiming(0, timeSpan(0)),
        withTiming(keyPhase, timeSpan(keyPhase), (isFinished) => {
          if (isFinished) scheduleOnRN(setPlayedComparison, null);
        }),
      ),
    );
    return () => cancelAnimation(phase);
  }, [isPlaying, phase, keyPhase, repDurationMs]);

  useAnimatedReaction(
    () => !isPlaying && !isScrubbing.get() && phase.get() === keyPhase,
    (isAtRest, wasAtRest) => {
      if (isAtRest !== wasAtRest) {
        focus.set(withTiming(isAtRest ? 1 : 0, { duration: FOCUS_DURATION_MS }));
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

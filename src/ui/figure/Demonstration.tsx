import { Canvas, Picture } from '@shopify/react-native-skia';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { ProfileId } from '@/exercises/identifiers';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import { createDemonstrationScene } from '@/figure/demonstrationScene';
import { DEMONSTRATION_REP_MS } from '@/figure/repTiming';
import { getRevealingYawDeg, getThumbnailView } from '@/figure/views';
import type { Size } from '@/math/size';
import { drawDemonstration } from './drawDemonstration';
import { getFigureRenderer } from './getFigureRenderer';
import { recordPicture } from './recordPicture';
import { useFigurePalette } from './useFigurePalette';

interface DemonstrationProps extends Size {
  profileId: ProfileId;
  /** Null shows the clean rep. */
  faultIndex: number | null;
  /** The screen owns this state, and starts it as true under Reduce Motion. */
  isPaused: boolean;
}

const PADDING = 8;
/** Keeps a wide floor ring clear of the screen's edges and of controls in the corners. */
const SIDE_MARGIN = 26;
const YAW_DEG_PER_POINT = 0.6;
/** A drag rotates after this much horizontal travel, and leaves a vertical one to the scroll view. */
const DRAG_THRESHOLD = 8;
const SPIN_DECELERATION = 0.994;
const ROTATION_STEP_DEG = 45;
const ROTATE_ACTIONS = [
  { name: 'rotateLeft', label: 'Rotate left' },
  { name: 'rotateRight', label: 'Rotate right' },
];

/** Counts milliseconds while isPlaying. It moves to startMs whenever resetKey changes. */
function useLoopClock(isPlaying: boolean, startMs: number, resetKey: string): SharedValue<number> {
  const clockMs = useSharedValue(startMs);
  useEffect(() => clockMs.set(startMs), [clockMs, startMs, resetKey]);
  useEffect(() => {
    if (!isPlaying) return undefined;
    // Play is an explicit request for motion, so Reduce Motion does not stop it.
    const reduceMotion = ReduceMotion.Never;
    const loop = withTiming(clockMs.get() + DEMONSTRATION_REP_MS, {
      duration: DEMONSTRATION_REP_MS,
      easing: Easing.linear,
      reduceMotion,
    });
    clockMs.set(withRepeat(loop, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(clockMs);
  }, [clockMs, isPlaying, startMs, resetKey]);
  return clockMs;
}

/** The turn from the initial yaw. Choosing a fault turns the figure as far as it needs to be seen. */
function useRotationDeg(profileId: ProfileId, faultIndex: number | null): SharedValue<number> {
  const rotationDeg = useSharedValue(0);
  useEffect(() => {
    const fault = faultIndex === null ? undefined : getProfile(profileId).faults[faultIndex];
    if (!fault) return;
    const initialYawDeg = getThumbnailView(profileId).yawDeg;
    const yawDeg = getRevealingYawDeg(profileId, fault.metric, initialYawDeg + rotationDeg.get());
    rotationDeg.set(withTiming(yawDeg - initialYawDeg));
  }, [faultIndex, profileId, rotationDeg]);
  return rotationDeg;
}

function describeDemonstration(profileId: ProfileId, faultIndex: number | null): string {
  const { name } = getProfileExercise(profileId);
  const { faults } = getProfile(profileId);
  const fault = faultIndex === null ? undefined : faults[faultIndex];
  return `${name} demonstration, ${fault ? `showing the fault: ${fault.label}` : 'with no fault'}`;
}

/** The looping 3D demonstration. It animates and rotates on the UI thread, with no render per frame. */
export function Demonstration({
  profileId,
  faultIndex,
  isPaused,
  width,
  height,
}: DemonstrationProps): ReactElement {
  const renderer = getFigureRenderer();
  const palette = useFigurePalette();
  const isFocused = useIsFocused();
  const scene = useMemo(
    () =>
      createDemonstrationScene(profileId, faultIndex, {
        width,
        height,
        padding: PADDING,
        sideMargin: SIDE_MARGIN,
      }),
    [profileId, faultIndex, width, height],
  );
  const clockMs = useLoopClock(
    isFocused && !isPaused,
    scene.peakTimeMs,
    `${profileId}:${faultIndex}`,
  );
  const rotationDeg = useRotationDeg(profileId, faultIndex);

  const picture = useDerivedValue(() => {
    const frame = {
      elapsedMs: clockMs.get() % DEMONSTRATION_REP_MS,
      rotationDeg: rotationDeg.get(),
    };
    return recordPicture(renderer, { width, height }, (canvas) =>
      drawDemonstration(canvas, renderer, scene, palette, frame),
    );
  });

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('demonstration-drag')
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
        .onBegin(() => cancelAnimation(rotationDeg))
        .onChange(({ changeX }) => rotationDeg.set(rotationDeg.get() + changeX * YAW_DEG_PER_POINT))
        .onEnd(({ velocityX }) => {
          const velocity = velocityX * YAW_DEG_PER_POINT;
          rotationDeg.set(withDecay({ velocity, deceleration: SPIN_DECELERATION }));
        }),
    [rotationDeg],
  );

  function rotateByAction({ nativeEvent }: AccessibilityActionEvent): void {
    const sign = nativeEvent.actionName === 'rotateLeft' ? -1 : 1;
    rotationDeg.set(withTiming(rotationDeg.get() + sign * ROTATION_STEP_DEG));
  }

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describeDemonstration(profileId, faultIndex)}
        accessibilityActions={ROTATE_ACTIONS}
        onAccessibilityAction={rotateByAction}
        collapsable={false}
      >
        <Canvas style={{ width, height }}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

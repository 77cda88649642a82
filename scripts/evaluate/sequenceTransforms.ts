import { cosDeg, sinDeg } from '@/math/angles';
import { findTimeIndex, type TimeSpan } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import {
  KEYPOINT_NAMES,
  type Joints,
  type Keypoint,
  type KeypointName,
  type PoseFrame,
  type PoseSequence,
} from '@/pose/poseSequence';

export function createJoints(getKeypoint: (name: KeypointName) => Keypoint): Joints {
  return Object.fromEntries(KEYPOINT_NAMES.map((name) => [name, getKeypoint(name)])) as Joints;
}

export function mapJoints(
  sequence: PoseSequence,
  transform: (joints: Joints, timeMs: number) => Joints | null,
): PoseSequence {
  const frames = sequence.frames.map(({ t, joints }) => ({
    t,
    joints: joints && transform(joints, t),
  }));
  return { ...sequence, frames };
}

export function getOppositeName(name: KeypointName): KeypointName {
  return name.replace(/^left|^right/, (side) =>
    side === 'left' ? 'right' : 'left',
  ) as KeypointName;
}

/** Flips x and swaps left and right, as tracking the mirrored video would. */
export function mirrorSequence(sequence: PoseSequence): PoseSequence {
  return mapJoints(sequence, (joints) =>
    createJoints((name) => {
      const keypoint = joints[getOppositeName(name)];
      return { ...keypoint, x: 1 - keypoint.x };
    }),
  );
}

export function resizeSequence(sequence: PoseSequence, factor: number): PoseSequence {
  return { ...sequence, width: sequence.width * factor, height: sequence.height * factor };
}

/** Interpolates linearly between the frames on either side of each new timestamp. */
export function resampleSequence(sequence: PoseSequence, framesPerSecond: number): PoseSequence {
  const timedFrames = sequence.frames.map(({ t, joints }) => ({ timeMs: t, joints }));
  const durationMs = timedFrames.at(-1)?.timeMs ?? 0;
  const length = Math.round((durationMs * framesPerSecond) / 1000) + 1;
  const frames = Array.from({ length }, (_, frameIndex): PoseFrame => {
    const t = Math.min(durationMs, Math.round((frameIndex * 1000) / framesPerSecond));
    const index = findTimeIndex(timedFrames, t);
    const before = timedFrames[index - 1];
    const after = timedFrames[index];
    if (after?.timeMs === t) return { t, joints: after.joints };
    if (!before?.joints || !after?.joints) return { t, joints: null };

    const fraction = (t - before.timeMs) / (after.timeMs - before.timeMs);
    const [from, to] = [before.joints, after.joints];
    const joints = createJoints((name) => {
      const interpolateField = (key: keyof Keypoint): number =>
        lerp(from[name][key], to[name][key], fraction);
      return {
        x: interpolateField('x'),
        y: interpolateField('y'),
        z: interpolateField('z'),
        confidence: interpolateField('confidence'),
      };
    });
    return { t, joints };
  });
  return { ...sequence, frames };
}

/** Drops `fraction` of the frames at irregular but repeatable positions. */
export function dropFrames(sequence: PoseSequence, fraction: number): PoseSequence {
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  const frames = sequence.frames.filter(
    (_, index) => (index * index * goldenRatio) % 1 >= fraction,
  );
  return { ...sequence, frames };
}

/** Rotates the keypoints about the frame's center, clockwise for a positive angleDeg. */
export function rollSequence(sequence: PoseSequence, angleDeg: number): PoseSequence {
  const { width, height } = sequence;
  const [sine, cosine] = [sinDeg(angleDeg), cosDeg(angleDeg)];
  return mapJoints(sequence, (joints) =>
    createJoints((name) => {
      const dx = (joints[name].x - 0.5) * width;
      const dy = (joints[name].y - 0.5) * height;
      return {
        ...joints[name],
        x: 0.5 + (dx * cosine - dy * sine) / width,
        y: 0.5 + (dx * sine + dy * cosine) / height,
      };
    }),
  );
}

/** Removes the person from the frames of the span, as a passer-by does. */
export function hideLifter(sequence: PoseSequence, { fromMs, toMs }: TimeSpan): PoseSequence {
  return mapJoints(sequence, (joints, timeMs) =>
    timeMs >= fromMs && timeMs <= toMs ? null : joints,
  );
}

/** Plays the sequence `factor` times as slowly, at the 15 fps at which a video is tracked. */
export function slowSequence(sequence: PoseSequence, factor: number): PoseSequence {
  const frames = sequence.frames.map(({ t, joints }) => ({ t: t * factor, joints }));
  return resampleSequence({ ...sequence, frames }, 15);
}

/** Removes the frames inside the span, and moves the later ones up to one frame after its start. */
export function removeSpan(sequence: PoseSequence, { fromMs, toMs }: TimeSpan): PoseSequence {
  const before = sequence.frames.filter(({ t }) => t <= fromMs);
  const after = sequence.frames.filter(({ t }) => t >= toMs);
  const offsetMs = (sequence.frames[before.length]?.t ?? 0) - (after[0]?.t ?? 0);
  const moved = after.map(({ t, joints }) => ({ t: t + offsetMs, joints }));
  return { ...sequence, frames: [...before, ...moved] };
}

/** Plays `span` at half speed. */
export function doubleDuration(sequence: PoseSequence, { fromMs, toMs }: TimeSpan): PoseSequence {
  const frames = sequence.frames.map(({ t, joints }) => ({
    t: t + clamp(t, fromMs, toMs) - fromMs,
    joints,
  }));
  return resampleSequence({ ...sequence, frames }, 15);
}

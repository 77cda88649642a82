import { findTimeIndex } from '@/math/arrays';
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

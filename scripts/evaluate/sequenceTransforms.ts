import { cosDeg, sinDeg } from '@/math/angles';
import { findTimeIndex, getItem, type TimeSpan } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { MAX_REUSE_DURATION_MS } from '@/pose/poseReuse';
import {
  isPoseReused,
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

/** t lies between the times of `before` and `after`. */
function interpolateFrame(before: PoseFrame, after: PoseFrame, t: number): PoseFrame {
  const [from, to] = [before.joints, after.joints];
  if (!from || !to) return { t, joints: null };
  const fraction = (t - before.t) / (after.t - before.t);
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
}

/** A reused frame holds an older pose, so an edit of the times first gives it the pose of its own. */
function interpolateReusedFrames({ frames }: PoseSequence): PoseFrame[] {
  const result = [...frames];
  let originIndex = 0;
  frames.forEach((frame, index) => {
    if (isPoseReused(frames[index - 1], frame)) return;
    const origin = getItem(frames, originIndex);
    // A longer run is a rest of exact keypoints.
    const isTrackerRun = (frames[index - 1]?.t ?? 0) - origin.t <= MAX_REUSE_DURATION_MS;
    for (let step = originIndex + 1; step < index && isTrackerRun && frame.joints; step++) {
      result[step] = interpolateFrame(origin, frame, getItem(frames, step).t);
    }
    originIndex = index;
  });
  return result;
}

/**
 * Applies editFrame, which returns null to remove a frame. As in a tracked video, a reused frame
 * repeats the edited frame before it, and has the pose of its own time when that was removed or
 * when isInferred holds for its time.
 */
export function editTrackedFrames(
  sequence: PoseSequence,
  editFrame: (frame: PoseFrame, index: number) => PoseFrame | null,
  isInferred = (_timeMs: number): boolean => false,
): PoseSequence {
  let originJoints: Joints | null = null;
  const frames = interpolateReusedFrames(sequence).flatMap((frame, index) => {
    const isReused = isPoseReused(sequence.frames[index - 1], getItem(sequence.frames, index));
    if (!isReused || isInferred(frame.t)) originJoints = null;
    const editedFrame = editFrame(frame, index);
    if (!editedFrame) return [];
    originJoints ??= editedFrame.joints;
    return { t: editedFrame.t, joints: originJoints };
  });
  return { ...sequence, frames };
}

/** Moves each frame to mapTimeMs of its time, and interpolates linearly at the new frame rate. */
export function resampleSequence(
  sequence: PoseSequence,
  framesPerSecond: number,
  mapTimeMs = (timeMs: number): number => timeMs,
): PoseSequence {
  const timedFrames = interpolateReusedFrames(sequence).map(({ t, joints }) => {
    const timeMs = mapTimeMs(t);
    return { timeMs, t: timeMs, joints };
  });
  const durationMs = timedFrames.at(-1)?.t ?? 0;
  const length = Math.round((durationMs * framesPerSecond) / 1000) + 1;
  const frames = Array.from({ length }, (_, frameIndex): PoseFrame => {
    const t = Math.min(durationMs, Math.round((frameIndex * 1000) / framesPerSecond));
    const index = findTimeIndex(timedFrames, t);
    const before = timedFrames[index - 1];
    const after = timedFrames[index];
    if (after?.t === t) return { t, joints: after.joints };
    return before && after ? interpolateFrame(before, after, t) : { t, joints: null };
  });
  return { ...sequence, frames };
}

/** Drops `fraction` of the frames at irregular but repeatable positions. */
export function dropFrames(sequence: PoseSequence, fraction: number): PoseSequence {
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return editTrackedFrames(sequence, (frame, index) =>
    (index * index * goldenRatio) % 1 >= fraction ? frame : null,
  );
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
  return resampleSequence(sequence, 15, (timeMs) => timeMs * factor);
}

/** Removes the frames inside the span, and moves the later ones up to one frame after its start. */
export function removeSpan(sequence: PoseSequence, { fromMs, toMs }: TimeSpan): PoseSequence {
  const firstRemovedMs = sequence.frames.find(({ t }) => t > fromMs)?.t ?? 0;
  const offsetMs = firstRemovedMs - (sequence.frames.find(({ t }) => t >= toMs)?.t ?? 0);
  const moveFrame = (frame: PoseFrame): PoseFrame | null => {
    if (frame.t <= fromMs) return frame;
    return frame.t >= toMs ? { ...frame, t: frame.t + offsetMs } : null;
  };
  // The join is a sharp turnaround, on either side of which trackVideo infers every frame.
  const isBesideJoin = (timeMs: number): boolean =>
    timeMs >= fromMs - MAX_REUSE_DURATION_MS && timeMs <= toMs + MAX_REUSE_DURATION_MS;
  return editTrackedFrames(sequence, moveFrame, isBesideJoin);
}

/** Plays `span` at half speed. */
export function doubleDuration(sequence: PoseSequence, { fromMs, toMs }: TimeSpan): PoseSequence {
  return resampleSequence(sequence, 15, (timeMs) => timeMs + clamp(timeMs, fromMs, toMs) - fromMs);
}

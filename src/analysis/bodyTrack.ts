import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { findTimeIndex, getItem, sliceSpan } from '@/math/arrays';
import type { Size } from '@/math/size';
import type { PoseSequence } from '@/pose/poseSequence';
import {
  computeSegmentLengths,
  createBodyView,
  resolvePose,
  toFramePixels,
  type BodyView,
  type SegmentLengths,
} from './measurement/bodyView';
import type { BodyPose, Point } from './sampling/bodyPose';
import { interpolatePose } from './sampling/geometry';
import { sampleSequence } from './sampling/poseSampler';
import type { Rep } from './setReport';

/** The poses that a set's report was measured on, for drawing. */
export interface BodyTrack {
  poses: BodyPose[];
  lengths: SegmentLengths;
  view: BodyView;
  size: Size;
}

export function createBodyTrack(
  sequence: PoseSequence,
  { profileId, cameraAngle }: AnalysisSetup,
  reps: readonly Rep[],
): BodyTrack {
  const profile = getProfile(profileId);
  const samples = sampleSequence(sequence, profile);
  const repSamples =
    reps.length > 0
      ? reps.flatMap((rep) => sliceSpan(samples, { fromMs: rep.startMs, toMs: rep.endMs }))
      : samples;
  const view = createBodyView(profile, cameraAngle, repSamples);
  return {
    poses: samples.map((sample) => resolvePose(sample, view)),
    lengths: computeSegmentLengths(repSamples, view),
    view,
    size: { width: sequence.width, height: sequence.height },
  };
}

/** Interpolates between poses and holds the first and the last. track.poses must not be empty. */
export function getPoseAt({ poses }: BodyTrack, timeMs: number): BodyPose {
  const index = findTimeIndex(poses, timeMs);
  const next = getItem(poses, Math.min(index, poses.length - 1));
  const previous = poses[index - 1];
  return previous && timeMs < next.timeMs ? interpolatePose(previous, next, timeMs) : next;
}

/** Where a point of the track is in the video, as fractions of the frame with y down. */
export function toFramePosition({ view, size }: BodyTrack, point: Point): { x: number; y: number } {
  const { x, y } = toFramePixels(point, view);
  return { x: x / size.width, y: 1 - y / size.height };
}

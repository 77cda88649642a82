import type { CameraAngle } from '@/exercises/identifiers';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { BodyPose, SidedPose } from '../sampling/bodyPose';
import { computeMedianYawDeg, type Sample } from '../sampling/poseSampler';
import type { Cycle } from '../segmentation/cycle';
import {
  computeSegmentLengths,
  createBodyView,
  resolvePose,
  type BodyView,
  type SegmentLengths,
} from './bodyView';

/** The estimates that scale a set's values. Two sets compare only under the same ones. */
export interface Calibration {
  yawDeg: number;
  lengths: SegmentLengths;
}

/** What all reps of a set are measured with. */
export interface MeasuringContext extends Calibration {
  profile: AnalysisProfile;
  view: BodyView;
  /** The start of each rep that the context was made from. */
  starts: Sample[];
  getPose(pose: SidedPose): BodyPose;
}

export function createMeasuringContext(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  cycles: readonly Cycle[],
  calibration?: Calibration,
): MeasuringContext {
  const samples = cycles.flatMap((cycle) => cycle.samples);
  const yawDeg = calibration?.yawDeg ?? computeMedianYawDeg(samples);
  const view = createBodyView(profile, cameraAngle, samples, yawDeg);
  const resolvedPoses = new WeakMap<SidedPose, BodyPose>();
  return {
    profile,
    view,
    yawDeg,
    lengths: calibration?.lengths ?? computeSegmentLengths(samples, view),
    starts: cycles.map((cycle) => cycle.start),
    getPose(pose) {
      const resolvedPose = resolvedPoses.get(pose) ?? resolvePose(pose, view);
      resolvedPoses.set(pose, resolvedPose);
      return resolvedPose;
    },
  };
}

import type { CameraAngle } from '@/exercises/identifiers';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { BodyPose } from '../sampling/bodyPose';
import { isOneArmLifted } from '../sampling/liftingArm';
import type { Sample } from '../sampling/poseSampler';
import type { Cycle } from '../segmentation/cycle';
import {
  computeSegmentLengths,
  createBodyView,
  resolvePose,
  type BodyView,
  type SegmentLengths,
} from './bodyView';

/** What all reps of a set are measured with. */
export interface MeasuringContext {
  profile: AnalysisProfile;
  cameraAngle: CameraAngle;
  view: BodyView;
  lengths: SegmentLengths;
  /** The start of each rep that the context was made from. */
  starts: Sample[];
  /** Whether most reps were lifted by one arm while the other waited. */
  areArmsAlternating: boolean;
  getPose(sample: Sample): BodyPose;
}

export function createMeasuringContext(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  cycles: readonly Cycle[],
): MeasuringContext {
  const samples = cycles.flatMap((cycle) => cycle.samples);
  const view = createBodyView(profile, cameraAngle, samples);
  const resolvedPoses = new WeakMap<Sample, BodyPose>();
  return {
    profile,
    cameraAngle,
    view,
    lengths: computeSegmentLengths(samples, view),
    starts: cycles.map((cycle) => cycle.start),
    areArmsAlternating:
      profile.alternatingLimb === 'arm' &&
      cycles.filter((cycle) => isOneArmLifted(cycle.turnaround)).length > cycles.length / 2,
    getPose(sample) {
      const cachedPose = resolvedPoses.get(sample);
      if (cachedPose) return cachedPose;
      const pose = resolvePose(sample, view);
      resolvedPoses.set(sample, pose);
      return pose;
    },
  };
}

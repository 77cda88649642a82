import type { Exercise } from '../exercises/exercise';
import type { CameraAngle } from '../exercises/identifiers';
import type { BodyPose, SidedPose } from './bodyPose';
import {
  computeSegmentLengths,
  createBodyView,
  resolvePose,
  type BodyView,
  type SegmentLengths,
} from './bodyView';
import type { Cycle } from './cycle';
import type { Sample } from './poseSampler';

/** What all reps of a set are measured with. */
export interface MeasuringContext {
  exercise: Exercise;
  view: BodyView;
  lengths: SegmentLengths;
  /** The start of each rep that the context was made from. */
  starts: Sample[];
  getPose(pose: SidedPose): BodyPose;
}

export function createMeasuringContext(
  exercise: Exercise,
  cameraAngle: CameraAngle,
  cycles: readonly Cycle[],
): MeasuringContext {
  const samples = cycles.flatMap((cycle) => cycle.samples);
  const view = createBodyView(exercise, cameraAngle, samples);
  const resolvedPoses = new WeakMap<SidedPose, BodyPose>();
  return {
    exercise,
    view,
    lengths: computeSegmentLengths(samples, view),
    starts: cycles.map((cycle) => cycle.start),
    getPose(pose) {
      const resolvedPose = resolvedPoses.get(pose) ?? resolvePose(pose, view);
      resolvedPoses.set(pose, resolvedPose);
      return resolvedPose;
    },
  };
}

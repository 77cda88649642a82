import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Sample } from '../sampling/poseSampler';
import type { Cycle } from './cycle';
import { computeShift, computeZoom } from './stance';

/**
 * Maximum displacement with a still camera, in trunk lengths. Footage from a tripod stays under
 * 0.08, and a handheld camera that changes the view exceeds 0.15.
 */
const MAX_STILL_DISPLACEMENT = 0.12;

/**
 * Whether the whole body shifted or changed size in the picture between two reps. Keypoints cannot
 * tell a camera that moves from a lifter who steps, but either changes the view.
 */
export function hasCameraMoved(profile: AnalysisProfile, reps: readonly Cycle[]): boolean {
  const trackedReps = reps.filter((rep) => !rep.isStartMissing && !rep.isTurnaroundMissing);
  // A fault displaces the body at one end of a rep, and a camera at both.
  return trackedReps.some((first, index) =>
    trackedReps
      .slice(index + 1)
      .some((second) =>
        (['start', 'turnaround'] as const).every(
          (key) => measureDisplacement(profile, first[key], second[key]) > MAX_STILL_DISPLACEMENT,
        ),
      ),
  );
}

/** The camera's roll, positive when upright leans toward +x; null without a standing lifter. */
export function getRollDeg(reps: readonly Cycle[]): number | null {
  return reps[reps.length - 1]?.end.rollDeg ?? null;
}

/** The shift that anchor, hips and shoulders share, plus the change of size. */
function measureDisplacement({ anchor }: AnalysisProfile, from: Sample, to: Sample): number {
  const shifts = ([anchor, 'hip', 'shoulder'] as const).map((part) => computeShift(from, to, part));
  return Math.min(...shifts) + Math.abs(Math.log(computeZoom(from, to)));
}

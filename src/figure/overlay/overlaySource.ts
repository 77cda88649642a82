import { createBodyTrack, getPoseAt, type BodyTrack } from '@/analysis/bodyTrack';
import type { BodyPose } from '@/analysis/sampling/bodyPose';
import { createSignalReader } from '@/analysis/sampling/repSignal';
import type { SetReport } from '@/analysis/setReport';
import type { CameraAngle, AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';
import { computeMedian } from '@/math/statistics';
import type { PoseSequence } from '@/pose/poseSequence';

/** An analyzed set, with everything that does not depend on the metric or the reps shown. */
export interface OverlaySource {
  profile: AnalysisProfile;
  cameraAngle: CameraAngle;
  report: SetReport;
  track: BodyTrack;
  /** The pose at each rep's turnaround. */
  turnarounds: BodyPose[];
  /** The exercise's signal at a typical start and at the furthest turnaround. */
  signalRange: { start: number; turnaround: number };
}

function computeSignal(profile: AnalysisProfile, pose: BodyPose): number {
  // A signal reader is stateful and the overlay reads poses in any order, so each gets its own.
  return createSignalReader(profile)(pose);
}

export function createOverlaySource(
  sequence: PoseSequence,
  setup: AnalysisSetup,
  report: SetReport,
): OverlaySource {
  const profile = getProfile(setup.profileId);
  const track = createBodyTrack(sequence, setup, report.reps);
  const readSignal = (pose: BodyPose): number => computeSignal(profile, pose);
  const starts = report.reps.map((rep) => getPoseAt(track, rep.startMs));
  const turnarounds = report.reps.map((rep) => getPoseAt(track, rep.bottomMs));
  const signalRange = {
    start: computeMedian(starts.map(readSignal)),
    turnaround: Math.max(...turnarounds.map(readSignal)),
  };
  return { profile, cameraAngle: setup.cameraAngle, report, track, turnarounds, signalRange };
}

/** Returns the progress of pose: 0 at the start, 1 at the set's furthest turnaround. */
export function getProgress({ profile, signalRange }: OverlaySource, pose: BodyPose): number {
  const travel = computeSignal(profile, pose) - signalRange.start;
  return clamp(travel / (signalRange.turnaround - signalRange.start || 1), 0, 1);
}

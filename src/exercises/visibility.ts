import { CAMERA_ANGLES, METRICS, type CameraAngle, type Metric } from './identifiers';
import { BODY_PARTS, getMeasurement, type BodyPart } from './measurements';
import type { AnalysisProfile, PoseMetric, MetricDefinition } from './profiles/profile';

export type MetricVisibility =
  | { state: 'visible' }
  | { state: 'notApplicable' }
  | { state: 'notVisible'; reason: string; suggestedAngle: CameraAngle };

export interface VisibleMetric extends MetricDefinition {
  metric: PoseMetric;
}

const BEND_ALONG_SIGHT_LINE = 'The bend points toward the camera.';
const ALONG_SIGHT_LINE = 'Forward and backward movement is along the camera’s line of sight.';

const HIDDEN_REASONS: Record<PoseMetric, { other: string } & Partial<Record<CameraAngle, string>>> =
  {
    depth: { other: BEND_ALONG_SIGHT_LINE },
    trunk: {
      side: 'Your near arm covers your trunk.',
      oblique: 'Hip lift only shows from the side.',
      other: ALONG_SIGHT_LINE,
    },
    kneePath: {
      front: BEND_ALONG_SIGHT_LINE,
      oblique: 'From here, forward and inward knee travel look the same.',
      other: 'Inward knee travel is perpendicular to the camera.',
    },
    footing: { other: 'Heel lift only shows from the side.' },
    headNeck: {
      side: 'Your raised arm covers your neck.',
      other: 'Head position only shows from the side.',
    },
    symmetry: { other: 'Your left and right sides need to be the same distance from the camera.' },
  };

/** In front of a lying lifter the camera is at the head of the bench. */
const BEHIND_BENCH_REASON = 'From here, the bench and your head hide the rest of your body.';

/** The angles that the Framing Guide offers. */
export function getOfferedAngles(profile: AnalysisProfile): CameraAngle[] {
  return CAMERA_ANGLES.filter((angle) => angle !== 'foot' || profile.isLying);
}

/** Returns whether cameraAngle shows `metric`. The Framing Guide and the report both use it. */
export function getMetricVisibility(
  profile: AnalysisProfile,
  metric: Metric,
  cameraAngle: CameraAngle,
): MetricVisibility {
  const blockedReason = profile.blockedAngles?.[cameraAngle];
  const [bestAngle] = profile.recommendedAngles;
  if (metric === 'tempo' || metric === 'consistency') {
    return blockedReason
      ? { state: 'notVisible', reason: blockedReason, suggestedAngle: bestAngle }
      : { state: 'visible' };
  }

  const definition = profile.metrics[metric];
  if (!definition) return { state: 'notApplicable' };
  if (definition.visibleAngles.includes(cameraAngle)) return { state: 'visible' };

  const reasons = HIDDEN_REASONS[metric];
  const isBehindBench = profile.isLying && cameraAngle === 'front';
  return {
    state: 'notVisible',
    reason:
      blockedReason ??
      (isBehindBench ? BEHIND_BENCH_REASON : (reasons[cameraAngle] ?? reasons.other)),
    suggestedAngle: definition.visibleAngles[0] ?? bestAngle,
  };
}

/** The pose metrics that cameraAngle shows, in display order. */
export function getVisibleMetrics(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
): VisibleMetric[] {
  return METRICS.flatMap((metric) => {
    if (metric === 'tempo' || metric === 'consistency') return [];
    const definition = profile.metrics[metric];
    return definition?.visibleAngles.includes(cameraAngle) ? [{ ...definition, metric }] : [];
  });
}

/** The keypoints that the signal and the visible metrics read, from head to foot. */
export function getRequiredBodyParts(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
): BodyPart[] {
  const usedParts = new Set([
    profile.signal.bodyPart,
    profile.signal.origin,
    ...getVisibleMetrics(profile, cameraAngle).flatMap(
      (definition) => getMeasurement(definition.measurementId).bodyParts,
    ),
  ]);
  return BODY_PARTS.filter((bodyPart) => usedParts.has(bodyPart));
}

/** What the Framing Guide says about cameraAngle, most important first. */
export function getFramingNotes(profile: AnalysisProfile, cameraAngle: CameraAngle): string[] {
  const blockedReason = profile.blockedAngles?.[cameraAngle];
  if (blockedReason) return [`Nothing can be measured from here. ${blockedReason}`];
  const notes = [
    profile.supportedAngles.includes(cameraAngle)
      ? undefined
      : 'From here, your form can’t be checked. Only tempo and consistency show.',
    profile.framingNotes[cameraAngle],
    profile.framingNotes.all,
  ];
  return notes.filter((note) => note !== undefined);
}

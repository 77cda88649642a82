import type { CameraAngle, Metric } from './identifiers';
import { getMeasurement, type BodyPart, type MeasurementId } from './measurements';
import type { AnalysisProfile } from './profiles/profile';

export const CAMERA_ANGLE_LABELS: Record<CameraAngle, string> = {
  side: 'Side',
  oblique: '45°',
  front: 'Front',
  foot: 'Foot end',
};

/** Each completes "Film from …". */
export const CAMERA_ANGLE_PHRASES: Record<CameraAngle, string> = {
  side: 'the side',
  oblique: '45°',
  front: 'the front',
  foot: 'the foot end',
};

export const BODY_PART_LABELS: Record<BodyPart, string> = {
  nose: 'head',
  ear: 'head',
  shoulder: 'shoulders',
  elbow: 'elbows',
  wrist: 'hands',
  hip: 'hips',
  knee: 'knees',
  ankle: 'feet',
  toe: 'feet',
};

const METRIC_TITLES: Record<Metric, string> = {
  depth: 'Range',
  trunk: 'Trunk angle',
  kneePath: 'Knee path',
  footing: 'Footing',
  headNeck: 'Head and neck',
  symmetry: 'Symmetry',
  tempo: 'Tempo',
  consistency: 'Consistency',
};

export function getMetricTitle(profile: AnalysisProfile | null, metric: Metric): string {
  if (profile && getMetricMeasurementId(profile, metric) === 'kneeBend') return 'Knee bend';
  return metric === 'depth' && profile?.pattern === 'squat' ? 'Depth' : METRIC_TITLES[metric];
}

/** Null when the metric does not apply to the exercise. */
export function getMetricMeasurementId(
  profile: AnalysisProfile,
  metric: Metric,
): MeasurementId | null {
  if (metric === 'tempo') return 'eccentricDuration';
  if (metric === 'consistency') return 'rangeVariation';
  return profile.metrics[metric]?.measurementId ?? null;
}

/** The exercise's own phrase for a metric, else the measurement's default, else null. */
export function getMetricCue(profile: AnalysisProfile, metric: Metric): string | null {
  const fault = profile.faults.find((candidate) => candidate.metric === metric);
  const measurementId = getMetricMeasurementId(profile, metric);
  return fault?.cue ?? (measurementId && getMeasurement(measurementId).cue);
}

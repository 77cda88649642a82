export const PROFILE_IDS = [
  'bodyweight-squat',
  'bulgarian-split-squat',
  'back-squat',
  'push-up',
  'dips',
  'dumbbell-bench-press',
  'incline-dumbbell-press',
  'barbell-bench-press',
  'lateral-raise',
  'seated-dumbbell-shoulder-press',
  'half-deadlift',
  'single-arm-row',
  'seated-cable-row',
  'lat-pulldown',
  'pull-up',
] as const;

export const CAMERA_ANGLES = ['side', 'oblique', 'front', 'foot'] as const;

/** The report's metrics, in display order. */
export const METRICS = [
  'depth',
  'trunk',
  'kneePath',
  'footing',
  'headNeck',
  'symmetry',
  'tempo',
  'consistency',
] as const;

export type ProfileId = (typeof PROFILE_IDS)[number];
export type CameraAngle = (typeof CAMERA_ANGLES)[number];
export type Metric = (typeof METRICS)[number];

/** What is filmed, and from where. */
export interface AnalysisSetup {
  profileId: ProfileId;
  cameraAngle: CameraAngle;
}

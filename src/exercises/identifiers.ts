import type { ProfileId } from './profiles/catalog';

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

export type { ProfileId };
export type CameraAngle = (typeof CAMERA_ANGLES)[number];
export type Metric = (typeof METRICS)[number];

/** What is filmed, and from where. */
export interface AnalysisSetup {
  profileId: ProfileId;
  cameraAngle: CameraAngle;
}

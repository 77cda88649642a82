import { type } from 'arktype';
import { readFileSync } from 'node:fs';

import { type AnalysisSetup, CAMERA_ANGLES, METRICS } from '@/exercises/identifiers';
import { PROFILE_IDS } from '@/exercises/profiles/catalog';
import { assertReadableFile } from '../video/assertReadableFile';
import { InputError } from '../video/inputError';

const entrySchema = type({
  file: 'string',
  /** For a keypoint file: the keypoints of its video after re-encoding. */
  'reencodedFile?': 'string',
  exerciseId: type.enumerated(...PROFILE_IDS, null),
  cameraAngle: type.enumerated(...CAMERA_ANGLES, null),
  repCount: 'number.integer >= 0',
  repCountTolerance: 'number.integer >= 0',
  isCameraMoving: 'boolean',
  isUniform: 'boolean',
  faults: type({ metric: type.enumerated(...METRICS), repNumbers: 'number[]' }).array(),
  'referenceReps?': type({
    bottomMs: 'number',
    trunkLeanDeg: 'number',
    thighAngleDeg: 'number',
  }).array(),
});
const parseManifest = type('string.json.parse').to(entrySchema.array());

type ManifestEntry = typeof entrySchema.infer;

export function readManifest(manifestPath: string): ManifestEntry[] {
  assertReadableFile(manifestPath);
  const entries = parseManifest(readFileSync(manifestPath, 'utf8'));
  if (entries instanceof type.errors) {
    throw new InputError(`${manifestPath} is not a manifest: ${entries.summary.split('\n')[0]}`);
  }
  return entries;
}

/** A clip without an exercise has no reps, and must have none as a squat either. */
export function getEntrySetup({
  exerciseId,
  cameraAngle,
}: Pick<ManifestEntry, 'exerciseId' | 'cameraAngle'>): AnalysisSetup {
  return { profileId: exerciseId ?? 'bodyweight-squat', cameraAngle: cameraAngle ?? 'side' };
}

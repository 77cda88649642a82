import { type } from 'arktype';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { CAMERA_ANGLES, PROFILE_IDS, METRICS } from '@/exercises/identifiers';
import { readKeypointFile } from '../analyze/readKeypointFile';
import { assertReadableFile } from '../video/assertReadableFile';
import { InputError } from '../video/inputError';
import { trackVideoFile } from '../video/trackVideoFile';
import type { Clip } from './clip';
import { hashSources, loadCachedKeypoints, TRACKER_DIRECTORIES } from './keypointCache';

const entrySchema = type({
  file: 'string',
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

export async function loadManifestClips(manifestPath: string): Promise<Clip[]> {
  assertReadableFile(manifestPath);
  const entries = parseManifest(readFileSync(manifestPath, 'utf8'));
  if (entries instanceof type.errors) {
    throw new InputError(`${manifestPath} is not a manifest: ${entries.summary.split('\n')[0]}`);
  }

  const trackerHash = hashSources(TRACKER_DIRECTORIES);
  const clips: Clip[] = [];
  for (const { file, exerciseId, cameraAngle, ...labels } of entries) {
    const filePath = path.resolve(path.dirname(manifestPath), file);
    assertReadableFile(filePath);
    const { name, ext } = path.parse(file);
    const isKeypointFile = ext === '.json';
    // A clip without an exercise has no reps, and must have none as a squat either.
    const setup = {
      profileId: exerciseId ?? 'bodyweight-squat',
      cameraAngle: cameraAngle ?? 'side',
    };
    const sequence = isKeypointFile
      ? await readKeypointFile(filePath)
      : await loadCachedKeypoints(
          name,
          [trackerHash, JSON.stringify(setup), readFileSync(filePath)],
          () => trackVideoFile(filePath, setup),
        );
    const source = isKeypointFile && labels.referenceReps ? 'motion capture' : 'real footage';
    clips.push({
      ...labels,
      name,
      source,
      setup,
      sequence,
      report: analyzeSequence(sequence, setup),
    });
  }
  return clips;
}

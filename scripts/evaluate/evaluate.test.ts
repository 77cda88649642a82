import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { getProfile } from '@/exercises/profiles/catalog';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { createTimedSet } from '@/test/fixtures/repSets';
import { createFaultAdder, hasMovement } from './addFault';
import { formatEvaluation } from './formatEvaluation';
import { loadManifestClips } from './manifestClips';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const directory = mkdtempSync(path.join(tmpdir(), 'formline-evaluate-'));
const squats = createSquatSequence({ repCount: 3, framesPerSecond: 15 });

afterAll(() => rmSync(directory, { recursive: true }));

function writeManifest(labels) {
  const entry = {
    exerciseId: SIDE_SQUAT.profileId,
    cameraAngle: SIDE_SQUAT.cameraAngle,
    file: 'squats.json',
    repCount: 3,
    repCountTolerance: 0,
    isCameraMoving: false,
    isUniform: true,
    faults: [],
    ...labels,
  };
  const manifestPath = path.join(directory, 'manifest.json');
  writeFileSync(path.join(directory, 'squats.json'), JSON.stringify(squats));
  writeFileSync(manifestPath, JSON.stringify([entry]));
  return manifestPath;
}

test('formatEvaluation marks no target as missed for a clean set with true labels', async () => {
  const text = formatEvaluation(await loadManifestClips(writeManifest({})));
  expect(text).toMatch(/Rep count.*1\/1 \(100%\)/);
  expect(text).not.toContain('missed');
});

test('formatEvaluation names a clip whose count differs from its label', async () => {
  const text = formatEvaluation(
    await loadManifestClips(writeManifest({ repCount: 4 })),
    /^Rep count/,
  );
  expect(text).toContain('- squats: 3 reps; expected 4');
});

test('loadManifestClips names the field of an invalid entry', async () => {
  await expect(loadManifestClips(writeManifest({ repCount: -1 }))).rejects.toThrow(
    /is not a manifest: .*repCount/,
  );
});

test.each([
  ['depth', 20],
  ['trunk', 16],
])('createFaultAdder changes %s by %d° in the chosen rep', (metric, expectedDeg) => {
  const definition = getProfile(SIDE_SQUAT.profileId).metrics[metric];
  const report = analyzeSequence(
    createFaultAdder(squats, SIDE_SQUAT)(definition, [1], 2),
    SIDE_SQUAT,
  );
  const [cleanDeg, faultyDeg] = getMetricResult(report, metric).repValues;
  expect(Math.abs(faultyDeg - cleanDeg - expectedDeg)).toBeLessThanOrEqual(1);
});

test.each([
  [true, 2],
  [false, 7],
])('hasMovement is %s for a split squat that is %d tolerances shallower', (expected, size) => {
  const { setup, sequence } = createTimedSet('bulgarian-split-squat');
  const { depth } = getProfile(setup.profileId).metrics;
  const edited = createFaultAdder(sequence, setup)(depth, [1], size);
  const rep = analyzeSequence(sequence, setup).reps[1];
  expect(hasMovement({ sequence, setup }, edited, rep)).toBe(expected);
});

import * as fc from 'fast-check';

import { BASE_PROFILE_IDS } from '@/exercises/profiles/catalog';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { FAULT_CASES, FAULT_REP_INDEX } from '@/scripts/evaluate/demonstrationCases';
import {
  createJoints,
  dropFrames,
  mirrorSequence,
  resizeSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { addJitter } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';
import { replayLiveCue } from './live/liveAnalyzer';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15, endOnFailure: true };
const faultCase = fc.constantFrom(...FAULT_CASES);

function createNoisySequence(options) {
  return addJitter(createExerciseSequence({ ...options, framesPerSecond: 15 }), 0.5);
}

function expectFaultFlagged(sequence, { options, faultMetric }) {
  expect(getMetricResult(analyzeSequence(sequence, options), faultMetric)).toMatchObject({
    state: 'flagged',
    worstRepIndex: FAULT_REP_INDEX,
  });
}

test('mirroring changes nothing in the report', () => {
  fc.assert(
    fc.property(faultCase, ({ options }) => {
      const sequence = createNoisySequence(options);
      expect(analyzeSequence(mirrorSequence(sequence), options)).toEqual(
        analyzeSequence(sequence, options),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('resolution changes nothing in the report', () => {
  fc.assert(
    fc.property(faultCase, fc.constantFrom(0.5, 2, 4), ({ options }, factor) => {
      const sequence = createNoisySequence(options);
      expect(analyzeSequence(resizeSequence(sequence, factor), options)).toEqual(
        analyzeSequence(sequence, options),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a portrait and a landscape frame give the same trunk lean', () => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
  const [portrait, landscape] = [{}, { width: 640, height: 360 }].map(
    (size) => getMetricResult(analyzeSequence(createSquatSequence(size), setup), 'trunk').repValues,
  );
  expect(landscape).toEqual(portrait);
});

test('a fault is flagged at any frame rate from 15 to 60 fps', () => {
  fc.assert(
    fc.property(faultCase, fc.integer({ min: 15, max: 60 }), (demonstration, framesPerSecond) => {
      const sequence = createExerciseSequence({ ...demonstration.options, framesPerSecond });
      expectFaultFlagged(sequence, demonstration);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a fault is flagged with up to 30% of the frames dropped', () => {
  fc.assert(
    fc.property(faultCase, fc.integer({ min: 5, max: 30 }), (demonstration, percent) => {
      const sequence = createExerciseSequence(demonstration.options);
      expectFaultFlagged(dropFrames(sequence, percent / 100), demonstration);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a clean set of any length and pace has every rep and no flag', () => {
  const pace = fc.integer({ min: 1200, max: 6000 });
  fc.assert(
    fc.property(
      faultCase,
      fc.integer({ min: 1, max: 8 }),
      pace,
      ({ options }, repCount, repDurationMs) => {
        const sequence = createNoisySequence({ ...options, faults: [], repCount, repDurationMs });
        const report = analyzeSequence(sequence, options);
        expect(report.reps).toHaveLength(repCount);
        expect(getFlaggedMetrics(report)).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary keypoints give a report that is equal after a JSON round trip', () => {
  const fraction = fc.integer({ min: 0, max: 8 }).map((eighths) => eighths / 8);
  const keypoint = fc.record({ x: fraction, y: fraction, z: fraction, confidence: fraction });
  const frame = fc.record({
    gapMs: fc.integer({ min: 0, max: 400 }),
    keypoints: fc.option(fc.array(keypoint, { minLength: 3, maxLength: 3 })),
  });
  const frameList = fc.array(frame, { maxLength: 120, size: 'max' });
  const setups = fc.record({
    profileId: fc.constantFrom(...BASE_PROFILE_IDS),
    cameraAngle: fc.constantFrom('side', 'oblique', 'front'),
  });
  fc.assert(
    fc.property(frameList, setups, (steps, setup) => {
      let t = 0;
      const frames = steps.map(({ gapMs, keypoints }) => ({
        t: (t += gapMs),
        joints: keypoints && createJoints((name) => keypoints[name.length % 3]),
      }));
      const sequence = { width: 360, height: 640, frames };
      const report = analyzeSequence(sequence, setup);
      replayLiveCue(sequence, setup);
      expect(JSON.parse(JSON.stringify(report))).toEqual(report);
    }),
    { seed: 1, numRuns: 150, endOnFailure: true },
  );
});

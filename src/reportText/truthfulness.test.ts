import * as fc from 'fast-check';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import { getVisibleMetrics } from '@/exercises/visibility';
import { findContradictions } from '@/scripts/evaluate/findContradictions';
import { createExerciseSequence } from '@/test/fixtures/demonstrationSequences';
import { createReport, SIDE_BACK_SQUAT } from '@/test/fixtures/reportBuilder';

const SETUPS = BASE_PROFILES.flatMap(({ id, supportedAngles }) =>
  supportedAngles.map((cameraAngle) => ({ profileId: id, cameraAngle })),
);

const createValuesArbitrary = (repCount, valueArbitrary) =>
  fc.array(fc.option(valueArbitrary, { freq: 12 }), { minLength: repCount, maxLength: repCount });

/** A small maxOffset gives sets without a flag, and a large one flags in both directions. */
const createPoseValuesArbitrary = (repCount, maxOffset) =>
  fc
    .integer({ min: -40, max: 40 })
    .chain((center) =>
      createValuesArbitrary(
        repCount,
        fc.integer({ min: center - maxOffset, max: center + maxOffset }),
      ),
    );

function scaleToFastest(speeds) {
  const maxSpeed = Math.max(...speeds);
  return speeds.map((speed) => speed && Math.round((100 * speed) / maxSpeed));
}

const reportOptionsArbitrary = fc
  .tuple(fc.constantFrom(...SETUPS), fc.integer({ min: 1, max: 12 }), fc.constantFrom(0, 2, 6, 20))
  .chain(([setup, repCount, maxOffset]) => {
    const profile = BASE_PROFILES.find(({ id }) => id === setup.profileId);
    const poseValues = getVisibleMetrics(profile, setup.cameraAngle).map(({ metric }) => [
      metric,
      createPoseValuesArbitrary(repCount, maxOffset),
    ]);
    const secondsArbitrary = fc
      .integer({ min: 7, max: 7 + maxOffset })
      .map((tenths) => tenths / 10);
    return fc.record({
      setup: fc.constant(setup),
      bestRepIndex: fc.nat(repCount - 1),
      values: fc.record({
        ...Object.fromEntries(poseValues),
        tempo: createValuesArbitrary(repCount, secondsArbitrary),
      }),
      speedPercents: createValuesArbitrary(repCount, fc.integer({ min: 30, max: 100 })).map(
        scaleToFastest,
      ),
    });
  });

test('no sentence is contradicted by the values, for any values', () => {
  fc.assert(
    fc.property(reportOptionsArbitrary, (options) => {
      expect(findContradictions(createReport(options), options.setup)).toEqual([]);
    }),
    { seed: 11, numRuns: 1500 },
  );
});

test.each(BASE_PROFILES)(
  'no sentence is contradicted in the analysis of a faulty $id',
  (profile) => {
    const setup = { profileId: profile.id, cameraAngle: profile.recommendedAngles[0] };
    const faults = [0, 1, 2].map((faultIndex) => ({ repIndex: faultIndex + 2, faultIndex }));
    const sequence = createExerciseSequence({ ...setup, repCount: 5, faults, framesPerSecond: 15 });
    expect(findContradictions(analyzeSequence(sequence, setup), setup)).toEqual([]);
  },
);

test('findContradictions reports "outside your feet" beside a knee that is inside', () => {
  const report = createReport({
    values: { kneePath: [-20, -20, 4] },
    overrides: { kneePath: { state: 'ok', flaggedRepIndices: [], exemption: 'kneesOutsideFeet' } },
    headlineMetric: null,
  });
  expect(findContradictions(report, SIDE_BACK_SQUAT)).toEqual([
    expect.stringMatching(/^"outside your feet"/),
  ]);
});

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { reportSchema } from './reportSchema';

const SQUAT_SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' };

/** JSON turns NaN and Infinity into null. */
const toStoredReport = (sequence, setup) =>
  JSON.parse(JSON.stringify(analyzeSequence(sequence, setup)));

test.each(BASE_PROFILES)('accepts a flagged report of $id', ({ id, recommendedAngles }) => {
  const setup = { profileId: id, cameraAngle: recommendedAngles[0] };
  const faults = [{ repIndex: 2, faultIndex: 0 }];
  const sequence = createExerciseSequence({ ...setup, repCount: 3, faults, framesPerSecond: 15 });
  const report = toStoredReport(sequence, setup);
  expect(reportSchema.assert(report)).toEqual(report);
});

test.each([0, 1, 2])('accepts the report of a set with repCount %d', (repCount) => {
  const report = toStoredReport(createSquatSequence({ repCount }), SQUAT_SETUP);
  expect(reportSchema.assert(report)).toEqual(report);
});

describe('refuses an analysed report', () => {
  const report = toStoredReport(createSquatSequence(), SQUAT_SETUP);
  const changeMetrics = (change) => ({
    metrics: report.metrics.map((result) => ({ ...result, ...change })),
  });

  test.each([
    ['with no metrics', { metrics: [] }],
    ['with no reps', { reps: [] }],
    ['whose worst rep is out of range', { worstRepIndex: 5 }],
    ['with an unknown measurement', changeMetrics({ measurementId: 'gripWidth' })],
    ['with values and no measurement', changeMetrics({ measurementId: null })],
    ['that lacks a field', changeMetrics({ repOriginTimesMs: undefined })],
  ])('%s', (_description, change) => {
    expect(reportSchema.allows({ ...report, ...change })).toBe(false);
  });
});

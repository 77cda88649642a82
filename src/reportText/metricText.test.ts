import { createReport, SIDE_BACK_SQUAT } from '@/test/fixtures/reportBuilder';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { formatMetricNote, formatMetricSentence } from './metricText';
import { toPlainText } from './richText';

const createSetup = (profileId, cameraAngle = 'side') => ({ profileId, cameraAngle });

function formatSentence(
  metric,
  values,
  { setup = SIDE_BACK_SQUAT, override = {}, ...options } = {},
) {
  const overrides = { [metric]: override };
  const report = createReport({ setup, values: { [metric]: values }, overrides, ...options });
  return toPlainText(formatMetricSentence(report, getMetricResult(report, metric), setup));
}

describe('a flagged metric', () => {
  test('states both reps, the difference and both values', () => {
    expect(formatSentence('trunk', [41, 42, 43, 55])).toBe(
      'At the bottom, rep 4 leaned 14° further forward than rep 1, your best (41° → 55°).',
    );
  });

  test.each([
    ['back-squat', [-5, -5, 10], '15° shallower'],
    ['push-up', [10, 10, -5], '15° shallower'],
    ['dips', [10, 10, 25], '15° deeper'],
    ['barbell-bench-press', [-20, -20, -5], '15° shallower'],
    ['seated-dumbbell-shoulder-press', [-20, -20, -5], '15° shallower'],
    ['seated-cable-row', [30, 30, 15], 'pulled 15° less far'],
    ['pull-up', [10, 10, 25], 'pulled 15% of arm length less far'],
  ])('words the depth of %s as a lifter would', (profileId, values, expectedText) => {
    expect(formatSentence('depth', values, { setup: createSetup(profileId) })).toContain(
      expectedText,
    );
  });

  test('says what a percentage is of, and which knee moved', () => {
    expect(formatSentence('kneePath', [-12, -11, 14], { override: { side: 'left' } })).toBe(
      'At the bottom, your left knee was 26% of thigh length further in on rep 3 than on rep 1, your best (−12% → 14%).',
    );
  });

  test('does not call its reference rep the best when the best rep was not measured', () => {
    expect(formatSentence('trunk', [null, 41, 41, 55])).not.toContain('best');
  });

  test('says that a rep was partial', () => {
    expect(formatSentence('depth', [0, 0, 40], { partialRepIndices: [2] })).toMatch(
      /It was a partial rep\.$/,
    );
  });

  test('of consistency leaves out a variation within the tolerance', () => {
    const options = { partialRepIndices: [2], override: { worstValue: 12 } };
    expect(formatSentence('consistency', [100, 101, 45], options)).toBe(
      'Rep 3 covered 45% of your typical range. It was a partial rep.',
    );
  });
});

describe('a metric without a flag', () => {
  test('states its spread', () => {
    expect(formatSentence('trunk', [35, 34, 36])).toBe('Trunk lean stayed within 2° (34° to 36°).');
  });

  test('counts the measured reps when one is missing', () => {
    expect(formatSentence('trunk', [35, null, 35])).toBe(
      'Trunk lean was 35° on the 2 measured reps.',
    );
  });

  test('states a spread beyond the tolerance with its reason', () => {
    const setup = createSetup('dumbbell-bench-press');
    expect(formatSentence('depth', [-12, -19, -28], { setup })).toBe(
      'Upper-arm angle ranged from −28° to −12°. Not flagged: no rep was more than 10° worse than your typical −19°.',
    );
  });

  test('states a wide spread of lowering times with its exemption', () => {
    const override = { state: 'ok', flaggedRepIndices: [], exemption: 'smallDifference' };
    expect(formatSentence('tempo', [0.8, 0.8, 0.5], { override })).toBe(
      'Lowering time ranged from 0.5 s to 0.8 s. Not flagged: no rep was more than 0.3 s from your typical 0.8 s.',
    );
  });
});

test.each([
  [
    { reasonCode: 'cameraAngle', suggestedAngle: 'front' },
    'Not visible from this angle: inward knee travel is perpendicular to the camera. Film from the front.',
  ],
  [
    { reasonCode: 'hiddenBodyPart', hiddenBodyPart: 'knee' },
    'Not visible: your knees were hidden or out of frame.',
  ],
  [{ reasonCode: 'cameraMovement' }, 'Not visible: the camera moved during the set.'],
  [
    { reasonCode: 'unsteadyTracking' },
    'Not visible: tracking was too unsteady to compare your reps.',
  ],
])('a metric that is not visible gives the reason for %j', (cause, expectedText) => {
  const override = { state: 'notVisible', ...cause };
  expect(formatSentence('kneePath', [null], { override })).toBe(expectedText);
});

test('the note says what a knee’s sign means', () => {
  const report = createReport({ values: { kneePath: [-12, -11] } });
  expect(formatMetricNote(getMetricResult(report, 'kneePath'))).toBe(
    'Below 0% is outside the foot. Tolerance 5%.',
  );
});

test('the note says why a tolerance is wider, and which reps are left out', () => {
  const report = createReport({
    values: { trunk: [30, null, 31] },
    overrides: { trunk: { tolerance: 14, femurAllowance: 5, noiseAllowance: 1 } },
  });
  expect(formatMetricNote(getMetricResult(report, 'trunk'))).toBe(
    'Tolerance 14°, with 5° for your longer femur and 1° for tracking noise. Rep 2 could not be measured.',
  );
});

test('the note of tempo gives its tolerance in seconds too', () => {
  const { metrics } = createReport({
    values: { tempo: [1.5, 1.9, 1.5] },
    overrides: { tempo: { minDifference: 0.5 } },
  });
  expect(formatMetricNote(metrics.find(({ metric }) => metric === 'tempo'))).toBe(
    'Tolerance 25% of the lowering time, and at least 0.5\u00A0s.',
  );
});

test('lowering times within the minimum of tempo are explained in seconds', () => {
  const report = createReport({
    values: { tempo: [1.7, 1.5, 1] },
    overrides: { tempo: { state: 'ok', flaggedRepIndices: [], minDifference: 0.5 } },
  });
  const tempo = report.metrics.find(({ metric }) => metric === 'tempo');
  expect(toPlainText(formatMetricSentence(report, tempo, SIDE_BACK_SQUAT))).toContain(
    'Not flagged: no rep was more than 0.5 s from your typical 1.5 s.',
  );
});

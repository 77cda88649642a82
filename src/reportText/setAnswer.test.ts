import { createReport, SIDE_BACK_SQUAT } from '@/test/fixtures/reportBuilder';
import { getSetAnswer } from './setAnswer';

const getAnswer = (options) =>
  getSetAnswer(createReport(options), options.setup ?? SIDE_BACK_SQUAT);

test('a flagged set has a headline, a cue and values', () => {
  expect(getAnswer({ values: { trunk: [41, 42, 43, 52, 55] } })).toEqual({
    headline: 'Chest dropped on reps 4 and 5',
    cue: 'Chest up at the bottom',
    metric: 'trunk',
    values: '41° → 55°',
  });
});

test('a set without a flag has no cue', () => {
  expect(getAnswer({ values: { trunk: [41, 42] } })).toMatchObject({ cue: null, metric: null });
});

test('a flag against the best set gives a headline and a cue', () => {
  const metrics = [
    {
      metric: 'trunk',
      measurementId: 'trunkLean',
      state: 'flagged',
      phase: 'bottom',
      unit: 'degree',
      referenceValue: 30,
      value: 41,
      tolerance: 8,
    },
  ];
  expect(getAnswer({ values: { trunk: [41, 41, 42] }, setComparison: { metrics } })).toMatchObject({
    headline: 'Chest dropped vs your best set',
    cue: 'Chest up at the bottom',
    values: '30° → 41°',
  });
});

test('a slower lowering does not get the cue for a faster one', () => {
  const setup = { profileId: 'pull-up', cameraAngle: 'side' };
  expect(getAnswer({ setup, values: { tempo: [1, 1, 2] } }).cue).toBe('Keep an even pace');
});

test.each([
  [
    'Chest dropped on reps 3 and 6 to 8',
    { values: { trunk: [30, 30, 45, 30, 30, 45, 45, 45, 30] } },
  ],
  ['Head and neck changed on reps 3 and 4', { values: { headNeck: [0, 0, 20, -20, 0] } }],
  ['Knees moved in on rep 3', { values: { kneePath: [-12, -12, -2] } }],
  ['Knees caved on rep 3', { values: { kneePath: [-12, -12, 9] } }],
  ['All 3 reps matched', { values: { trunk: [30, 31, 32] } }],
  ['Both reps matched', { values: { trunk: [30, 31] } }],
  ['The 2 measured reps matched', { values: { trunk: [30, null, 32] } }],
  ['Reps matched where measured', { values: { trunk: [30, 31, 32], depth: [0, null, 0] } }],
  ['No flags in 3 reps', { values: { trunk: [30, 30, 15] } }],
  ['No flags in the 3 measured reps', { values: { trunk: [30, 30, 15, null] } }],
  [
    'Rep 3 slowed, with no flags',
    { values: { trunk: [30, 30, 15] }, speedPercents: [100, 80, 40] },
  ],
  ['Knees moved in on reps 4 and 5', { values: { kneePath: [-12, -12, -12, -2, 9] } }],
  [
    'Rep 3 slowed, positions matched',
    { values: { trunk: [30, 31, 32] }, speedPercents: [100, 80, 40] },
  ],
  ['Cut short on rep 3', { values: { trunk: [30, 31, 32] }, partialRepIndices: [2] }],
  ['Too little was seen to compare', { values: { tempo: [1, 1, 1], footing: [0, 0, 0] } }],
  ['One rep, nothing to compare yet', { values: { trunk: [30] } }],
])('the headline is "%s"', (expectedHeadline, options) => {
  expect(getAnswer(options).headline).toBe(expectedHeadline);
});

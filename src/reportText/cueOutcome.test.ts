import { getProfile } from '@/exercises/profiles/catalog';
import { createReport } from '@/test/fixtures/reportBuilder';
import { getCueOutcome } from './cueOutcome';

const LEANING_REPORT = createReport({ values: { trunk: [35, 35, 55] } });

const getOutcome = (options, previousReport = LEANING_REPORT) =>
  getCueOutcome(getProfile('back-squat'), previousReport, createReport(options));

test.each([
  [[35, 34, 36], '“Chest up” worked', '55° → 36°'],
  [[35, 35, 47], 'Closer. Keep “Chest up”', '55° → 47°'],
  [[35, 35, 54], 'No change yet: “Chest up”', '55° → 54°'],
  [[35, 35, 65], 'Further off: “Chest up”', '55° → 65°'],
])('a next set of %j reads %s', (trunk, title, values) => {
  expect(getOutcome({ values: { trunk } })).toMatchObject({ title, measurement: { values } });
});

test('the cue has not worked when every rep now has the fault', () => {
  expect(getOutcome({ values: { trunk: [54, 55, 54] } }).state).toBe('unchanged');
});

test('the cue is not checked when its metric is not visible', () => {
  expect(getOutcome({ values: { depth: [0, 0, 0] } }).state).toBe('notChecked');
});

test('the cue is not checked when a rep was not measured', () => {
  expect(getOutcome({ values: { trunk: [35, 35, null] } }).state).toBe('notChecked');
});

test('values that were read at another point of the lift are not compared', () => {
  const options = { values: { trunk: [20, 20, 35] }, overrides: { trunk: { phase: 'ascent' } } };
  expect(getOutcome(options)).toMatchObject({ state: 'stillFlagged', measurement: null });
});

test.each([
  ['worked', { metrics: [{ metric: 'trunk', state: 'ok' }] }],
  ['notChecked', null],
])(
  'a cleared flag at another point of the lift is %s with the setComparison %j',
  (state, setComparison) => {
    const overrides = { trunk: { phase: 'ascent' } };
    expect(getOutcome({ values: { trunk: [20, 20, 20] }, overrides, setComparison }).state).toBe(
      state,
    );
  },
);

test('a previous set without a flag gives no outcome', () => {
  const options = { values: { trunk: [35, 35, 35] } };
  expect(getOutcome(options, createReport(options))).toBeNull();
});

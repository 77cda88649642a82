import { createReport } from '@/test/fixtures/reportBuilder';
import { summarizeLiftSpeed } from './liftSpeed';
import { toPlainText } from './richText';

const createSpeedReport = (speedPercents) =>
  createReport({ values: { trunk: speedPercents.map(() => 30) }, speedPercents });

test.each([
  [
    [96, 100, 58],
    'Rep 3 was 42% slower than your fastest',
    'The lift took 1.0 s on rep 2 and 1.7 s on rep 3.',
  ],
  [[96, 100, 98], 'Speed stayed within 4% of your fastest', 'A typical lift took 1.0 s.'],
  [[100, null, 100], 'No slowdown', 'A typical lift took 1.0 s. Rep 2 could not be timed.'],
])('speeds of %j read "%s"', (speedPercents, expectedText, expectedDetail) => {
  const { text, detail } = summarizeLiftSpeed(createSpeedReport(speedPercents));
  expect([toPlainText(text), detail]).toEqual([expectedText, expectedDetail]);
});

test('a slower rep that took no longer is not given with its time', () => {
  const report = createSpeedReport([100, 60]);
  report.reps[1].liftingTimeMs = report.reps[0].liftingTimeMs;
  expect(summarizeLiftSpeed(report).detail).toBe('A typical lift took 1.0 s.');
});

test('a slightly slower rep that took twice as long is not given with its time', () => {
  const report = createSpeedReport([100, 74, 100]);
  report.reps[1].liftingTimeMs = 2000;
  expect(summarizeLiftSpeed(report).detail).toBe('A typical lift took 1.0 s.');
});

test('one timed rep gives no summary', () => {
  expect(summarizeLiftSpeed(createSpeedReport([100, null]))).toBeNull();
});

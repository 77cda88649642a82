import { createSeries, KNEES, TEMPO } from '@/test/fixtures/series';
import { judgeValue } from './flagRule';

const getRule = (options) => createSeries([1], options).rule;

test.each([
  [38, 'matched'],
  [39, 'flagged'],
  [10, 'matched'],
])('a lean of %d° against 30° is %s', (value, expected) => {
  expect(judgeValue(getRule(), value, [30])).toBe(expected);
});

test('a value must be beyond every base', () => {
  expect(judgeValue(getRule(), 40, [30, 33])).toBe('matched');
});

test('a two-sided measurement is flagged below its base too', () => {
  expect(judgeValue(getRule({ faultDirection: 'either' }), 10, [30])).toBe('flagged');
});

test.each([
  [-18, 'kneesOutsideFeet'],
  [-6, 'kneesOutsideFeet'],
  [-5, 'flagged'],
])('knees that move in from −27%% to %d%% are %s', (value, expected) => {
  expect(judgeValue(getRule(KNEES), value, [-27])).toBe(expected);
});

test.each([
  [7, 'matched'],
  [8, 'flagged'],
])('one knee that moves in by %d%% is %s', (value, expected) => {
  expect(judgeValue(getRule({ ...KNEES, side: 'left' }), value, [0])).toBe(expected);
});

test('one knee that moves in is not flagged until it is above its foot', () => {
  const rule = getRule({ ...KNEES, side: 'left' });
  expect([-1, 0].map((value) => judgeValue(rule, value, [-20]))).toEqual([
    'kneesOutsideFeet',
    'flagged',
  ]);
});

test.each([
  [0.5, 0.8, 'smallDifference'],
  [0.5, 0.9, 'flagged'],
  [2, 2.5, 'matched'],
  [2, 1.4, 'flagged'],
])('against a lowering of %d s, one of %d s is %s', (base, value, expected) => {
  expect(judgeValue(getRule(TEMPO), value, [base])).toBe(expected);
});

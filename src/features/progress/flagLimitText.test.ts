import { computeFlagLimit } from '@/domain/progress/progressSeries';
import { createLift } from '@/test/fixtures/loggedSets';
import { describeFlagLimit } from './flagLimitText';

function describeSets(okWeights: number[], flaggedWeights: number[], loggingMode = 'weightReps') {
  const points = [...okWeights, ...flaggedWeights].map((weightKg, index) => ({
    set: createLift(weightKg, 5),
    isFlagged: index >= okWeights.length,
  }));
  const isByWeight = points.some(({ set }) => set.weight.value > 0);
  const limit = computeFlagLimit(points, 'kg');
  const { lead, emphasis, detail } = describeFlagLimit(limit, {
    loggingMode,
    unit: 'kg',
    isByWeight,
  });
  return `${lead}${emphasis}. ${detail}`.replaceAll('\u00A0', ' ');
}

test.each([
  [[100], [], 'Film 2 more sets. A pattern needs 3 filmed sets.'],
  [[100, 105, 110], [107.5, 110], 'No flags up to 105 kg. Above that, 2 of 3 sets were flagged.'],
  [[100, 105], [110], 'No flags up to 105 kg. Your one heavier set was flagged.'],
  [[100, 105, 110], [], 'No flags up to 110 kg. None of your 3 sets was flagged.'],
  [[100, 105], [100], 'Flagged in 1 of 3 sets. That includes your lightest weight, 100 kg.'],
  [[0, 0, 0], [], 'No flags in 3 sets. None of your 3 sets was flagged.'],
])(
  'OK sets at %j kg and flagged sets at %j kg read "%s"',
  (okWeights, flaggedWeights, expected) => {
    expect(describeSets(okWeights, flaggedWeights)).toBe(expected);
  },
);

test('a bodyweight exercise that is flagged only with added weight names bodyweight', () => {
  expect(describeSets([0, 0], [10], 'bodyweight')).toMatch(/^No flags at bodyweight\./);
});

import { createReport } from '@/test/fixtures/reportBuilder';
import { findLeadingMetric } from './lead';

/** The spread exceeds the tolerance, and no rep is worse than the first. */
const WIDE_TRUNK_SPREAD = [41, 41, 30];

describe('findLeadingMetric', () => {
  test('prefers a flag to a wide spread', () => {
    const report = createReport({ values: { trunk: WIDE_TRUNK_SPREAD, depth: [0, 0, 20] } });
    expect(findLeadingMetric(report)).toBe('depth');
  });

  test('falls back to a wide spread without a flag', () => {
    const report = createReport({ values: { trunk: WIDE_TRUNK_SPREAD, depth: [0, 0, 1] } });
    expect(findLeadingMetric(report)).toBe('trunk');
  });

  test('returns undefined when the reps match', () => {
    expect(findLeadingMetric(createReport({ values: { trunk: [41, 42, 41] } }))).toBeUndefined();
  });
});

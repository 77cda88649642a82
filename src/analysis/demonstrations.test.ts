import { getMetricCue } from '@/exercises/labels';
import {
  BASE_PROFILE_IDS,
  BASE_PROFILES,
  getProfile,
  PROFILE_IDS,
} from '@/exercises/profiles/catalog';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import {
  createCleanCase,
  FAULT_CASES,
  FAULT_REP_INDEX,
} from '@/scripts/evaluate/demonstrationCases';
import { createExerciseSequence } from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { analyzeSequence } from './analyzeSequence';
import { findAngleMismatch } from './cameraAngle';
import { replayLiveCue } from './live/liveAnalyzer';

const REP_COUNT = 4;
const CLEAN_CASES = BASE_PROFILES.flatMap((profile) =>
  profile.supportedAngles.map((cameraAngle) => createCleanCase(profile, cameraAngle)),
);

function createSequence(options) {
  return createExerciseSequence({ ...options, repCount: REP_COUNT, framesPerSecond: 15 });
}

describe.each(FAULT_CASES)('$name', ({ options, faultMetric }) => {
  const sequence = createSequence(options);
  const report = analyzeSequence(sequence, options);

  test('flags its metric on the faulty rep', () => {
    expect(getMetricResult(report, faultMetric)).toMatchObject({
      state: 'flagged',
      worstRepIndex: FAULT_REP_INDEX,
    });
  });

  if (faultMetric === 'tempo' || faultMetric === 'headNeck') {
    test('is not cued', () => {
      expect(replayLiveCue(sequence, options)).toBeNull();
    });
  } else {
    test('is cued inside the faulty rep', () => {
      const { startMs, endMs } = report.reps[FAULT_REP_INDEX];
      const cue = replayLiveCue(sequence, options);
      expect(cue?.text).toBe(getMetricCue(getProfile(options.profileId), faultMetric));
      expect(cue.timeMs).toBeGreaterThan(startMs);
      expect(cue.timeMs).toBeLessThan(endMs);
    });
  }
});

describe.each(CLEAN_CASES)('$name', ({ options }) => {
  const sequence = createSequence(options);

  test('has every rep and no flag', () => {
    const report = analyzeSequence(sequence, options);
    expect(report.reps).toHaveLength(REP_COUNT);
    expect(getFlaggedMetrics(report)).toEqual([]);
  });

  test('is not cued', () => {
    expect(replayLiveCue(sequence, options)).toBeNull();
  });

  test('has no angle mismatch', () => {
    expect(findAngleMismatch(sequence, options)).toBeNull();
  });
});

test.each(PROFILE_IDS.filter((profileId) => !BASE_PROFILE_IDS.includes(profileId)))(
  'the variation %s has every rep and no flag',
  (profileId) => {
    const options = { profileId, cameraAngle: getProfile(profileId).recommendedAngles[0] };
    const report = analyzeSequence(createSequence(options), options);
    expect([report.status, report.reps.length, getFlaggedMetrics(report)]).toEqual([
      'analysed',
      REP_COUNT,
      [],
    ]);
  },
);

import { getMetricCue, getMetricMeasurementId, getMetricTitle } from '../labels';
import { getMeasurement } from '../measurements';
import {
  getFramingNotes,
  getOfferedAngles,
  getRequiredBodyParts,
  getMetricVisibility,
  getVisibleMetrics,
} from '../visibility';
import { BASE_PROFILES, getProfile, PROFILE_IDS } from './catalog';

const squat = getProfile('bodyweight-squat');

test('getExercise returns the exercise with the given id', () => {
  expect(PROFILE_IDS.map((profileId) => getProfile(profileId).id)).toEqual(PROFILE_IDS);
});

describe.each(PROFILE_IDS.map(getProfile))('$id', (profile) => {
  test('supportedAngles are the offered angles that show a pose metric', () => {
    const angles = getOfferedAngles(profile).filter(
      (angle) => getVisibleMetrics(profile, angle).length > 0,
    );
    expect([...profile.supportedAngles].sort()).toEqual(angles.sort());
  });

  test('every checked focus point names a metric that applies', () => {
    const metrics = profile.focusPoints.flatMap(({ metric }) => metric ?? []);
    expect(metrics.filter((metric) => !getMetricMeasurementId(profile, metric))).toEqual([]);
  });

  test('every fault changes its metric by at least 1.5 tolerances', () => {
    for (const { metric, change } of profile.faults) {
      const { tolerance } = getMeasurement(getMetricMeasurementId(profile, metric));
      expect(Math.abs(change)).toBeGreaterThanOrEqual(1.5 * tolerance);
    }
  });
});

test('getOfferedAngles offers the foot end for lying exercises only', () => {
  const ids = BASE_PROFILES.filter((profile) => getOfferedAngles(profile).includes('foot')).map(
    (profile) => profile.id,
  );
  expect(ids).toEqual(['dumbbell-bench-press', 'incline-dumbbell-press', 'barbell-bench-press']);
});

test('getMetricVisibility gives the reason and a better angle for knee path from the side', () => {
  expect(getMetricVisibility(squat, 'kneePath', 'side')).toEqual({
    state: 'notVisible',
    reason: 'Inward knee travel is perpendicular to the camera.',
    suggestedAngle: 'front',
  });
});

test('getMetricVisibility returns notApplicable for knee path in a bench press', () => {
  const visibility = getMetricVisibility(getProfile('barbell-bench-press'), 'kneePath', 'foot');
  expect(visibility.state).toBe('notApplicable');
});

test('getMetricVisibility returns notVisible for tempo from an angle that is blocked', () => {
  const visibility = getMetricVisibility(getProfile('seated-cable-row'), 'tempo', 'front');
  expect(visibility.state).toBe('notVisible');
});

test('getFramingNotes warns about an angle that shows no pose metric', () => {
  expect(getFramingNotes(getProfile('half-deadlift'), 'front')[0]).toBe(
    'From here, your form can’t be checked. Only tempo and consistency show.',
  );
});

test('getRequiredBodyParts excludes the legs for a lateral raise', () => {
  expect(getRequiredBodyParts(getProfile('lateral-raise'), 'front')).toEqual([
    'ear',
    'shoulder',
    'elbow',
    'wrist',
  ]);
});

test('getMetricTitle returns Depth for squats and Range for other exercises', () => {
  expect([squat, getProfile('pull-up')].map((profile) => getMetricTitle(profile, 'depth'))).toEqual(
    ['Depth', 'Range'],
  );
});

test('getMetricCue prefers the cue of the exercise to the default of the measurement', () => {
  expect(
    [getProfile('back-squat'), squat].map((profile) => getMetricCue(profile, 'trunk')),
  ).toEqual(['Chest up', 'Hold your position']);
});

import { EXERCISES, getExercise } from './catalog';
import { EXERCISE_IDS } from './identifiers';
import { getMetricCue, getMetricMeasurementId, getMetricTitle } from './labels';
import { getMeasurement } from './measurements';
import {
  getFramingNotes,
  getOfferedAngles,
  getRequiredBodyParts,
  getMetricVisibility,
  getVisibleMetrics,
} from './visibility';

const squat = getExercise('bodyweight-squat');

test('getExercise returns the exercise with the given id', () => {
  expect(EXERCISES.map((exercise) => exercise.id)).toEqual(EXERCISE_IDS);
});

describe.each(EXERCISES)('$id', (exercise) => {
  test('supportedAngles are the offered angles that show a pose metric', () => {
    const angles = getOfferedAngles(exercise).filter(
      (angle) => getVisibleMetrics(exercise, angle).length > 0,
    );
    expect([...exercise.supportedAngles].sort()).toEqual(angles.sort());
  });

  test('every checked focus point names a metric that applies', () => {
    const metrics = exercise.focusPoints.flatMap(({ metric }) => metric ?? []);
    expect(metrics.filter((metric) => !getMetricMeasurementId(exercise, metric))).toEqual([]);
  });

  test('every fault changes its metric by at least 1.5 tolerances', () => {
    for (const { metric, change } of exercise.faults) {
      const { tolerance } = getMeasurement(getMetricMeasurementId(exercise, metric));
      expect(Math.abs(change)).toBeGreaterThanOrEqual(1.5 * tolerance);
    }
  });
});

test('getOfferedAngles offers the foot end for lying exercises only', () => {
  const ids = EXERCISES.filter((exercise) => getOfferedAngles(exercise).includes('foot')).map(
    (exercise) => exercise.id,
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
  const visibility = getMetricVisibility(getExercise('barbell-bench-press'), 'kneePath', 'foot');
  expect(visibility.state).toBe('notApplicable');
});

test('getMetricVisibility returns notVisible for tempo from an angle that is blocked', () => {
  const visibility = getMetricVisibility(getExercise('seated-cable-row'), 'tempo', 'front');
  expect(visibility.state).toBe('notVisible');
});

test('getFramingNotes warns about an angle that shows no pose metric', () => {
  expect(getFramingNotes(getExercise('half-deadlift'), 'front')[0]).toBe(
    'From here, only tempo and consistency can be measured.',
  );
});

test('getRequiredBodyParts excludes the legs for a lateral raise', () => {
  expect(getRequiredBodyParts(getExercise('lateral-raise'), 'front')).toEqual([
    'ear',
    'shoulder',
    'elbow',
    'wrist',
  ]);
});

test('getMetricTitle returns Depth for squats and Range for other exercises', () => {
  expect(
    [squat, getExercise('pull-up')].map((exercise) => getMetricTitle(exercise, 'depth')),
  ).toEqual(['Depth', 'Range']);
});

test('getMetricCue prefers the cue of the exercise to the default of the measurement', () => {
  expect(
    [getExercise('back-squat'), squat].map((exercise) => getMetricCue(exercise, 'trunk')),
  ).toEqual(['Chest up', 'Hold your position']);
});

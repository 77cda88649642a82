import { EXERCISES, getExercise } from './catalog';
import { EXERCISE_IDS } from './identifiers';
import { getRowCue, getRowMeasurementId, getRowTitle } from './labels';
import { getMeasurement } from './measurements';
import {
  getFramingNotes,
  getOfferedAngles,
  getRequiredBodyParts,
  getRowVisibility,
  getVisibleRows,
} from './visibility';

const squat = getExercise('bodyweight-squat');

test('getExercise returns the exercise with the given id', () => {
  expect(EXERCISES.map((exercise) => exercise.id)).toEqual(EXERCISE_IDS);
});

describe.each(EXERCISES)('$id', (exercise) => {
  test('supportedAngles are the offered angles that show a pose row', () => {
    const angles = getOfferedAngles(exercise).filter(
      (angle) => getVisibleRows(exercise, angle).length > 0,
    );
    expect([...exercise.supportedAngles].sort()).toEqual(angles.sort());
  });

  test('every checked focus point names a row that applies', () => {
    const metrics = exercise.focusPoints.flatMap(({ metric }) => metric ?? []);
    expect(metrics.filter((metric) => !getRowMeasurementId(exercise, metric))).toEqual([]);
  });

  test('every fault changes its row by at least 1.5 tolerances', () => {
    for (const { metric, change } of exercise.faults) {
      const { tolerance } = getMeasurement(getRowMeasurementId(exercise, metric));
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

test('getRowVisibility gives the reason and a better angle for knee path from the side', () => {
  expect(getRowVisibility(squat, 'kneePath', 'side')).toEqual({
    state: 'notVisible',
    reason: 'Inward knee travel is perpendicular to the camera.',
    suggestedAngle: 'front',
  });
});

test('getRowVisibility calls knee path not applicable in a bench press', () => {
  const visibility = getRowVisibility(getExercise('barbell-bench-press'), 'kneePath', 'foot');
  expect(visibility.state).toBe('notApplicable');
});

test('getRowVisibility hides tempo from an angle that is blocked', () => {
  const visibility = getRowVisibility(getExercise('seated-cable-row'), 'tempo', 'front');
  expect(visibility.state).toBe('notVisible');
});

test('getFramingNotes warns about an angle that shows no pose row', () => {
  expect(getFramingNotes(getExercise('half-deadlift'), 'front')[0]).toBe(
    'From here, only tempo and consistency can be measured.',
  );
});

test('getRequiredBodyParts leaves out the legs for a lateral raise', () => {
  expect(getRequiredBodyParts(getExercise('lateral-raise'), 'front')).toEqual([
    'ear',
    'shoulder',
    'elbow',
    'wrist',
  ]);
});

test('getRowTitle says Depth for squats and Range for other exercises', () => {
  expect([squat, getExercise('pull-up')].map((exercise) => getRowTitle(exercise, 'depth'))).toEqual(
    ['Depth', 'Range'],
  );
});

test('getRowCue prefers the cue of the exercise to the default of the measurement', () => {
  expect(
    [getExercise('back-squat'), squat].map((exercise) => getRowCue(exercise, 'trunk')),
  ).toEqual(['Chest up', 'Hold your position']);
});

import { PROFILE_IDS } from '../profiles/catalog';
import { TRANSLATED_NAMES } from './builtIn/translatedNames';
import { BUILT_IN_EXERCISES, findBuiltInExercise } from './builtInExercises';
import { listMatchKeys, matchExerciseName } from './matchExerciseName';

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the built-in exercises', () => {
  test('have distinct ids', () => {
    expect(findDuplicates(BUILT_IN_EXERCISES.map(({ id }) => id))).toEqual([]);
  });

  test('share no name or alias', () => {
    expect(findDuplicates(BUILT_IN_EXERCISES.flatMap(listMatchKeys))).toEqual([]);
  });

  test.each(PROFILE_IDS)('include %s, with its own profile', (profileId) => {
    expect(findBuiltInExercise(profileId).profileId).toBe(profileId);
  });

  test('include every exercise that has a translated name', () => {
    expect(Object.keys(TRANSLATED_NAMES).filter((id) => !findBuiltInExercise(id))).toEqual([]);
  });

  test('are logged as assisted exactly when their name says so', () => {
    const assisted = BUILT_IN_EXERCISES.filter(({ loggingMode }) => loggingMode === 'assisted');
    expect(assisted).toEqual(BUILT_IN_EXERCISES.filter(({ name }) => /assisted/i.test(name)));
  });
});

describe('matchExerciseName', () => {
  test.each([
    ['Squat (Barbell)', 'back-squat'],
    ['Barbell Squat', 'back-squat'],
    ['Squat (Smith Machine)', 'smith-squat'],
    ['Squat (Bodyweight)', 'bodyweight-squat'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Flat Dumbbell Bench Press', 'dumbbell-bench-press'],
    ['Bicep Curl (Dumbbell)', 'biceps-curl'],
    ['Bicep Curl (Barbell)', 'barbell-curl'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Triceps Dip (Assisted)', 'assisted-dip'],
    ['Seated Calf Raise (Plate Loaded)', 'seated-calf-raise'],
    ['Row (Machine)', 'machine-row'],
    ['Rowing (Machine)', 'rowing-machine'],
    ['Cable Fly (Low to High)', 'low-cable-fly'],
    ['Cable Fly (High to Low)', 'cable-crossover'],
    ['Elevação Pélvica (Barra)', 'hip-thrust'],
  ])('matches %s to %s', (name, exerciseId) => {
    expect(matchExerciseName(name)?.id).toBe(exerciseId);
  });

  test.each(['  PULL-UPS ', 'pullup', 'Pull\u00A0Up'])('ignores the spelling of %j', (name) => {
    expect(matchExerciseName(name)?.id).toBe('pull-up');
  });

  test.each([
    'Belt Squat March',
    'Squat (Band)',
    'Kipping Pull Up',
    'Cable Twist (Down to up)',
    'Curl',
    'Bench Pres (Barbel)',
    'constructor',
    '',
  ])('matches nothing to %j, which is not exactly a name', (name) => {
    expect(matchExerciseName(name)).toBeNull();
  });
});

import { normalizeText } from './parsing/normalizeText';
import type { Workout } from './resolveLog';

const MIN_REPEAT_COUNT = 2;
const MAX_ROUTINE_COUNT = 12;
/** Strong and Hevy name an unnamed workout after the time of day, which makes it no routine. */
const DEFAULT_NAME =
  /^(?:(?:early |late )?(?:morning|midday|afternoon|evening|night) )?workout\b\W*$|^entrainement (?:du matin|du midi|du soir|de l apres midi|de nuit)|^(?:morgen|vormittags|mittags|nachmittags|abend|nacht) ?(?:workout|training)|^trein(?:o|amento) (?:matinal|noturno|d[ae] (?:manha|tarde|noite))|^entrenamiento (?:matutino|vespertino|nocturno|(?:de|por) la (?:manana|tarde|noche))|^(?:утренняя|дневная|вечерняя) тренировка/;

export interface RepeatedWorkout {
  /** The index of the latest workout with the name. */
  workoutIndex: number;
  workoutCount: number;
}

/** workouts is oldest first. Returns the names that were used last, latest first. */
export function findRepeatedWorkouts(workouts: Workout[]): RepeatedWorkout[] {
  const repeatsByName = new Map<string, RepeatedWorkout>();
  workouts.forEach(({ name }, workoutIndex) => {
    const key = normalizeText(name);
    if (key === '' || DEFAULT_NAME.test(key)) return;
    const workoutCount = (repeatsByName.get(key)?.workoutCount ?? 0) + 1;
    repeatsByName.set(key, { workoutIndex, workoutCount });
  });
  return [...repeatsByName.values()]
    .filter(({ workoutCount }) => workoutCount >= MIN_REPEAT_COUNT)
    .sort((first, second) => second.workoutIndex - first.workoutIndex)
    .slice(0, MAX_ROUTINE_COUNT);
}

import { TRANSLATED_NAMES } from './builtIn/translatedNames';
import { BUILT_IN_EXERCISES, getAliases } from './builtInExercises';
import type { Exercise } from './exercise';
import { getCanonicalWords, normalizeName } from './nameWords';

/**
 * Equal for names with the same words in any order, such as "Squat (Barbell)" and "Barbell
 * Squats". Every word counts, so "Pull Up (Assisted)" and "Pull Up" have different keys.
 */
function getMatchKey(name: string): string {
  const text = normalizeName(name)
    .replace(/\beach side\b/, '')
    .replace(/\bplate loaded\b/, 'machine')
    // The order of "low to high" is its meaning, so it becomes one word.
    .replace(/\b(low|high|up|down) to (low|high|up|down)\b/, '$1>$2');
  return [...new Set(getCanonicalWords(text))].sort().join(' ');
}

/** Every key that matches `exercise`: each of its names, alone and with its equipment. */
export function listMatchKeys(exercise: Exercise): string[] {
  const { id, name, equipment } = exercise;
  // A bodyweight exercise stores added weight, so its weighted form is the same exercise.
  const suffixes = equipment === 'bodyweight' ? ['', equipment, 'weighted'] : ['', equipment];
  const names = [name, ...getAliases(id)].flatMap((alias) =>
    suffixes.map((suffix) => `${alias} ${suffix}`),
  );
  return [...new Set([...names, ...(TRANSLATED_NAMES[id] ?? [])].map(getMatchKey))];
}

// Built on first use, to keep it out of the launch.
let exercisesByKey: Map<string, Exercise> | undefined;

/** The built-in exercise that has exactly this name or alias; null when there is none. */
export function matchExerciseName(name: string): Exercise | null {
  exercisesByKey ??= new Map(
    BUILT_IN_EXERCISES.flatMap((exercise) =>
      listMatchKeys(exercise).map((key) => [key, exercise] as const),
    ),
  );
  return exercisesByKey.get(getMatchKey(name)) ?? null;
}

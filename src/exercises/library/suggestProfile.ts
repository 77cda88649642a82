import type { ProfileId } from '../identifiers';
import { BASE_PROFILE_IDS } from '../profiles/catalog';
import { getProfileExercise } from './builtInExercises';
import type { Exercise } from './exercise';
import { getCanonicalWords, normalizeName } from './nameWords';

const WEIGHTS = { word: 3, area: 2, equipment: 1 };

function getWords(name: string): string[] {
  return getCanonicalWords(normalizeName(name));
}

/**
 * The profile of the most similar filmable exercise. Its name must end in a word of `name`, as
 * "Back squat" does for "Safety bar squat"; a shared area alone does not make two movements alike.
 */
export function suggestProfile({
  name,
  area,
  equipment,
}: Pick<Exercise, 'name' | 'area' | 'equipment'>): ProfileId | null {
  const words = getWords(name);
  const candidates = BASE_PROFILE_IDS.flatMap((profileId) => {
    const exercise = getProfileExercise(profileId);
    const profileWords = getWords(exercise.name);
    const sharedWords = profileWords.filter((word) => words.includes(word));
    const isSameArea = exercise.area === area;
    const isSameMovement = sharedWords.at(-1) === profileWords.at(-1);
    // "Press" and "raise" name movements of several areas, so one shared word is not enough.
    if (!isSameMovement || !(isSameArea || sharedWords.length > 1)) return [];
    const score =
      WEIGHTS.word * sharedWords.length +
      (isSameArea ? WEIGHTS.area : 0) +
      (exercise.equipment === equipment ? WEIGHTS.equipment : 0);
    return [{ profileId, score }];
  });
  return candidates.sort((a, b) => b.score - a.score)[0]?.profileId ?? null;
}

import { getAliases } from './builtInExercises';
import { getBodyRegion, type Exercise, type ExerciseId } from './exercise';
import { BODY_AREA_LABELS } from './labels';
import { getCanonicalWords, normalizeName, splitWords } from './nameWords';

/** A shorter term is within one typo of too many words. */
const MIN_TYPO_TERM_LENGTH = 4;

/** The parts of a score. `recent` and `filmable` only order results whose words match equally well. */
const WEIGHTS = { nameWord: 16, keyword: 4, wholeWord: 8, recent: 2, filmable: 1 };

interface Posting {
  exercise: Exercise;
  /** False for a word of an alias, the area or the equipment. */
  isNameWord: boolean;
}

export interface SearchIndex {
  exercises: readonly Exercise[];
  words: readonly { word: string; postings: readonly Posting[] }[];
  /** By the canonical words of a whole name or alias, joined by spaces. */
  exercisesByPhrase: ReadonlyMap<string, Exercise>;
}

/** Includes the written and the joined spellings, which a term that is half typed can start. */
function listNameWords(name: string): string[] {
  const words = splitWords(name);
  const joinedPairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  return [...getCanonicalWords(name), ...words, ...joinedPairs];
}

export function createSearchIndex(exercises: readonly Exercise[]): SearchIndex {
  const postingsByWord = new Map<string, Posting[]>();
  const exercisesByPhrase = new Map<string, Exercise>();
  for (const exercise of exercises) {
    const { id, area, equipment } = exercise;
    const name = normalizeName(exercise.name);
    const aliases = getAliases(id).map(normalizeName);
    const labels = `${BODY_AREA_LABELS[area]} ${getBodyRegion(area)} ${equipment}`.toLowerCase();
    const nameWords = new Set(listNameWords(name));
    const keywords = [labels, ...aliases].flatMap((text) => [
      ...getCanonicalWords(text),
      ...splitWords(text),
    ]);
    for (const word of new Set([...nameWords, ...keywords])) {
      const postings = postingsByWord.get(word) ?? [];
      postings.push({ exercise, isNameWord: nameWords.has(word) });
      postingsByWord.set(word, postings);
    }
    for (const phrase of [name, ...aliases]) {
      exercisesByPhrase.set(getCanonicalWords(phrase).join(' '), exercise);
    }
  }
  const words = [...postingsByWord].map(([word, postings]) => ({ word, postings }));
  return { exercises, words, exercisesByPhrase };
}

/** Whether `word` starts with `term` after one wrong, extra, missing or transposed letter. */
function startsWithTypo(word: string, term: string): boolean {
  let index = 0;
  while (index < term.length && word[index] === term[index]) index++;
  const remainder = term.slice(index + 1);
  return (
    word.startsWith(remainder, index + 1) ||
    word.startsWith(remainder, index) ||
    word.startsWith(term.slice(index), index + 1) ||
    word.startsWith(`${term[index + 1]}${term[index]}${term.slice(index + 2)}`, index)
  );
}

/** The score of each exercise that has a word for `term`. A correctly spelled term has no typo. */
function scoreTerm({ words }: SearchIndex, term: string): Map<Exercise, number> {
  let matches = words.filter(({ word }) => word.startsWith(term));
  if (matches.length === 0 && term.length >= MIN_TYPO_TERM_LENGTH) {
    matches = words.filter(({ word }) => startsWithTypo(word, term));
  }
  const scores = new Map<Exercise, number>();
  for (const { word, postings } of matches) {
    for (const { exercise, isNameWord } of postings) {
      const score =
        (isNameWord ? WEIGHTS.nameWord : WEIGHTS.keyword) + (word === term ? WEIGHTS.wholeWord : 0);
      scores.set(exercise, Math.max(score, scores.get(exercise) ?? 0));
    }
  }
  return scores;
}

/**
 * The exercises that have a word starting with each word of `query`, best first: an exact name or
 * alias, matches in the name, then recent and filmable ones. Ties keep the order of the library.
 */
export function searchExercises(
  index: SearchIndex,
  query: string,
  recentIds: readonly ExerciseId[] = [],
): Exercise[] {
  const terms = getCanonicalWords(normalizeName(query));
  const exactMatch = index.exercisesByPhrase.get(terms.join(' '));
  const scoresByTerm = terms.map((term) => scoreTerm(index, term));
  return index.exercises
    .filter((exercise) => scoresByTerm.every((scores) => scores.has(exercise)))
    .map((exercise, position) => {
      const score =
        scoresByTerm.reduce((sum, scores) => sum + scores.get(exercise)!, 0) +
        (recentIds.includes(exercise.id) ? WEIGHTS.recent : 0) +
        (exercise.profileId === null ? 0 : WEIGHTS.filmable);
      return {
        exercise,
        position,
        score: exercise === exactMatch ? Number.MAX_SAFE_INTEGER : score,
      };
    })
    .sort((a, b) => b.score - a.score || a.position - b.position)
    .map(({ exercise }) => exercise);
}

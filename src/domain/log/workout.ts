import { differenceInCalendarDays } from 'date-fns';

import type { ExerciseId } from '@/exercises/library/exercise';
import { addLocalDays, toLocalDate } from '../localDate';
import { toWallClock } from '../timeZone';
import {
  createExercisePlan,
  getSessionEndMs,
  getSessionStartMs,
  MAX_IDLE_MARGIN_MS,
  type PlannedSet,
  type Session,
  type SessionExercise,
} from './session';
import { normalizeSupersets } from './supersets';
import { comparePositions, compareSetTimes, listExerciseIds, type WorkoutSet } from './workoutSet';

/** A workout is a session with its logged sets, in recording order. */
export interface Workout {
  session: Session;
  sets: WorkoutSet[];
}

/** A set entry is one row of an exercise's table. */
export type SetEntry = PlannedSet | WorkoutSet;

export function isLogged(entry: SetEntry): entry is WorkoutSet {
  return 'performedAtMs' in entry;
}

/** Returns session.exercises, followed by any other exercise that has a logged set. */
export function listSessionExercises({ session, sets }: Workout): SessionExercise[] {
  const listedIds = new Set(session.exercises.map(({ exerciseId }) => exerciseId));
  const unlistedExercises = listExerciseIds(sets)
    .filter((exerciseId) => !listedIds.has(exerciseId))
    .map((exerciseId) => ({ ...createExercisePlan(exerciseId), plannedSets: [] }));
  return [...session.exercises, ...unlistedExercises];
}

/** Returns the exercise's logged sets and, while the session is open, its planned sets, in order. */
export function listSetEntries({ session, sets }: Workout, exerciseId: ExerciseId): SetEntry[] {
  const exercise = session.exercises.find((candidate) => candidate.exerciseId === exerciseId);
  const plannedSets = session.endedAtMs === null ? (exercise?.plannedSets ?? []) : [];
  const loggedSets = sets.filter((set) => set.exerciseId === exerciseId);
  return [...loggedSets, ...plannedSets].sort(comparePositions);
}

export function findSetEntry(
  workout: Workout,
  setId: string,
): { exerciseId: ExerciseId; entry: SetEntry } | null {
  for (const { exerciseId } of listSessionExercises(workout)) {
    const entry = listSetEntries(workout, exerciseId).find(({ id }) => id === setId);
    if (entry) return { exerciseId, entry };
  }
  return null;
}

export function updateSessionFields(workout: Workout, fields: Partial<Session>): Workout {
  return { ...workout, session: { ...workout.session, ...fields } };
}

export function setExercises(workout: Workout, exercises: SessionExercise[]): Workout {
  return updateSessionFields(workout, { exercises: normalizeSupersets(exercises) });
}

/** Appends the exercise first when the workout lacks it. */
export function updateExercise(
  workout: Workout,
  exerciseId: ExerciseId,
  getFields: (exercise: SessionExercise) => Partial<SessionExercise>,
): Workout {
  const exercises = listSessionExercises(workout);
  if (!exercises.some((exercise) => exercise.exerciseId === exerciseId)) {
    exercises.push({ ...createExercisePlan(exerciseId), plannedSets: [] });
  }
  return setExercises(
    workout,
    exercises.map((exercise) =>
      exercise.exerciseId === exerciseId ? { ...exercise, ...getFields(exercise) } : exercise,
    ),
  );
}

/** Removes the exercises without a logged set, and all planned sets. */
export function dropPlannedSets(workout: Workout): Workout {
  const loggedIds = listExerciseIds(workout.sets);
  const exercises = listSessionExercises(workout)
    .filter(({ exerciseId }) => loggedIds.includes(exerciseId))
    .map((exercise) => ({ ...exercise, plannedSets: [] }));
  return setExercises(workout, exercises);
}

function settleStart(session: Session, firstSet: WorkoutSet, previous?: WorkoutSet): Session {
  const { performedAtMs } = firstSet;
  if (previous?.id === firstSet.id) return session;
  // The date moves by a day count, since the time zone may have changed since it was stored.
  const localDate = previous
    ? addLocalDays(
        session.localDate,
        differenceInCalendarDays(toWallClock(performedAtMs), toWallClock(previous.performedAtMs)),
      )
    : toLocalDate(performedAtMs);
  return {
    ...session,
    localDate,
    startedAtMs: getSessionStartMs(performedAtMs, session.startedAtMs),
  };
}

function settleEnd(session: Session, lastSetAtMs: number): Session {
  const { endedAtMs, lastSetAtMs: previousLastSetAtMs } = session;
  if (lastSetAtMs === previousLastSetAtMs) return session;
  if (endedAtMs === null) return { ...session, lastSetAtMs };
  // An imported or edited duration can end long after the last set, whose time is then nominal.
  const isDurationStated = endedAtMs - (previousLastSetAtMs ?? endedAtMs) > MAX_IDLE_MARGIN_MS;
  return {
    ...session,
    lastSetAtMs,
    endedAtMs: isDurationStated
      ? Math.max(endedAtMs, lastSetAtMs)
      : getSessionEndMs(lastSetAtMs, endedAtMs),
  };
}

/** Updates the date, start, end and rest timer of a workout whose sets were previousSets. */
export function settleWorkout(workout: Workout, previousSets: WorkoutSet[]): Workout {
  const sets = [...workout.sets].sort(compareSetTimes);
  const [firstSet] = sets;
  const lastSet = sets.at(-1);
  let { session } = workout;
  if (session.restTimer && !sets.some(({ id }) => id === session.restTimer?.setId)) {
    session = { ...session, restTimer: null };
  }
  if (!firstSet || !lastSet) return { session: { ...session, lastSetAtMs: null }, sets };
  session = settleEnd(settleStart(session, firstSet, previousSets[0]), lastSet.performedAtMs);
  const { localDate } = session;
  return {
    session,
    sets: sets.map((set) => (set.localDate === localDate ? set : { ...set, localDate })),
  };
}

/** Moves an ended workout. Its sets keep their order and their share of its duration. */
export function rescheduleWorkout(
  { session, sets }: Workout,
  { startedAtMs, durationMs }: { startedAtMs: number; durationMs: number },
): Workout {
  const localDate = toLocalDate(startedAtMs);
  const previousEndMs = session.endedAtMs ?? session.lastSetAtMs ?? session.startedAtMs;
  const scale = durationMs / Math.max(1, previousEndMs - session.startedAtMs);
  let lastSetAtMs = startedAtMs - 1;
  const movedSets = sets.map((set, index) => {
    // The first set takes the start, so that it stays on localDate.
    const offsetMs = index === 0 ? 0 : (set.performedAtMs - session.startedAtMs) * scale;
    lastSetAtMs = Math.max(lastSetAtMs + 1, startedAtMs + Math.round(offsetMs));
    return { ...set, localDate, performedAtMs: lastSetAtMs };
  });
  const endedAtMs = Math.max(lastSetAtMs, startedAtMs + durationMs);
  return {
    session: { ...session, localDate, startedAtMs, lastSetAtMs, endedAtMs, restTimer: null },
    sets: movedSets,
  };
}

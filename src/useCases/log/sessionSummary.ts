import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getSessionDurationMs, type Session } from '@/domain/log/session';
import { omitWarmUps } from '@/domain/log/setValues';
import { dropPlannedSets } from '@/domain/log/workout';
import { getWorkoutName } from '@/domain/log/workoutView';
import type { Exercise } from '@/exercises/library/exercise';
import { loadWorkout } from './workoutStore';

export interface SessionSummary {
  session: Session;
  name: string;
  /** Counts the logged sets other than warm-ups. */
  setCount: number;
  /** Holds the exercises that have a logged set, in workout order. */
  exercises: Exercise[];
  /** Is 0 for a session that was added to a past day. */
  durationMs: number;
}

export async function summarizeSession(
  repositories: ReadRepositories,
  session: Session,
): Promise<SessionSummary> {
  const workout = dropPlannedSets(await loadWorkout(repositories, session));
  const exerciseIds = workout.session.exercises.map(({ exerciseId }) => exerciseId);
  const exercises = await repositories.exercises.listByIds(exerciseIds);
  return {
    session,
    name: getWorkoutName(session, exercises),
    setCount: omitWarmUps(workout.sets).length,
    exercises,
    durationMs: getSessionDurationMs(session),
  };
}

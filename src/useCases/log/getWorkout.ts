import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { pickExercisePlan, type Session } from '@/domain/log/session';
import { findNextSetId } from '@/domain/log/setOrder';
import { omitWarmUps } from '@/domain/log/setValues';
import { dropPlannedSets, listSessionExercises, listSetEntries } from '@/domain/log/workout';
import { createWorkoutRows, getWorkoutName, type WorkoutView } from '@/domain/log/workoutView';
import type { Services } from '@/services/services';
import { listLastSets, loadWorkout } from './workoutStore';

/** Only the active session shows planned sets and last time's values. */
export async function readWorkoutView(
  repositories: ReadRepositories,
  session: Session,
  { isActive, nowMs }: { isActive: boolean; nowMs: number },
): Promise<WorkoutView> {
  const storedWorkout = await loadWorkout(repositories, session);
  const workout = isActive ? storedWorkout : dropPlannedSets(storedWorkout);
  const recordEntries = await repositories.records.listBySessions([session.id]);
  const exercises = await Promise.all(
    listSessionExercises(workout).map(async (plan) => {
      const { exerciseId } = plan;
      const lastSets = isActive
        ? await listLastSets(repositories, exerciseId, { sessionId: session.id, nowMs })
        : [];
      return {
        ...pickExercisePlan(plan),
        exercise: await repositories.exercises.get(exerciseId),
        rows: createWorkoutRows(listSetEntries(workout, exerciseId), recordEntries, lastSets),
      };
    }),
  );
  const loggedSetCount = omitWarmUps(workout.sets).length;
  return {
    session,
    name: getWorkoutName(
      session,
      exercises.map(({ exercise }) => exercise),
    ),
    exercises,
    nextSetId: findNextSetId(workout),
    loggedSetCount,
    plannedSetCount: omitWarmUps(exercises.flatMap(({ rows }) => rows)).length - loggedSetCount,
  };
}

export function getActiveWorkout({ clock, database }: Services): Promise<WorkoutView | null> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const session = await repositories.sessions.findActive(nowMs);
    return session && readWorkoutView(repositories, session, { isActive: true, nowMs });
  });
}

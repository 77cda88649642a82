import type { Session } from '@/domain/session';
import { listExerciseIds, type WorkoutSet } from '@/domain/workoutSet';
import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { listLastSets } from './workoutStore';

export interface SessionExercise {
  exerciseId: ProfileId;
  sets: WorkoutSet[];
  /** Holds the exercise's sets in the last session that had it. */
  previousSets: WorkoutSet[];
  /** Is the angle of the exercise's latest filmed set in this session. */
  cameraAngle: CameraAngle | null;
}

export interface ActiveSession {
  session: Session;
  setCount: number;
  /** Exercises are in order of their first set. */
  exercises: SessionExercise[];
  lastSet: WorkoutSet | null;
}

export function getActiveSession({ database, clock }: Services): Promise<ActiveSession | null> {
  return database.read(async (repositories) => {
    const session = await repositories.sessions.findActive(clock.getNowMs());
    if (!session) return null;
    const sessionSets = await repositories.sets.listBySessions([session.id]);
    const exercises = await Promise.all(
      listExerciseIds(sessionSets).map(async (exerciseId) => {
        const sets = sessionSets.filter((set) => set.exerciseId === exerciseId);
        return {
          exerciseId: exerciseId as ProfileId,
          sets,
          previousSets: await listLastSets(repositories, exerciseId, {
            sessionId: session.id,
            nowMs: clock.getNowMs(),
          }),
          cameraAngle: sets.findLast((set) => set.cameraAngle !== null)?.cameraAngle ?? null,
        };
      }),
    );
    return {
      session,
      setCount: sessionSets.length,
      exercises,
      lastSet: sessionSets.at(-1) ?? null,
    };
  });
}

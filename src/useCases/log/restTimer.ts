import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getRestDurationSec } from '@/domain/log/setOrder';
import { updateSessionFields, type Workout } from '@/domain/log/workout';
import type { WorkoutSet } from '@/domain/log/workoutSet';

/** Starts the rest that follows set, which workout already holds. A set saved late starts none. */
export async function startRestTimer(
  repositories: ReadRepositories,
  workout: Workout,
  set: WorkoutSet,
  { startedAtMs, nowMs }: { startedAtMs: number; nowMs: number },
): Promise<Workout> {
  const isLatest = workout.sets.every(({ performedAtMs }) => performedAtMs <= set.performedAtMs);
  if (workout.session.endedAtMs !== null || !isLatest) return workout;
  const { restDurationSec } = await repositories.state.getSettings();
  const durationMs = getRestDurationSec(workout, set, restDurationSec) * 1000;
  const endsAtMs = startedAtMs + durationMs;
  const isRunning = durationMs > 0 && endsAtMs > nowMs;
  return updateSessionFields(workout, {
    restTimer: isRunning ? { setId: set.id, startedAtMs, endsAtMs } : null,
  });
}

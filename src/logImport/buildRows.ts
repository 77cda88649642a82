import { toLocalDate } from '@/domain/localDate';
import { createSession, type Session, type SessionExercise } from '@/domain/log/session';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import { normalizeSupersets } from '@/domain/log/supersets';
import { createLoggedSet, type WorkoutSet } from '@/domain/log/workoutSet';
import { MAX_REST_DURATION_SEC } from '@/domain/settings';
import type { ExerciseId } from '@/exercises/library/exercise';
import { getSetIdPrefix } from './importIds';
import type { WorkoutPlan } from './planWorkouts';

/** Orders a set that a later export inserts between two stored ones. */
const INSERTED_POSITION_STEP = 0.001;

/** Several names of the file can be one exercise, which a session lists once. */
export function buildSessionExercises({ workout, sets }: WorkoutPlan): SessionExercise[] {
  const exerciseIds = new Map(sets.map(({ source, exerciseId }) => [source, exerciseId]));
  const exercises = new Map<ExerciseId, SessionExercise>();
  for (const { exercise, note, supersetId, restDurationSec: restSec } of workout.entries) {
    const exerciseId = exerciseIds.get(exercise)!;
    const earlier = exercises.get(exerciseId);
    exercises.set(exerciseId, {
      exerciseId,
      note: [earlier?.note, note].filter(Boolean).join('\n').slice(0, MAX_NOTE_LENGTH),
      restDurationSec:
        restSec !== null && restSec >= 0 && restSec <= MAX_REST_DURATION_SEC
          ? Math.round(restSec)
          : null,
      supersetId: earlier?.supersetId ?? supersetId,
      plannedSets: [],
    });
  }
  return normalizeSupersets([...exercises.values()]);
}

/** No export times its sets, so they are spread over the workout, or a millisecond apart. */
function getSetTimeMs({ workout, sets }: WorkoutPlan, startedAtMs: number, index: number): number {
  return startedAtMs + index * Math.max(1, Math.floor((workout.durationMs ?? 0) / sets.length));
}

export function buildSession(plan: WorkoutPlan, importId: string, nowMs: number): Session {
  const { workout, sessionId, sets } = plan;
  const session = createSession(sessionId, workout.startedAtMs);
  // A workout of today that has no time must not start later today.
  const isUntimedToday = !workout.hasTime && toLocalDate(nowMs) === workout.localDate;
  const startedAtMs = isUntimedToday ? Math.min(workout.startedAtMs, nowMs) : workout.startedAtMs;
  const lastSetAtMs = getSetTimeMs(plan, startedAtMs, sets.length - 1);
  return {
    ...session,
    name: workout.name.slice(0, MAX_NAME_LENGTH),
    note: workout.note.slice(0, MAX_NOTE_LENGTH),
    exercises: buildSessionExercises(plan),
    startedAtMs,
    lastSetAtMs,
    endedAtMs: Math.max(lastSetAtMs, startedAtMs + (workout.durationMs ?? 0)),
    importId,
  };
}

/** Returns the sets that the log lacks. Those of a stored session take the time of its last set. */
export function buildNewSets(plan: WorkoutPlan, session: Session, importId: string): WorkoutSet[] {
  const usedIds = new Set(plan.stored?.sets.map(({ id }) => id));
  const nextOrdinals = new Map<string, number>();
  const lastPositions = new Map<ExerciseId, number>();

  function createSetId(prefix: string): string {
    let ordinal = nextOrdinals.get(prefix) ?? 0;
    while (usedIds.has(prefix + ordinal)) ordinal++;
    nextOrdinals.set(prefix, ordinal + 1);
    return prefix + ordinal;
  }

  return plan.sets.flatMap(({ source, exerciseId, fields, storedSet }, index) => {
    const step = plan.stored ? INSERTED_POSITION_STEP : 1;
    const position = storedSet?.position ?? (lastPositions.get(exerciseId) ?? -1) + step;
    lastPositions.set(exerciseId, position);
    if (storedSet) return [];
    return createLoggedSet({
      ...fields,
      id: createSetId(getSetIdPrefix(session.id, source)),
      sessionId: session.id,
      exerciseId,
      position,
      localDate: session.localDate,
      performedAtMs: plan.stored
        ? (session.lastSetAtMs ?? session.startedAtMs)
        : getSetTimeMs(plan, session.startedAtMs, index),
      importId,
    });
  });
}

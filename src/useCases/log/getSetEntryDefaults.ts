import { toLocalDate } from '@/domain/localDate';
import { filterSameGroup } from '@/domain/log/prefill';
import { getFutureCutoffMs, type PlannedSet } from '@/domain/log/session';
import { findNextPlannedSet } from '@/domain/log/setOrder';
import { BLANK_SET_FIELDS } from '@/domain/log/setValues';
import { isLogged, listSetEntries } from '@/domain/log/workout';
import { compareSetTimes, type WorkoutSet } from '@/domain/log/workoutSet';
import type { CameraAngle } from '@/exercises/identifiers';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { assignSession, type SetTiming } from './assignSession';

const FILMED_STATUSES = ['pending', 'analysed', 'failed'] as const;

export interface SetEntryDefaults {
  /** Is the number that the new set will have, from 1. */
  setNumber: number;
  /** Is the planned set that the new set will fill. */
  plannedSet: PlannedSet | null;
  /** Is the set before the new one in this session, or else lastTimeSet. */
  previousSet: WorkoutSet | null;
  /** Is the set with the same number in the previous session, or else that session's last. */
  lastTimeSet: WorkoutSet | null;
}

export function findExercise(
  { database }: Services,
  { exerciseId }: { exerciseId: ExerciseId },
): Promise<Exercise | null> {
  return database.read(({ exercises }) => exercises.find(exerciseId));
}

export function getSetEntryDefaults(
  { database, clock }: Services,
  { exerciseId, ...timing }: SetTiming & { exerciseId: ExerciseId },
): Promise<SetEntryDefaults> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const activeSession = await repositories.sessions.findActive(nowMs);
    const context = { activeSession, nowMs, newSessionId: database.createId() };
    const { workout, performedAtMs } = await assignSession(repositories, timing, context);
    const plannedSet = findNextPlannedSet(workout, exerciseId, performedAtMs);
    const newSet = plannedSet ?? BLANK_SET_FIELDS;
    const earlierEntries = filterSameGroup(listSetEntries(workout, exerciseId), newSet).filter(
      (entry) =>
        plannedSet
          ? entry.position < plannedSet.position
          : isLogged(entry) && entry.performedAtMs < performedAtMs,
    );
    const isPastDay = workout.session.localDate < toLocalDate(nowMs);
    const previousSessionSets = await repositories.sets.listFromPreviousSession(exerciseId, {
      sessionId: workout.session.id,
      untilMs: isPastDay ? performedAtMs : getFutureCutoffMs(nowMs),
    });
    const lastSets = filterSameGroup(previousSessionSets, newSet);
    const lastTimeSet = lastSets[earlierEntries.length] ?? lastSets.at(-1) ?? null;
    return {
      setNumber: earlierEntries.length + 1,
      plannedSet,
      previousSet: earlierEntries.findLast(isLogged) ?? lastTimeSet,
      lastTimeSet,
    };
  });
}

export function getLatestSet(
  { clock, database }: Services,
  { exerciseId }: { exerciseId: ExerciseId },
): Promise<WorkoutSet | null> {
  const untilMs = getFutureCutoffMs(clock.getNowMs());
  return database.read(({ sets }) => sets.findLatest(exerciseId, { untilMs }));
}

/** Returns the angle of the exercise's latest filmed set, whatever was logged since. */
export function getLastCameraAngle(
  { clock, database }: Services,
  { exerciseId }: { exerciseId: ExerciseId },
): Promise<CameraAngle | null> {
  const untilMs = getFutureCutoffMs(clock.getNowMs());
  return database.read(async ({ sets }) => {
    const latestSets = await Promise.all(
      FILMED_STATUSES.map((status) => sets.findLatestByStatus(exerciseId, status, untilMs)),
    );
    const filmedSets = latestSets.filter((set) => set !== null).sort(compareSetTimes);
    return filmedSets.at(-1)?.cameraAngle ?? null;
  });
}

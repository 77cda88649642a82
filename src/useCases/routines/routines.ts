import type { ReadRepositories, Repositories } from '@/database/repositories/createRepositories';
import type { LocalDate } from '@/domain/localDate';
import {
  pickRoutineSet,
  routineContentSchema,
  toRoutineExercises,
  type Routine,
} from '@/domain/log/routine';
import { getFutureCutoffMs, getSessionDurationMs, pickExercisePlan } from '@/domain/log/session';
import { omitWarmUps } from '@/domain/log/setValues';
import { normalizeSupersets } from '@/domain/log/supersets';
import type { Exercise } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { getModificationMs } from '../log/workoutStore';

export interface RoutineSummary {
  routine: Routine;
  /** Is in the order of routine.exercises. */
  exercises: Exercise[];
  /** Omits warm-ups. */
  setCount: number;
  /** The three last fields are null until the routine has been done. */
  lastDoneAtMs: number | null;
  lastDate: LocalDate | null;
  lastDurationMs: number | null;
}

type RoutineInput = Pick<Routine, 'name' | 'exercises'> & { id?: string };

export async function summarizeRoutines(
  repositories: ReadRepositories,
  nowMs: number,
): Promise<RoutineSummary[]> {
  const routines = await repositories.routines.listAll();
  return Promise.all(
    routines.map(async (routine) => {
      const untilMs = getFutureCutoffMs(nowMs);
      const session = await repositories.sessions.findLatestByRoutine(routine, untilMs);
      const exerciseIds = routine.exercises.map(({ exerciseId }) => exerciseId);
      return {
        routine,
        exercises: await repositories.exercises.listByIds(exerciseIds),
        setCount: omitWarmUps(routine.exercises.flatMap(({ sets }) => sets)).length,
        lastDoneAtMs: session?.startedAtMs ?? null,
        lastDate: session?.localDate ?? null,
        lastDurationMs: session && getSessionDurationMs(session),
      };
    }),
  );
}

export function listRoutines({ clock, database }: Services): Promise<RoutineSummary[]> {
  return database.read((repositories) => summarizeRoutines(repositories, clock.getNowMs()));
}

export function getRoutine(
  { database }: Services,
  { routineId }: { routineId: string },
): Promise<Routine | null> {
  return database.read(({ routines }) => routines.find(routineId));
}

async function storeRoutine(
  { clock, database }: Services,
  { routines }: Repositories,
  { id, name, exercises }: RoutineInput,
): Promise<Routine> {
  if (new Set(exercises.map(({ exerciseId }) => exerciseId)).size < exercises.length) {
    throw new Error('exercises repeats an exerciseId; expected each at most once.');
  }
  const content = routineContentSchema.assert({
    name: name.trim(),
    exercises: normalizeSupersets(exercises).map((exercise) => ({
      ...pickExercisePlan(exercise),
      sets: exercise.sets.map(pickRoutineSet),
    })),
  });
  const nowMs = clock.getNowMs();
  const storedRoutine = id === undefined ? null : await routines.find(id);
  if (storedRoutine) {
    const fields = { ...content, modifiedAtMs: getModificationMs(storedRoutine, nowMs) };
    routines.update(storedRoutine, fields);
    return { ...storedRoutine, ...fields };
  }
  const routine = { ...content, id: database.createId(), modifiedAtMs: nowMs, importId: null };
  routines.insert(routine);
  return routine;
}

/** Updates the routine of id, or creates one. */
export function saveRoutine(services: Services, input: RoutineInput): Promise<Routine> {
  return services.database.write((repositories) => storeRoutine(services, repositories, input));
}

/** The sessions that were started from it stay. */
export function deleteRoutine(
  { database }: Services,
  { routineId }: { routineId: string },
): Promise<void> {
  return database.write(async ({ routines }) => routines.delete(routineId));
}

/** Saves a session's logged structure over routineId, or as a new routine. */
export function saveSessionAsRoutine(
  services: Services,
  { sessionId, name, routineId }: { sessionId: string; name: string; routineId?: string },
): Promise<Routine> {
  return services.database.write(async (repositories) => {
    const session = await repositories.sessions.find(sessionId);
    if (!session) throw new Error('sessionId names no stored session.');
    const sets = await repositories.sets.listBySessions([sessionId]);
    const exercises = toRoutineExercises(session, sets);
    const routine = await storeRoutine(services, repositories, { id: routineId, name, exercises });
    // The session then counts as the routine's last time, so the routine is not up next.
    repositories.sessions.update(session, {
      name: session.name || routine.name,
      routineId: routine.id,
      modifiedAtMs: getModificationMs(session, services.clock.getNowMs()),
    });
    return routine;
  });
}

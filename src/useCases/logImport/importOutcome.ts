import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { addLocalDays, getWeekStart, toLocalDate, type LocalDate } from '@/domain/localDate';
import { toRoutineExercises, type Routine } from '@/domain/log/routine';
import { computeStreak, type WeekTally } from '@/domain/progress/streak';
import type { Exercise } from '@/exercises/library/exercise';
import { normalizeText } from '@/logImport/parsing/normalizeText';
import type { Services } from '@/services/services';
import type { ImportResult } from './importLog';

/** A routine that was not done this close to the file's last workout is offered unticked. */
const CURRENT_ROUTINE_DAY_COUNT = 90;
const MIN_WEEK_START: LocalDate = '1969-12-29';

export interface RoutineOffer {
  routine: Routine;
  firstExercise: Exercise;
  workoutCount: number;
  isCurrent: boolean;
}

export interface ImportOutcome {
  /** The log's weeks over the file's dates. A week without a session is absent. */
  weeks: WeekTally[];
  streakWeekCount: number;
  bestStreakWeekCount: number;
  routineOffers: RoutineOffer[];
}

async function listRoutineOffers(
  repositories: ReadRepositories,
  { record, repeatedWorkouts, lastDate }: ImportResult,
): Promise<RoutineOffer[]> {
  const routines = await repositories.routines.listAll();
  const offers: RoutineOffer[] = [];
  for (const { sessionId, workoutCount } of repeatedWorkouts) {
    const session = await repositories.sessions.find(sessionId);
    if (!session?.name) continue;
    const id = `${sessionId}_routine`;
    const key = normalizeText(session.name);
    if (routines.some((routine) => routine.id === id || normalizeText(routine.name) === key))
      continue;
    const sets = await repositories.sets.listBySessions([sessionId]);
    const exercises = toRoutineExercises(session, sets);
    if (!exercises[0]) continue;
    offers.push({
      routine: {
        id,
        name: session.name,
        exercises,
        modifiedAtMs: session.startedAtMs,
        importId: record.id,
      },
      firstExercise: await repositories.exercises.get(exercises[0].exerciseId),
      workoutCount,
      isCurrent: session.localDate >= addLocalDays(lastDate, -CURRENT_ROUTINE_DAY_COUNT),
    });
  }
  return offers.sort(
    (first, second) =>
      Number(second.isCurrent) - Number(first.isCurrent) ||
      second.workoutCount - first.workoutCount,
  );
}

/** Does nothing when the routine is already as isKept says. */
export function setRoutineKept(
  { database }: Services,
  routine: Routine,
  isKept: boolean,
): Promise<void> {
  return database.write(async ({ routines }) => {
    if (!isKept) routines.delete(routine.id);
    else if (!(await routines.find(routine.id))) routines.insert(routine);
  });
}

/** Keeps the current routines at once, so that they stay however the lifter leaves the screen. */
export function completeImport(
  { clock, database }: Services,
  result: ImportResult,
): Promise<ImportOutcome> {
  return database.write(async (repositories) => {
    const routineOffers = await listRoutineOffers(repositories, result);
    for (const { routine, isCurrent } of routineOffers)
      if (isCurrent) repositories.routines.insert(routine);
    const allWeeks = await repositories.weeks.listByDateRange(MIN_WEEK_START);
    const firstWeek = getWeekStart(result.firstDate);
    return {
      weeks: allWeeks.filter(
        ({ weekStart }) => weekStart >= firstWeek && weekStart <= result.lastDate,
      ),
      streakWeekCount: computeStreak(allWeeks, toLocalDate(clock.getNowMs())),
      bestStreakWeekCount: allWeeks.reduce((best, { runLength }) => Math.max(best, runLength), 0),
      routineOffers,
    };
  });
}

import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { addLocalDays, getWeekStart, toLocalDate, type LocalDate } from '@/domain/localDate';
import { toRoutineExercises, type Routine } from '@/domain/routine';
import { computeStreak, type WeekTally } from '@/domain/streak';
import type { Exercise } from '@/exercises/library/exercise';
import { normalizeText } from '@/logImport/parsing/normalizeText';
import type { Services } from '@/services/services';
import type { ImportResult } from './importLog';

/** A routine that was not done this close to the file's last workout is offered unticked. */
const CURRENT_ROUTINE_DAY_COUNT = 90;

export interface RoutineOffer {
  routine: Routine;
  firstExercise: Exercise;
  workoutCount: number;
  isCurrent: boolean;
}

export interface ImportOutcome {
  /** The log's weeks from that of firstDate to that of lastDate. A week without a session is absent. */
  weeks: WeekTally[];
  streakWeekCount: number;
  bestStreakWeekCount: number;
  routineOffers: RoutineOffer[];
}

interface OutcomeRequest extends ImportResult {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

async function listRoutineOffers(
  repositories: ReadRepositories,
  { record, repeatedWorkouts, lastDate }: OutcomeRequest,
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

export function getImportOutcome(
  { clock, database }: Services,
  request: OutcomeRequest,
): Promise<ImportOutcome> {
  return database.read(async (repositories) => {
    const today = toLocalDate(clock.getNowMs());
    const allWeeks = await repositories.weeks.listByDateRange('1970-01-01');
    const firstWeek = getWeekStart(request.firstDate);
    return {
      weeks: allWeeks.filter(
        ({ weekStart }) => weekStart >= firstWeek && weekStart <= request.lastDate,
      ),
      streakWeekCount: computeStreak(allWeeks, today),
      bestStreakWeekCount: allWeeks.reduce((best, { runLength }) => Math.max(best, runLength), 0),
      routineOffers: await listRoutineOffers(repositories, request),
    };
  });
}

/** Does nothing for a routine that is stored. */
export function keepRoutines({ database }: Services, routines: Routine[]): Promise<void> {
  return database.write(async (repositories) => {
    for (const routine of routines) {
      if (!(await repositories.routines.find(routine.id))) repositories.routines.insert(routine);
    }
  });
}

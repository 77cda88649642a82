import { yieldToEventLoop } from '@/concurrency/yieldToEventLoop';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { Workout as StoredWorkout } from '@/domain/log/workout';
import { listSessionIds } from '@/logImport/importIds';
import { planWorkouts, type PlanContext, type WorkoutPlan } from '@/logImport/planWorkouts';
import type { ResolvedLog, Workout } from '@/logImport/resolveLog';
import { throwIfCancelled, type TransferOptions } from '../transfer/transferError';
import type { ExerciseMatch } from './resolveMatches';

/** A batch stays below the 1,000 operations at which WatermelonDB rebuilds indexes. */
const PAGE_SET_COUNT = 400;

type PageItem = { workout: Workout; sessionId: string };

/** A page holds whole dates, so that no two pages can claim a stored session by its date. */
function splitIntoPages({ source, workouts }: ResolvedLog): PageItem[][] {
  const sessionIds = listSessionIds(source, workouts);
  const pages: PageItem[][] = [];
  let setCount = Infinity;
  workouts.forEach((workout, index) => {
    if (setCount >= PAGE_SET_COUNT && workout.localDate !== workouts[index - 1]?.localDate) {
      pages.push([]);
      setCount = 0;
    }
    pages.at(-1)!.push({ workout, sessionId: sessionIds[index]! });
    for (const { sets } of workout.entries) setCount += sets.length;
  });
  return pages;
}

async function listStoredWorkouts(
  { sessions, sets }: ReadRepositories,
  page: PageItem[],
  fileSessionIds: Set<string>,
): Promise<StoredWorkout[]> {
  const dates = new Set(page.map(({ workout }) => workout.localDate));
  const inRange = await sessions.listByDateRange([...dates][0]!, [...dates].at(-1)!);
  const storedSessions = [
    ...(await sessions.listByIds(page.map(({ sessionId }) => sessionId))),
    // A session with an id from this file belongs to that workout, on whichever date it is now.
    ...inRange.filter(({ id, localDate }) => dates.has(localDate) && !fileSessionIds.has(id)),
  ];
  const workouts = new Map<string, StoredWorkout>(
    storedSessions.map((session) => [session.id, { session, sets: [] }]),
  );
  for (const set of await sets.listBySessions([...workouts.keys()])) {
    workouts.get(set.sessionId)?.sets.push(set);
  }
  return [...workouts.values()];
}

/** Compares the file with the log a page at a time, oldest first. */
export async function forEachPlanPage(
  repositories: ReadRepositories,
  { log, matches }: { log: ResolvedLog; matches: ExerciseMatch[] },
  onPage: (plans: WorkoutPlan[]) => Promise<void>,
  { onProgress, signal }: TransferOptions,
): Promise<void> {
  const exercises = new Map(matches.map(({ source, exercise }) => [source, exercise]));
  const context: PlanContext = {
    defaultUnits: log.defaultUnits,
    getExercise: (source) => exercises.get(source)!,
  };
  const pages = splitIntoPages(log);
  const fileSessionIds = new Set(pages.flat().map(({ sessionId }) => sessionId));
  for (const [pageIndex, page] of pages.entries()) {
    await yieldToEventLoop();
    throwIfCancelled(signal);
    const storedWorkouts = await listStoredWorkouts(repositories, page, fileSessionIds);
    await onPage(planWorkouts(page, storedWorkouts, context));
    onProgress?.((pageIndex + 1) / pages.length);
  }
  throwIfCancelled(signal);
}

import type { Repositories } from '@/database/repositories/createRepositories';
import type { ImportRecord } from '@/domain/importRecord';
import type { LocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/log/session';
import { listSessionExercises } from '@/domain/log/workout';
import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import type { ExerciseId } from '@/exercises/library/exercise';
import { buildNewSets, buildSession, buildSessionExercises } from '@/logImport/buildRows';
import { findRepeatedWorkouts } from '@/logImport/findRepeatedWorkouts';
import { countNewSets, type WorkoutPlan } from '@/logImport/planWorkouts';
import { listOpenQuestions } from '@/logImport/resolveLog';
import type { Services } from '@/services/services';
import { assertFreeSpace } from '../transfer/assertFreeSpace';
import { scaleProgress, type TransferOptions } from '../transfer/transferError';
import { forEachPlanPage } from './forEachPlanPage';
import type { ImportReview } from './reviewImport';

/** A set takes about 600 bytes with its indexes and its share of a session. */
const REQUIRED_BYTES_PER_SET = 1000;
/** The rest of the progress stands for the last batch, which computes the records. */
const WRITE_FRACTION = 0.9;

export interface ImportResult {
  record: ImportRecord;
  /** The dates of the file's first and last workouts. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The latest session of each repeated name. */
  repeatedWorkouts: { sessionId: string; workoutCount: number }[];
}

/** Returns the fields that give a stored session the notes of the exercises that it gains. */
function getAddedExercises(plan: WorkoutPlan): Pick<Session, 'exercises'> | null {
  if (!plan.stored) return null;
  const exercises = listSessionExercises(plan.stored);
  const addedExercises = buildSessionExercises(plan)
    .filter(({ exerciseId }) => !exercises.some((stored) => stored.exerciseId === exerciseId))
    .filter(({ exerciseId }) =>
      plan.sets.some((set) => set.exerciseId === exerciseId && !set.storedSet),
    )
    .map((exercise) => ({ ...exercise, supersetId: null }));
  return addedExercises.length > 0 ? { exercises: [...exercises, ...addedExercises] } : null;
}

async function writeImport(
  repositories: Repositories,
  flushRows: () => Promise<void>,
  review: ImportReview,
  { record, ...options }: TransferOptions & { record: ImportRecord },
): Promise<ImportResult> {
  const { id: importId, importedAtMs } = record;
  const sessionIds: string[] = [];
  const usedExerciseIds = new Set<ExerciseId>();
  // A flush may hold only inserts, so updates wait for the last batch.
  const sessionUpdates: [Session, Partial<Session>][] = [];
  const counts = { workoutCount: 0, setCount: 0 };

  async function writePage(plans: WorkoutPlan[]): Promise<void> {
    for (const plan of plans) {
      sessionIds.push(plan.sessionId);
      if (countNewSets(plan) === 0) continue;
      const session = plan.stored?.session ?? buildSession(plan, importId, importedAtMs);
      const addedExercises = getAddedExercises(plan);
      if (addedExercises) sessionUpdates.push([session, addedExercises]);
      if (!plan.stored) {
        repositories.sessions.insert(session);
        counts.workoutCount++;
      }
      for (const set of buildNewSets(plan, session, importId)) {
        repositories.sets.insert(set);
        usedExerciseIds.add(set.exerciseId);
        counts.setCount++;
      }
    }
    await flushRows();
  }

  await forEachPlanPage(repositories, review, writePage, scaleProgress(options, 0, WRITE_FRACTION));
  for (const [session, fields] of sessionUpdates) repositories.sessions.update(session, fields);
  const changedMatches = { ...record.changedMatches };
  for (const { source, exercise, isNew } of review.matches) {
    // A match to a custom exercise is stored, so that a merge of that exercise can redirect it.
    const isStored = !isNew || usedExerciseIds.has(exercise.id);
    if (isStored && !findBuiltInExercise(exercise.id)) changedMatches[source.key] = exercise.id;
  }
  for (const { exercise, isNew } of review.matches) {
    if (!isNew || !usedExerciseIds.delete(exercise.id)) continue;
    // Time 0 lets an edit on any phone win a restore.
    repositories.exercises.insert({ ...exercise, modifiedAtMs: 0, importId });
  }
  const finalRecord = { ...record, ...counts, changedMatches };
  if (counts.setCount > 0) {
    await repositories.state.save('imports', [
      ...(await repositories.state.get('imports')),
      finalRecord,
    ]);
  }
  const repeatedWorkouts = findRepeatedWorkouts(review.log.workouts).map(
    ({ workoutIndex, workoutCount }) => ({ sessionId: sessionIds[workoutIndex]!, workoutCount }),
  );
  const { workouts } = review.log;
  const dates = {
    firstDate: workouts[0]?.localDate ?? '',
    lastDate: workouts.at(-1)?.localDate ?? '',
  };
  return { record: finalRecord, ...dates, repeatedWorkouts };
}

/** Adds the reviewed workouts and sets that the log lacks, all or none. It changes no stored set. */
export async function importLog(
  services: Services,
  review: ImportReview,
  options: TransferOptions = {},
): Promise<ImportResult> {
  const { clock, database } = services;
  const [openQuestion] = listOpenQuestions(review.log, review.answers);
  if (openQuestion)
    throw new Error(`answers.${openQuestion} is missing; the file does not state it.`);
  await assertFreeSpace(services, review.newSetCount * REQUIRED_BYTES_PER_SET);
  const record: ImportRecord = {
    id: database.createId(),
    source: review.log.source,
    importedAtMs: clock.getNowMs(),
    workoutCount: 0,
    setCount: 0,
    changedMatches: review.changedMatches,
  };
  return database.writeStaged((repositories, flushRows) =>
    writeImport(repositories, flushRows, review, { ...options, record }),
  );
}

import type { Repositories } from '@/database/repositories/createRepositories';
import type { ExercisePlan } from '@/domain/log/session';
import { getMergePositionOffset } from '@/domain/log/setEdits';
import { MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import { normalizeSupersets } from '@/domain/log/supersets';
import { compareSetTimes, type WorkoutSet } from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import { getModificationMs } from './workoutStore';

interface ExerciseMove {
  fromId: ExerciseId;
  toId: ExerciseId;
  nowMs: number;
}

/** Renames the plan of fromId, or joins it to the plan of toId when plans has both. */
function movePlan<Plan extends ExercisePlan>(
  plans: Plan[],
  { fromId, toId }: ExerciseMove,
  joinPlans: (target: Plan, source: Plan) => Plan,
): Plan[] {
  const source = plans.find(({ exerciseId }) => exerciseId === fromId);
  const target = plans.find(({ exerciseId }) => exerciseId === toId);
  if (!source) return plans;
  return normalizeSupersets(
    plans.flatMap((plan) => {
      if (plan === source) return target ? [] : [{ ...plan, exerciseId: toId }];
      if (plan !== target) return [plan];
      const note = [target.note, source.note].filter((text) => text !== '').join('\n');
      return [{ ...joinPlans(target, source), note: note.slice(0, MAX_NOTE_LENGTH) }];
    }),
  );
}

async function moveSets({ sessions, sets }: Repositories, move: ExerciseMove): Promise<void> {
  const { fromId, toId, nowMs } = move;
  const movedSets = await sets.listByExercise(fromId);
  const setsBySession = new Map<string, WorkoutSet[]>(
    movedSets.map(({ sessionId }) => [sessionId, []]),
  );
  const openSession = await sessions.findOpen();
  if (openSession) setsBySession.set(openSession.id, []);
  for (const set of [...movedSets, ...(await sets.listByExercise(toId))].sort(compareSetTimes)) {
    setsBySession.get(set.sessionId)?.push(set);
  }
  const offsets = new Map<string, number>();
  for (const session of await sessions.listByIds([...setsBySession.keys()])) {
    const workout = { session, sets: setsBySession.get(session.id) ?? [] };
    const offset = getMergePositionOffset(workout, move);
    offsets.set(session.id, offset);
    const exercises = movePlan(session.exercises, move, (target, source) => ({
      ...target,
      plannedSets: [
        ...target.plannedSets,
        ...source.plannedSets.map((set) => ({ ...set, position: set.position + offset })),
      ],
    }));
    if (exercises === session.exercises) continue;
    sessions.update(session, { exercises, modifiedAtMs: getModificationMs(session, nowMs) });
  }
  for (const set of movedSets) {
    sets.update(set, {
      exerciseId: toId,
      position: set.position + (offsets.get(set.sessionId) ?? 0),
      modifiedAtMs: getModificationMs(set, nowMs),
    });
  }
}

/** A later export of the same history then adds its sets to toId. */
async function moveImportMatches(
  { state }: Repositories,
  { fromId, toId }: ExerciseMove,
): Promise<void> {
  const imports = (await state.get('imports')).map((record) => {
    const matches = Object.entries(record.changedMatches).map(([key, exerciseId]) => [
      key,
      exerciseId === fromId ? toId : exerciseId,
    ]);
    return { ...record, changedMatches: Object.fromEntries(matches) };
  });
  if (imports.length > 0) await state.save('imports', imports);
}

/**
 * Gives toId every set, planned set, draft, routine entry and import match of fromId. Records
 * follow.
 */
export async function moveExerciseHistory(
  repositories: Repositories,
  move: ExerciseMove,
): Promise<void> {
  const { drafts, routines } = repositories;
  const { fromId, toId, nowMs } = move;
  await moveSets(repositories, move);
  await moveImportMatches(repositories, move);
  for (const routine of await routines.listAll()) {
    const exercises = movePlan(routine.exercises, move, (target, source) => ({
      ...target,
      sets: [...target.sets, ...source.sets],
    }));
    if (exercises === routine.exercises) continue;
    routines.update(routine, { exercises, modifiedAtMs: getModificationMs(routine, nowMs) });
  }
  for (const draft of await drafts.listAll()) {
    if (draft.exerciseId === fromId) drafts.update(draft, { exerciseId: toId });
  }
}

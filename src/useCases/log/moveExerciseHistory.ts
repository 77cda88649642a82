import type { Repositories } from '@/database/repositories/createRepositories';
import type { ExercisePlan } from '@/domain/session';
import { normalizeSupersets } from '@/domain/supersets';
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
      return [{ ...joinPlans(target, source), note }];
    }),
  );
}

/** Gives toId every set, planned set, draft and routine entry of fromId. Records follow. */
export async function moveExerciseHistory(
  { drafts, routines, sessions, sets }: Repositories,
  move: ExerciseMove,
): Promise<void> {
  const { fromId, toId, nowMs } = move;
  const movedSets = await sets.listByExercise(fromId);
  const openSession = await sessions.findOpen();
  const sessionIds = new Set(movedSets.map(({ sessionId }) => sessionId));
  if (openSession) sessionIds.add(openSession.id);
  for (const set of movedSets) {
    sets.update(set, { exerciseId: toId, modifiedAtMs: getModificationMs(set, nowMs) });
  }
  for (const session of await sessions.listByIds([...sessionIds])) {
    const exercises = movePlan(session.exercises, move, (target, source) => ({
      ...target,
      plannedSets: [...target.plannedSets, ...source.plannedSets],
    }));
    if (exercises === session.exercises) continue;
    sessions.update(session, { exercises, modifiedAtMs: getModificationMs(session, nowMs) });
  }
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

import type { ExerciseId } from '@/exercises/library/exercise';
import type { ExercisePlan } from './session';

/** Splits plans into runs that share a supersetId. An exercise outside a superset is a run of one. */
export function groupSupersets<Plan extends ExercisePlan>(plans: readonly Plan[]): Plan[][] {
  const groups: Plan[][] = [];
  for (const plan of plans) {
    const group = groups.at(-1);
    if (group && plan.supersetId !== null && group[0]?.supersetId === plan.supersetId) {
      group.push(plan);
    } else groups.push([plan]);
  }
  return groups;
}

/** Names each superset after its first exercise, which makes the ids of one list distinct. */
function flattenGroups<Plan extends ExercisePlan>(groups: Plan[][]): Plan[] {
  return groups.flatMap((group) => {
    const supersetId = group.length > 1 ? (group[0]?.exerciseId ?? null) : null;
    return group.map((plan) => (plan.supersetId === supersetId ? plan : { ...plan, supersetId }));
  });
}

/** Call it after a reorder or removal. It unlinks exercises that are no longer adjacent. */
export function normalizeSupersets<Plan extends ExercisePlan>(plans: readonly Plan[]): Plan[] {
  return flattenGroups(groupSupersets(plans));
}

function includesExercise(group: ExercisePlan[], exerciseId: ExerciseId): boolean {
  return group.some((plan) => plan.exerciseId === exerciseId);
}

/** Joins the exercise, with its superset if it has one, to the next exercise or superset. */
export function linkWithNext<Plan extends ExercisePlan>(
  plans: readonly Plan[],
  exerciseId: ExerciseId,
): Plan[] {
  const groups = groupSupersets(plans);
  const index = groups.findIndex((group) => includesExercise(group, exerciseId));
  if (index >= 0) groups.splice(index, 2, groups.slice(index, index + 2).flat());
  return flattenGroups(groups);
}

/** Dissolves the superset that contains the exercise. */
export function unlinkSuperset<Plan extends ExercisePlan>(
  plans: readonly Plan[],
  exerciseId: ExerciseId,
): Plan[] {
  return flattenGroups(
    groupSupersets(plans).flatMap((group) =>
      includesExercise(group, exerciseId) ? group.map((plan) => [plan]) : [group],
    ),
  );
}

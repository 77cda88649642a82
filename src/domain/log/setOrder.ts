import type { ExerciseId } from '@/exercises/library/exercise';
import type { PlannedSet, SessionExercise } from './session';
import { isWarmUp } from './setValues';
import { groupSupersets } from './supersets';
import {
  isLogged,
  listSessionExercises,
  listSetEntries,
  type SetEntry,
  type Workout,
} from './workout';
import type { WorkoutSet } from './workoutSet';

interface Step {
  entry: SetEntry;
  exerciseId: ExerciseId;
  /** Is 0 for the opening warm-ups. A drop set has the round of the set before it. */
  round: number;
  /** Is true for a planned set that comes before a logged set of its exercise. */
  isSkipped: boolean;
}

/** Returns the sets of one exercise or superset in the order of performance. */
function listSteps(workout: Workout, group: SessionExercise[]): Step[] {
  const steps = group.flatMap(({ exerciseId }) => {
    const entries = listSetEntries(workout, exerciseId);
    const lastLoggedIndex = entries.findLastIndex(isLogged);
    let round = 0;
    return entries.map((entry, index) => {
      if (!isWarmUp(entry) && entry.type !== 'drop') round++;
      return { entry, exerciseId, round, isSkipped: !isLogged(entry) && index < lastLoggedIndex };
    });
  });
  // The index breaks ties, because Hermes's sort is not guaranteed to be stable.
  return steps
    .map((step, index) => ({ step, index }))
    .sort((first, second) => first.step.round - second.step.round || first.index - second.index)
    .map(({ step }) => step);
}

function isDue({ entry, isSkipped }: Step): boolean {
  return !isLogged(entry) && !isSkipped;
}

/** Continues from the exercise of the last logged set. A skipped set is never the next. */
export function findNextSetId(workout: Workout): string | null {
  const groups = groupSupersets(listSessionExercises(workout));
  const lastExerciseId = workout.sets.at(-1)?.exerciseId;
  const currentIndex = Math.max(
    0,
    groups.findIndex((group) => group.some(({ exerciseId }) => exerciseId === lastExerciseId)),
  );
  const steps = [...groups.slice(currentIndex), ...groups.slice(0, currentIndex)].flatMap((group) =>
    listSteps(workout, group),
  );
  return steps.find(isDue)?.entry.id ?? null;
}

/** Returns the planned set that follows the exercise's last set before performedAtMs. */
export function findNextPlannedSet(
  workout: Workout,
  exerciseId: ExerciseId,
  performedAtMs: number,
): PlannedSet | null {
  const entries = listSetEntries(workout, exerciseId);
  const previousIndex = entries.findLastIndex(
    (entry) => isLogged(entry) && entry.performedAtMs <= performedAtMs,
  );
  const entry = entries[previousIndex + 1];
  return entry && !isLogged(entry) ? entry : null;
}

/** Returns 0 inside a superset's round and before a drop set. A round has its last exercise's rest. */
export function getRestDurationSec(
  workout: Workout,
  set: WorkoutSet,
  defaultDurationSec: number,
): number {
  const group =
    groupSupersets(listSessionExercises(workout)).find((plans) =>
      plans.some(({ exerciseId }) => exerciseId === set.exerciseId),
    ) ?? [];
  const steps = listSteps(workout, group);
  const round = steps.find(({ entry }) => entry.id === set.id)?.round ?? 0;
  const isRoundOpen = round > 0 && steps.some((step) => step.round === round && isDue(step));
  return isRoundOpen ? 0 : (group.at(-1)?.restDurationSec ?? defaultDurationSec);
}

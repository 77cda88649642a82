import { useState, type ReactNode } from 'react';

import { useExercisePicker } from '@/components/exercises/useExercisePicker';
import type { RoutineExercise } from '@/domain/log/routine';
import { clearTargets, moveExercise } from '@/domain/log/routineEdits';
import { linkWithNext, normalizeSupersets, unlinkSuperset } from '@/domain/log/supersets';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { ReorderableList } from '@/ui/controls/ReorderableList';
import { PlanCard } from './PlanCard';
import { PlanMenuSheet } from './PlanMenuSheet';
import { TARGET_SCALES } from './routineTargets';

interface PlanListProps {
  plans: RoutineExercise[];
  getExercise(exerciseId: ExerciseId): Exercise;
  expandedId: ExerciseId | null;
  onExpand(exerciseId: ExerciseId | null): void;
  /** `addedExercises` lists those that `plans` did not have before. */
  onChange(plans: RoutineExercise[], addedExercises?: Exercise[]): void;
}

function areLinked(first?: RoutineExercise, second?: RoutineExercise): boolean {
  return Boolean(first?.supersetId) && first?.supersetId === second?.supersetId;
}

export function PlanList({
  plans,
  getExercise,
  expandedId,
  onExpand,
  onChange,
}: PlanListProps): ReactNode {
  const pickExercises = useExercisePicker();
  const [menuId, setMenuId] = useState<ExerciseId | null>(null);
  const menuPlan = plans.find(({ exerciseId }) => exerciseId === menuId);

  function withChanges(
    plan: RoutineExercise,
    changes: Partial<RoutineExercise>,
  ): RoutineExercise[] {
    return normalizeSupersets(
      plans.map((other) => (other === plan ? { ...plan, ...changes } : other)),
    );
  }

  function replaceExercise(plan: RoutineExercise): void {
    const { name, loggingMode } = getExercise(plan.exerciseId);
    setMenuId(null);
    pickExercises({
      title: `Replace ${name}`,
      excludedIds: plans.map(({ exerciseId }) => exerciseId),
      onPick(exercise) {
        const isSameScale = TARGET_SCALES[exercise.loggingMode] === TARGET_SCALES[loggingMode];
        const sets = isSameScale ? plan.sets : clearTargets(plan.sets);
        onChange(withChanges(plan, { exerciseId: exercise.id, sets }), [exercise]);
        onExpand(exercise.id);
      },
    });
  }

  return (
    <>
      <ReorderableList
        items={plans}
        getKey={({ exerciseId }) => exerciseId}
        getLabel={({ exerciseId }) => getExercise(exerciseId).name}
        onMove={(fromIndex, toIndex) => onChange(moveExercise(plans, fromIndex, toIndex))}
        renderItem={(plan, handle, index) => {
          const { exerciseId } = plan;
          const nextPlan = plans[index + 1];
          return (
            <PlanCard
              plan={plan}
              exercise={getExercise(exerciseId)}
              handle={handle}
              isLinkedToPrevious={areLinked(plans[index - 1], plan)}
              isLinkedToNext={areLinked(plan, nextPlan)}
              isExpanded={exerciseId === expandedId}
              onToggle={() => onExpand(exerciseId === expandedId ? null : exerciseId)}
              onChange={(changes) => onChange(withChanges(plan, changes))}
              onLink={nextPlan && (() => onChange(linkWithNext(plans, exerciseId)))}
              onUnlink={() => onChange(unlinkSuperset(plans, exerciseId))}
              onOpenMenu={() => setMenuId(exerciseId)}
            />
          );
        }}
      />
      {menuPlan && (
        <PlanMenuSheet
          name={getExercise(menuPlan.exerciseId).name}
          note={menuPlan.note}
          onNoteChange={(note) => onChange(withChanges(menuPlan, { note }))}
          onReplace={() => replaceExercise(menuPlan)}
          onRemove={() => {
            setMenuId(null);
            onChange(normalizeSupersets(plans.filter((plan) => plan !== menuPlan)));
          }}
          onClose={() => setMenuId(null)}
        />
      )}
    </>
  );
}

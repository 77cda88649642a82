import { useState, type ComponentProps, type ReactNode } from 'react';

import type { Routine } from '@/domain/log/routine';
import { MAX_NAME_LENGTH } from '@/domain/log/setValues';
import type { WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { TextField } from '@/ui/controls/TextField';
import { useShowToast } from '@/ui/feedback/Toast';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { saveSessionAsRoutine } from '@/useCases/routines/routines';
import { useAction } from './hooks/useAction';

interface SaveRoutineSheetProps {
  workout: WorkoutView;
  /** The routine that the workout was started from, which the sheet offers to update. */
  routine: Routine | null;
  onClose(): void;
}

/** Returns the props for an open BottomSheet, since iOS cannot swap two Modals in one render. */
export function useSaveRoutineSheet({
  workout,
  routine,
  onClose,
}: SaveRoutineSheetProps): ComponentProps<typeof BottomSheet> {
  const showToast = useShowToast();
  const [isNewChosen, setIsNewChosen] = useState(false);
  const [name, setName] = useState(routine ? '' : workout.name);
  const saveAction = useAction(async (services, target: { name: string; routineId?: string }) => {
    const saved = await saveSessionAsRoutine(services, {
      ...target,
      sessionId: workout.session.id,
    });
    onClose();
    showToast({ message: `${saved.name} is saved. Start it from Training.`, tone: 'success' });
  }, 'The routine could not be saved. Try again.');
  const common = { title: 'Save as routine', onClose };

  if (routine && !isNewChosen) {
    return {
      ...common,
      message: `Give ${routine.name} this workout’s exercises, sets and rest times, or keep it and make another.`,
      actions: (
        <>
          <Button
            label={`Update ${routine.name}`}
            onPress={() => saveAction.run({ name: routine.name, routineId: routine.id })}
          />
          <Button label="Make another" variant="tonal" onPress={() => setIsNewChosen(true)} />
        </>
      ),
    };
  }
  const isNameBlank = name.trim() === '';
  const saveNew = (): void => void (isNameBlank || saveAction.run({ name }));
  return {
    ...common,
    children: (
      <TextField
        autoFocus
        selectTextOnFocus
        label="Routine name"
        placeholder="Push, Legs B…"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveNew}
      />
    ),
    actions: <Button label="Save routine" isDisabled={isNameBlank} onPress={saveNew} />,
  };
}

export function SaveRoutineSheet(props: SaveRoutineSheetProps): ReactNode {
  return <BottomSheet {...useSaveRoutineSheet(props)} />;
}

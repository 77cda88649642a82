import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { findMissingValue, parseSetEntry, type ValueName } from '@/domain/log/setEntry';
import { isLoggable, type SetFields, type SetValues } from '@/domain/log/setValues';
import { findWorkoutRow, type ExerciseRow, type WorkoutView } from '@/domain/log/workoutView';
import type { Services } from '@/services/services';
import { useShowToast } from '@/ui/feedback/Toast';
import { useAndroidBack } from '@/ui/hooks/useAndroidBack';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useStableCallback } from '@/ui/hooks/useStableCallback';
import { editSet, logPlannedSet } from '@/useCases/log/plannedSets';
import { SAVE_FAILURE_MESSAGE, useWorkoutAction } from '../useWorkoutAction';
import { applyPadKey, createPadState, type PadKey, type PadState } from './padState';

export interface EditedSet extends ExerciseRow {
  pad: PadState;
  /** The values of row with pad.texts applied. */
  values: SetValues;
}

export interface SetEditor {
  /** Is null while the pad is closed. */
  editedSet: EditedSet | null;
  open(setId: string, valueName: ValueName): void;
  close(): void;
  /** Closes the pad and, once its values are stored, calls onClosed. */
  closeThen(onClosed: () => void): void;
  pressKey(key: PadKey): void;
  changeFields(fields: Pick<Partial<SetFields>, 'type' | 'rpe'>): void;
  /** Logs the planned set, or opens the pad on the value that it lacks. */
  log(setId: string): void;
}

/**
 * Holds the number pad's state. Typed values are stored when the lifter leaves them, because a write
 * on each key would carry "10", on the way to "100", into the sets that really are 10.
 */
export function useSetEditor(workout: WorkoutView): SetEditor {
  const { unit } = useSettings();
  const haptics = useHaptics();
  const showToast = useShowToast();
  const [pad, setPad] = useState<PadState | null>(null);
  const sessionId = workout.session.id;
  const target = pad && findWorkoutRow(workout, pad.setId);
  const editedSet = target && {
    ...target,
    pad,
    values: parseSetEntry(pad.texts, target.row, { exercise: target.exercise, unit }).values,
  };
  const isEdited = editedSet !== null && Object.keys(editedSet.pad.texts).length > 0;
  const canStore =
    isEdited &&
    (!editedSet.row.set || isLoggable(editedSet.values, editedSet.exercise.loggingMode));

  async function storeValues(services: Services, fields: Partial<SetFields> = {}): Promise<void> {
    const changes = canStore ? { ...editedSet.values, ...fields } : fields;
    if (!editedSet || Object.keys(changes).length === 0) return;
    await editSet(services, { sessionId, setId: editedSet.row.id, fields: changes });
  }

  const storeAction = useWorkoutAction(storeValues, SAVE_FAILURE_MESSAGE);
  // The pad leaves a set only after its values are stored, so that a failed write loses nothing.
  const leaveAction = useWorkoutAction(async (services, setIdToLog: string | null) => {
    await storeValues(services);
    if (isEdited && !canStore) {
      const message = 'A logged set cannot be blank, so it keeps its values.';
      showToast({ message, tone: 'error' });
    }
    if (setIdToLog === null) return;
    await logPlannedSet(services, { sessionId, setId: setIdToLog });
    haptics.playSuccess();
  }, SAVE_FAILURE_MESSAGE);

  async function leaveSet(nextPad: PadState | null): Promise<boolean> {
    const isStored = !isEdited || (await leaveAction.run(null));
    if (isStored) setPad(nextPad);
    return isStored;
  }

  function open(setId: string, valueName: ValueName): void {
    if (pad?.setId !== setId) return void leaveSet(createPadState(setId, valueName));
    setPad((current) => createPadState(setId, valueName, current?.texts));
    if (canStore) void storeAction.run();
  }

  async function log(setId: string): Promise<void> {
    const found = findWorkoutRow(workout, setId);
    if (!found) return;
    const values = editedSet?.row.id === setId ? editedSet.values : found.row;
    const missingName = findMissingValue(values, found.exercise.loggingMode);
    if (missingName) open(setId, missingName);
    else if (await leaveAction.run(setId)) setPad(null);
  }

  const close = useStableCallback(() => void leaveSet(null));
  const storePendingValues = useStableCallback(() => void (canStore && storeAction.run()));
  const isOpen = editedSet !== null;

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') storePendingValues();
      });
      return () => {
        subscription.remove();
        storePendingValues();
      };
    }, [storePendingValues]),
  );

  useAndroidBack(isOpen ? close : null);

  return {
    editedSet,
    open,
    close,
    closeThen: (onClosed) => void leaveSet(null).then((isStored) => isStored && onClosed()),
    pressKey(key) {
      if (!editedSet) return;
      const { row, exercise } = editedSet;
      setPad((current) => current && applyPadKey(current, key, row, { exercise, unit }));
    },
    changeFields: (fields) => void storeAction.run(fields),
    log: (setId) => void log(setId),
  };
}

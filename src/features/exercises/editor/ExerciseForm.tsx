import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import { findNameConflict, isLoggedInReps, type ExerciseFields } from '@/domain/exerciseFields';
import { MAX_NAME_LENGTH } from '@/domain/log/setValues';
import {
  EQUIPMENT_TYPES,
  LOGGING_MODES,
  type Equipment,
  type Exercise,
} from '@/exercises/library/exercise';
import { EQUIPMENT_LABELS, LOGGING_MODE_LABELS } from '@/exercises/library/labels';
import type { Services } from '@/services/services';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { allowImmediateRetry } from '@/ui/controls/doubleTap';
import { TextField } from '@/ui/controls/TextField';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';
import type { ExerciseDetails } from '@/useCases/exercises/exercises';
import { AreaTiles } from '../AreaTiles';
import { OptionChips } from '../OptionChips';
import { ProfileCard } from './ProfileCard';

const LOGGING_MODE_HINTS = {
  weightReps: 'Each set has a weight and reps.',
  bodyweight: 'Each set has reps, and added weight if you use any.',
  assisted: 'Each set has reps and the weight that helps you. Less is better.',
  time: 'Each set has a time.',
  distance: 'Each set has a distance, a time or both.',
};

interface ExerciseFormProps {
  initialFields: ExerciseFields;
  /** Null for a new exercise. */
  edited: ExerciseDetails | null;
  exercises: readonly Exercise[];
  saveLabel: string;
  /** Resolves to the navigation that follows the save. */
  save(services: Services, fields: ExerciseFields): Promise<() => void>;
}

function getNameError({ exercises, edited }: ExerciseFormProps, name: string): string | null {
  if (name.trim() === '') return 'Give the exercise a name.';
  const conflict = findNameConflict(exercises, name, edited?.exercise ?? null);
  if (!conflict) return null;
  if (conflict.isArchived)
    return `You archived “${conflict.name}”. Restore it, or use another name.`;
  return `“${conflict.name}” is already in the library. Use another name.`;
}

export function ExerciseForm(props: ExerciseFormProps): ReactNode {
  const { initialFields, edited, saveLabel, save } = props;
  const [fields, setFields] = useState(initialFields);
  const [nameError, setNameError] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const guard = useLeaveGuard(JSON.stringify(fields) !== JSON.stringify(initialFields));
  const saveAction = useAction(
    async (services) => guard.leave(await save(services, fields)),
    'The exercise could not be saved. Try again.',
  );
  const isModeLocked = edited !== null && edited.setCount > 0;
  const changeFields = (changes: Partial<ExerciseFields>): void =>
    setFields((previous) => ({ ...previous, ...changes }));

  function changeEquipment(equipment: Equipment): void {
    const needsNoWeight = equipment === 'bodyweight' && fields.loggingMode === 'weightReps';
    changeFields(
      needsNoWeight && !isModeLocked ? { equipment, loggingMode: 'bodyweight' } : { equipment },
    );
  }

  function submitForm(): void {
    const error = getNameError(props, fields.name);
    setNameError(error);
    if (error === null) return void saveAction.run();
    allowImmediateRetry();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<NavigationBar title={edited ? 'Edit exercise' : 'New exercise'} leading="close" />}
      footer={
        <Button
          label={saveLabel}
          isLoading={saveAction.isPending || guard.isLeaving}
          onPress={submitForm}
        />
      }
    >
      <TextField
        label="Name"
        placeholder="Safety bar squat"
        value={fields.name}
        error={nameError}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={initialFields.name === ''}
        returnKeyType="done"
        onChangeText={(name) => {
          changeFields({ name });
          setNameError(null);
        }}
      />
      <SectionHeader title="Area" style={styles.areaHeader} />
      <AreaTiles value={fields.area} onChange={(area) => changeFields({ area })} />
      <SectionHeader title="Equipment" style={styles.header} />
      <OptionChips
        label="Equipment"
        values={EQUIPMENT_TYPES}
        labels={EQUIPMENT_LABELS}
        value={fields.equipment}
        onChange={changeEquipment}
      />
      <SectionHeader
        title="Logged as"
        detail={isModeLocked ? undefined : 'Fixed after the first set'}
        style={styles.header}
      />
      {isModeLocked ? (
        <Text preset="label">{LOGGING_MODE_LABELS[fields.loggingMode]}</Text>
      ) : (
        <OptionChips
          label="Logged as"
          values={LOGGING_MODES}
          labels={LOGGING_MODE_LABELS}
          value={fields.loggingMode}
          onChange={(loggingMode) => changeFields({ loggingMode })}
        />
      )}
      <Text preset="caption" style={!isModeLocked && styles.hint}>
        {isModeLocked
          ? 'This cannot change, because you have logged sets this way.'
          : LOGGING_MODE_HINTS[fields.loggingMode]}
      </Text>
      {isLoggedInReps(fields.loggingMode) && (
        <ProfileCard fields={fields} onChange={(profileId) => changeFields({ profileId })} />
      )}
      <DiscardSheet
        guard={guard}
        title={edited ? 'Discard your changes?' : 'Discard this exercise?'}
        message="What you entered has not been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  areaHeader: { marginTop: SPACING.xl, marginBottom: 0 },
  header: { marginTop: SPACING.xl },
  hint: { marginTop: SPACING.sm },
});

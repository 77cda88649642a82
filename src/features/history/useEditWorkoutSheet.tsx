import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { DatePicker } from '@/components/calendar/DatePicker';
import { useAction } from '@/components/hooks/useAction';
import { useToday } from '@/components/hooks/useToday';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import { getWorkoutName, type WorkoutView } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { TextField } from '@/ui/controls/TextField';
import { formatLongDate } from '@/ui/format/formatDate';
import type { BottomSheet } from '@/ui/layout/BottomSheet';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { updateSession } from '@/useCases/log/sessions';
import { createWorkoutForm, parseSchedule, type WorkoutForm } from './workoutForm';

const TIME_FIELDS = [
  { field: 'hourText', label: 'Start hour', maxLength: 2 },
  { field: 'minuteText', label: 'Minute', maxLength: 2 },
  { field: 'durationText', label: 'Length, min', maxLength: 3 },
] as const;

interface EditWorkoutSheetProps {
  workout: WorkoutView;
  /** An active session's date and time follow its sets, and cannot be edited. */
  isActive: boolean;
  onClose(): void;
}

/** Returns the props for an open BottomSheet. What was typed stays until it is saved. */
export function useEditWorkoutSheet({
  workout: { session, exercises },
  isActive,
  onClose,
}: EditWorkoutSheetProps): ComponentProps<typeof BottomSheet> {
  const today = useToday();
  const { isLargeText } = useTheme();
  const [changes, setChanges] = useState<Partial<WorkoutForm>>({});
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const form = { ...createWorkoutForm(session), ...changes };
  const saveAction = useAction(async (services) => {
    const parsed = parseSchedule(form, session, services.clock.getNowMs());
    if (parsed.error !== null) return setError(parsed.error);
    const { name, note, date } = form;
    await updateSession(services, { sessionId: session.id, name, note, schedule: parsed.schedule });
    setChanges({});
    onClose();
    router.setParams({ date, month: undefined });
  }, 'The workout could not be changed. Try again.');

  function changeForm(fields: Partial<WorkoutForm>): void {
    setChanges({ ...changes, ...fields });
    setError(null);
    setIsPickingDate(false);
  }

  if (isPickingDate) {
    return {
      title: 'Which day?',
      onClose: () => {
        setIsPickingDate(false);
        onClose();
      },
      children: <DatePicker value={form.date} onChange={(date) => changeForm({ date })} />,
    };
  }
  const defaultName = getWorkoutName(
    { ...session, name: '' },
    exercises.map(({ exercise }) => exercise),
  );
  return {
    title: 'Edit workout',
    onClose,
    children: (
      <Column gap={SPACING.md}>
        <TextField
          label="Name"
          value={form.name}
          placeholder={defaultName}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(name) => changeForm({ name })}
        />
        {!isActive && (
          <>
            <ListRow
              title={formatLongDate(form.date, today)}
              subtitle="Change the day"
              leading={<Icon icon={CalendarDays} />}
              onPress={() => setIsPickingDate(true)}
            />
            <Row canWrap={isLargeText} align="flex-end" gap={SPACING.sm}>
              {TIME_FIELDS.map(({ field, ...props }) => (
                <View key={field} style={{ flexGrow: 1, flexBasis: isLargeText ? '45%' : 0 }}>
                  <TextField
                    {...props}
                    value={form[field]}
                    inputMode="numeric"
                    selectTextOnFocus
                    onChangeText={(text) => changeForm({ [field]: text })}
                  />
                </View>
              ))}
            </Row>
            {error !== null && (
              <Text role="alert" preset="captionStrong" color="danger">
                {error}
              </Text>
            )}
          </>
        )}
        <TextField
          multiline
          label="Note"
          value={form.note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={(note) => changeForm({ note })}
        />
      </Column>
    ),
    actions: (
      <Button label="Save changes" isLoading={saveAction.isPending} onPress={saveAction.run} />
    ),
  };
}

import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { useExercisePicker } from '@/components/exercises/useExercisePicker';
import { useAction } from '@/components/hooks/useAction';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import type { RoutineExercise } from '@/domain/log/routine';
import { appendExercises } from '@/domain/log/routineEdits';
import { omitWarmUps } from '@/domain/log/setValues';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { allowImmediateRetry } from '@/ui/controls/doubleTap';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount } from '@/ui/format/formatCount';
import { Card } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { saveRoutine, type RoutineSummary } from '@/useCases/routines/routines';
import { DeleteRoutineButton } from './DeleteRoutineButton';
import { PlanList } from './PlanList';
import { RoutineNameField } from './RoutineNameField';

function NoExercisesCard(): ReactNode {
  return (
    <Card style={styles.emptyCard}>
      <StillFigure profileId="back-squat" width={180} height={130} />
      <Text preset="title2" role="heading" align="center">
        No exercises yet
      </Text>
      <Text color="textSecondary" align="center">
        Add them in the order that you do them.
      </Text>
    </Card>
  );
}

/** `stored` is null for a new routine. */
export function RoutineForm({ stored }: { stored: RoutineSummary | null }): ReactNode {
  const { isLargeText } = useTheme();
  const pickExercises = useExercisePicker();
  const scrollRef = useRef<ScrollView>(null);
  const initialContent = {
    name: stored?.routine.name ?? '',
    exercises: stored?.routine.exercises ?? [],
  };
  const [name, setName] = useState(initialContent.name);
  const [plans, setPlans] = useState(initialContent.exercises);
  const [exercises, setExercises] = useState(stored?.exercises ?? []);
  const [expandedId, setExpandedId] = useState<ExerciseId | null>(null);
  const [nameError, setNameError] = useState<string | null>(null);
  const content = { name, exercises: plans };
  const guard = useLeaveGuard(JSON.stringify(content) !== JSON.stringify(initialContent));
  const saveAction = useAction(async (services) => {
    await saveRoutine(services, { ...content, id: stored?.routine.id });
    guard.leave(navigateBack);
  }, 'The routine could not be saved. Try again.');

  function changePlans(changedPlans: RoutineExercise[], addedExercises: Exercise[] = []): void {
    setPlans(changedPlans);
    setExercises([...exercises, ...addedExercises]);
  }

  function addExercises(): void {
    Keyboard.dismiss();
    pickExercises({
      excludedIds: plans.map(({ exerciseId }) => exerciseId),
      onPickSeveral(picked, isSuperset) {
        const exerciseIds = picked.map(({ id }) => id);
        changePlans(appendExercises(plans, exerciseIds, isSuperset), picked);
        setExpandedId(exerciseIds[0] ?? null);
      },
    });
  }

  function submitForm(): void {
    if (name.trim() !== '') return void saveAction.run();
    setNameError('Give the routine a name.');
    allowImmediateRetry();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const isEmpty = plans.length === 0;
  const setCount = omitWarmUps(plans.flatMap(({ sets }) => sets)).length;
  const footer = (
    <Row gap={CARD_GAP} align="stretch">
      <Button
        isSmall={!isEmpty}
        label="Add exercise"
        icon={isLargeText ? undefined : Plus}
        variant={isEmpty ? 'primary' : 'tonal'}
        onPress={addExercises}
        style={styles.addButton}
      />
      {!isEmpty && (
        <Button
          label="Save"
          isLoading={saveAction.isPending || guard.isLeaving}
          onPress={submitForm}
          style={styles.saveButton}
        />
      )}
    </Row>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <NavigationBar
          title={stored ? 'Edit routine' : 'New routine'}
          leading="close"
          trailing={
            stored && (
              <DeleteRoutineButton
                routine={stored.routine}
                onDeleted={() => guard.leave(navigateBack)}
              />
            )
          }
        />
      }
      footer={footer}
    >
      <RoutineNameField
        name={name}
        error={nameError}
        summary={
          isEmpty
            ? 'Such as Push, Pull or Legs'
            : `${formatCount(setCount, 'set')} · weights come from last time`
        }
        onChange={(text) => {
          setName(text);
          setNameError(null);
        }}
      />
      {isEmpty && <NoExercisesCard />}
      <PlanList
        plans={plans}
        getExercise={(exerciseId) => exercises.find(({ id }) => id === exerciseId)!}
        expandedId={expandedId}
        onExpand={setExpandedId}
        onChange={changePlans}
      />
      <DiscardSheet
        guard={guard}
        title={stored ? 'Discard your changes?' : 'Discard this routine?'}
        message="What you entered has not been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', gap: 2, paddingVertical: SPACING.xxl },
  addButton: { flexGrow: 1, flexShrink: 1, minHeight: 56 },
  saveButton: { flexGrow: 4 },
});

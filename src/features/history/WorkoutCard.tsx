import { format } from 'date-fns';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import { useAction } from '@/components/hooks/useAction';
import { useSettings } from '@/components/hooks/useSettings';
import { toDate } from '@/domain/localDate';
import type { NumberedSet } from '@/domain/log/workoutSet';
import type { WorkoutView } from '@/domain/log/workoutView';
import { Text } from '@/ui/content/Text';
import { Button, IconButton } from '@/ui/controls/Button';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { startSession } from '@/useCases/log/sessions';
import { formatWorkoutTotals } from './formatWorkoutTotals';
import { HistoryExercise } from './HistoryExercise';
import { useEditWorkoutSheet } from './useEditWorkoutSheet';
import { WorkoutMenu } from './WorkoutMenu';

/** A longer name would wrap beside the main button. */
const MAX_INLINE_NAME_LENGTH = 20;

interface WorkoutCardProps {
  workout: WorkoutView;
  /** Is null unless the active session has an exercise. */
  activeSessionId: string | null;
  canAddSet: boolean;
}

export function WorkoutCard({ workout, activeSessionId, canAddSet }: WorkoutCardProps): ReactNode {
  const { session, name, exercises } = workout;
  const { unit } = useSettings();
  const { colors, isLargeText } = useTheme();
  const isStacked =
    useBreakpoints().isNarrow || isLargeText || name.length > MAX_INLINE_NAME_LENGTH;
  const [openSheet, setOpenSheet] = useState<'menu' | 'busy' | null>(null);
  const [setToDelete, setSetToDelete] = useState<NumberedSet | null>(null);
  const repeatAction = useAction(async (services) => {
    await startSession(services, { repeatSessionId: session.id });
    router.push('/session');
  }, 'The workout could not be started. Try again.');
  const isActive = session.id === activeSessionId;
  const closeSheet = (): void => setOpenSheet(null);
  const editSheet = useEditWorkoutSheet({ workout, isActive, onClose: closeSheet });
  // Without the date parameter, deleting the default day's last set would switch to another day.
  const pinDate = (): void => router.setParams({ date: session.localDate, month: undefined });

  function resumeSession(): void {
    closeSheet();
    router.push('/session');
  }

  const mainButton = isActive ? (
    <Button isSmall label="Resume" icon={Play} onPress={resumeSession} />
  ) : (
    <Button
      isSmall
      label="Repeat"
      icon={Repeat}
      variant="tonal"
      onPress={activeSessionId === null ? repeatAction.run : () => setOpenSheet('busy')}
    />
  );
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.xs}>
        <Column isFlexible>
          <Row canWrap align="baseline" style={styles.title}>
            <Text preset="title2" role="heading">
              {name}
            </Text>
            <Text color="textSecondary" maxFontScale={1.5}>
              {format(toDate(session.localDate), 'EEE d')}
            </Text>
          </Row>
          <Text preset="caption">{formatWorkoutTotals(workout, { unit, isActive })}</Text>
        </Column>
        {!isStacked && mainButton}
        <IconButton
          label={`More for ${name}`}
          icon={Ellipsis}
          variant="plain"
          onPress={() => {
            pinDate();
            setOpenSheet('menu');
          }}
          style={styles.more}
        />
      </Row>
      {session.note !== '' && <Text style={styles.note}>{session.note}</Text>}
      <View style={[styles.exercises, { borderTopColor: colors.divider }]}>
        {exercises.map((entry) => (
          <HistoryExercise
            key={entry.exerciseId}
            entry={entry}
            isInitiallyExpanded={exercises.length === 1}
            addSetDate={canAddSet ? session.localDate : null}
            onDeleteSet={(numberedSet) => {
              pinDate();
              setSetToDelete(numberedSet);
            }}
          />
        ))}
      </View>
      {isStacked && <View style={styles.stackedButton}>{mainButton}</View>}
      {openSheet === 'menu' && (
        <WorkoutMenu
          workout={workout}
          editSheet={editSheet}
          canAddSet={canAddSet}
          onClose={closeSheet}
        />
      )}
      <BottomSheet
        isVisible={openSheet === 'busy'}
        title="A workout is in progress"
        message={`Finish it before you repeat ${name}.`}
        onClose={closeSheet}
        actions={<Button label="Resume workout" icon={Play} onPress={resumeSession} />}
      />
      {setToDelete && <DeleteSetSheet {...setToDelete} onClose={() => setSetToDelete(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  title: { columnGap: SPACING.sm },
  more: { marginRight: -SPACING.sm },
  note: { marginTop: SPACING.sm },
  exercises: { marginTop: SPACING.md, paddingTop: 6, borderTopWidth: 1 },
  stackedButton: { marginVertical: SPACING.sm },
});

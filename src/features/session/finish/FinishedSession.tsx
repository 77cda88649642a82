import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { SaveRoutineSheet } from '@/components/SaveRoutineSheet';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { Card } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { getWorkoutSummary } from '@/useCases/log/getWorkoutSummary';
import { reopenSession, updateSession } from '@/useCases/log/sessions';
import { NoteSheet } from '../sheets/NoteSheet';
import { useWorkoutAction } from '../useWorkoutAction';
import { FormSection } from './FormSection';
import { ExerciseList, RecordList } from './ResultLists';
import { SummaryHeading, SummaryTotals } from './SummaryHeading';

interface FinishedSessionProps {
  sessionId: string;
  onReopened(): void;
}

export function FinishedSession({ sessionId, onReopened }: FinishedSessionProps): ReactNode {
  const { isLargeText } = useTheme();
  const hasIcons = !useBreakpoints().isNarrow && !isLargeText;
  const [sheet, setSheet] = useState<'note' | 'routine' | null>(null);
  const query = useAppQuery(['workoutSummary', sessionId], (services) =>
    getWorkoutSummary(services, { sessionId }),
  );
  const reopenAction = useWorkoutAction(
    (services) => reopenSession(services, { sessionId }),
    'The session could not be reopened. Its sets are in History.',
  );
  const summary = query.data;
  if (summary === undefined) {
    return (
      <QueryFallback query={query} header={query.isError && <NavigationBar leading="close" />} />
    );
  }
  // The session is gone once its only set is deleted from a report.
  if (summary === null) return <NotFoundScreen />;
  const { session, exercises } = summary.workout;
  const closeSheet = (): void => setSheet(null);

  const header = (
    <Row style={styles.header}>
      {summary.canReopen && (
        <Button
          isSmall
          label="Reopen"
          icon={Undo}
          variant="tonal"
          onPress={async () => (await reopenAction.run()) && onReopened()}
        />
      )}
      <Button
        isSmall
        label={session.note === '' ? 'Add note' : 'Edit note'}
        icon={StickyNote}
        variant="tonal"
        onPress={() => setSheet('note')}
        style={styles.noteButton}
      />
    </Row>
  );
  const footer = (
    <Row gap={CARD_GAP}>
      <Button
        label="Save as routine"
        icon={hasIcons ? BookmarkPlus : undefined}
        variant="tonal"
        onPress={() => setSheet('routine')}
        style={styles.routineButton}
      />
      <Button label="Done" onPress={() => router.dismissTo('/')} style={styles.doneButton} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <SummaryHeading summary={summary} />
      <SummaryTotals summary={summary} />
      {session.note !== '' && (
        <Card style={styles.note}>
          <Text>{session.note}</Text>
        </Card>
      )}
      <RecordList records={summary.records} />
      <FormSection exercises={exercises} />
      <ExerciseList exercises={exercises} />
      {sheet === 'note' && (
        <NoteSheet
          title="Workout note"
          placeholder="Sleep, energy, anything to remember…"
          storedNote={session.note}
          save={(services, note) => updateSession(services, { sessionId, note })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'routine' && (
        <SaveRoutineSheet
          workout={summary.workout}
          routine={summary.routine}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  noteButton: { marginLeft: 'auto' },
  content: { paddingTop: SPACING.md },
  note: { marginTop: CARD_GAP },
  routineButton: { flexGrow: 1, flexShrink: 1 },
  doneButton: { flexGrow: 5, minWidth: 96 },
});

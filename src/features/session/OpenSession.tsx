import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import type { NumberedSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useNowMs } from '@/ui/hooks/useNowMs';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { CARD_GAP } from '@/ui/theme/tokens';
import type { ActiveSession, SessionExercise } from '@/useCases/log/getActiveSession';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseMenuSheet } from './ExerciseMenuSheet';
import { SessionPanel } from './SessionPanel';
import { SuggestedExercises } from './SuggestedExercises';
import { useScrollToCard } from './useScrollToCard';

interface OpenSessionProps {
  active: ActiveSession;
  onFinish(): void;
}

function SessionBar({ active, onFinish }: OpenSessionProps): ReactNode {
  const elapsedMs = useNowMs(1000) - active.session.startedAtMs;
  return (
    <NavigationBar
      leading="minimize"
      title="Session"
      subtitle={`${formatClockDuration(elapsedMs)} · ${formatCount(active.setCount, 'set')}`}
      trailing={<Button isSmall label="Finish" variant="tonal" onPress={onFinish} />}
    />
  );
}

export function OpenSession({ active, onFinish }: OpenSessionProps): ReactNode {
  const { session, exercises, lastSet } = active;
  const haptics = useHaptics();
  const [selection, setSelection] = useState<{ exerciseId: ProfileId; lastSetId?: string }>();
  const [menuEntry, setMenuEntry] = useState<SessionExercise | null>(null);
  const [setToDelete, setSetToDelete] = useState<NumberedSet | null>(null);
  // selection is valid until the next set is saved, whose exercise then becomes current.
  const selectedId = selection?.lastSetId === lastSet?.id ? selection?.exerciseId : undefined;
  const currentEntry =
    exercises.find(({ exerciseId }) => exerciseId === selectedId) ??
    exercises.find(({ exerciseId }) => exerciseId === lastSet?.exerciseId);
  const { screenProps, getCardLayoutHandler } = useScrollToCard(currentEntry?.exerciseId ?? null);
  const header = <SessionBar active={active} onFinish={onFinish} />;
  const addExercise = {
    label: 'Add exercise',
    icon: Plus,
    onPress: () => router.push('/exercises'),
  };

  if (!currentEntry) {
    return (
      <Screen {...screenProps} header={header} footer={<Button {...addExercise} />}>
        <InterruptedRecordingCard />
        <MessageView
          icon={Dumbbell}
          renderIllustration={(size) => (
            <StillFigure {...size} profileId="back-squat" padding={size.height / 10} />
          )}
          title="Ready when you are"
          message="Choose an exercise, then film a set or log it by hand. A session without sets is not kept."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      panel={<SessionPanel entry={currentEntry} restTimer={session.restTimer} />}
      {...screenProps}
      contentStyle={styles.content}
    >
      <InterruptedRecordingCard />
      {exercises.map((entry) => (
        <ExerciseCard
          key={entry.exerciseId}
          entry={entry}
          isCurrent={entry === currentEntry}
          onSelect={() => {
            haptics.playSelection();
            setSelection({ exerciseId: entry.exerciseId, lastSetId: lastSet?.id });
          }}
          onOpenMenu={() => setMenuEntry(entry)}
          onDeleteSet={setSetToDelete}
          onLayout={getCardLayoutHandler(entry.exerciseId)}
        />
      ))}
      <Button {...addExercise} isSmall variant="surface" style={styles.addButton} />
      <SuggestedExercises entries={exercises} />
      {menuEntry && <ExerciseMenuSheet entry={menuEntry} onClose={() => setMenuEntry(null)} />}
      {setToDelete && <DeleteSetSheet {...setToDelete} onClose={() => setSetToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: CARD_GAP },
  addButton: { minHeight: 52 },
});

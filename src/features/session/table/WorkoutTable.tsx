import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import { groupSupersets } from '@/domain/log/supersets';
import type { WorkoutExercise, WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { PadState } from '../pad/padState';
import { useSessionGutter } from '../useSessionGutter';
import { ExerciseCard } from './ExerciseCard';
import { SetRow, type RowEvent } from './SetRow';
import { useRevealedSetId } from './useRevealedSetId';
import { useRowInView } from './useRowInView';

interface WorkoutTableProps {
  workout: WorkoutView;
  pad: PadState | null;
  /** Must keep its identity, or every row renders again. */
  onRowEvent(event: RowEvent): void;
  onFilm(entry: WorkoutExercise): void;
  onOpenMenu(entry: WorkoutExercise): void;
}

export function WorkoutTable({
  workout,
  pad,
  onRowEvent,
  onFilm,
  onOpenMenu,
}: WorkoutTableProps): ReactNode {
  const { exercises, nextSetId, session } = workout;
  const paddingHorizontal = useSessionGutter();
  const currentSetId = pad?.setId ?? nextSetId;
  const revealedSetId = useRevealedSetId(workout, pad?.setId ?? null);
  const { scrollRef, scrollProps, isScrolled, contentRef, rowRef } = useRowInView(revealedSetId);
  const { colors } = useTheme();
  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      showsVerticalScrollIndicator={false}
      style={{ borderTopWidth: 1, borderTopColor: isScrolled ? colors.divider : 'transparent' }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingHorizontal }]}>
        <InterruptedRecordingCard />
        {groupSupersets(exercises).flatMap((group) =>
          group.map((entry) => (
            <ExerciseCard
              key={entry.exerciseId}
              sessionId={session.id}
              entry={entry}
              group={group}
              onFilm={() => onFilm(entry)}
              onOpenMenu={() => onOpenMenu(entry)}
            >
              {entry.rows.map((row) => (
                <SetRow
                  key={row.id}
                  ref={row.id === revealedSetId ? rowRef : undefined}
                  exercise={entry.exercise}
                  row={row}
                  isCurrent={row.id === currentSetId}
                  pad={pad?.setId === row.id ? pad : null}
                  onEvent={onRowEvent}
                />
              ))}
            </ExerciseCard>
          )),
        )}
        <Button
          isSmall
          label="Add exercise"
          icon={Plus}
          variant="surface"
          onPress={() => router.push('/exercises')}
          style={styles.addButton}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  addButton: { minHeight: 52 },
});

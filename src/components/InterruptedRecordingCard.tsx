import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { toLocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { discardDraft, listDrafts } from '@/useCases/filming/drafts';
import { ExerciseThumbnail } from './exercises/ExerciseThumbnail';
import { useAction } from './hooks/useAction';
import { useAppQuery } from './hooks/useAppQuery';
import { useExerciseLookup } from './hooks/useExercise';
import { useToday } from './hooks/useToday';

/** Shows the oldest draft that was not saved as a set. Renders nothing when there is none. */
export function InterruptedRecordingCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const draft = useAppQuery(['drafts'], listDrafts).data?.[0];
  const today = useToday();
  const [confirmingDraftId, setConfirmingDraftId] = useState<string | null>(null);
  const discardAction = useAction(discardDraft, 'The recording could not be discarded. Try again.');
  const exercise = useExerciseLookup(draft?.exerciseId ?? null);
  if (!draft) return null;

  const draftId = draft.id;
  const isInterrupted = draft.isInterrupted || draft.durationMs === null;
  const cancelDiscard = (): void => setConfirmingDraftId(null);
  return (
    <Card style={[styles.card, style]}>
      <Row gap={SPACING.md}>
        {exercise && <ExerciseThumbnail exercise={exercise} />}
        <Column isFlexible gap={2}>
          <Text preset="overline" color="flagged" role="heading">
            {isInterrupted ? 'Interrupted recording' : 'Unsaved video'}
          </Text>
          <Text preset="headline">{exercise?.name}</Text>
          <Text preset="caption">
            {formatRelativeDate(toLocalDate(draft.startedAtMs), today)} · not in your log yet
          </Text>
        </Column>
      </Row>
      <Row canWrap gap={SPACING.sm}>
        <Button
          isSmall
          label="Discard"
          variant="tonal"
          onPress={() => setConfirmingDraftId(draftId)}
          style={styles.button}
        />
        <Button
          isSmall
          label="Review"
          onPress={() => router.push({ pathname: '/set-entry', params: { draftId } })}
          style={styles.button}
        />
      </Row>
      <BottomSheet
        isVisible={confirmingDraftId === draftId}
        title="Discard this recording?"
        message="It is removed from this phone. This cannot be undone."
        onClose={cancelDiscard}
        actions={
          <DeletionActions
            label="Discard recording"
            isPending={discardAction.isPending}
            onDelete={() => discardAction.run({ draftId })}
            onKeep={cancelDiscard}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  button: { flexGrow: 1 },
});

import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useAction } from '@/components/hooks/useAction';
import { SOURCE_LABELS } from '@/logImport/labels';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { ListCard } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { setRoutineKept, type RoutineOffer } from '@/useCases/logImport/importOutcome';
import type { ImportedStep } from '../transferStep';
import { HistoryChart } from './HistoryChart';
import { formatHistoryTitle } from './historyYears';
import { StatRow } from './StatRow';
import { UndoImportSheet } from './UndoImportSheet';

function OfferRow({ offer }: { offer: RoutineOffer }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const haptics = useHaptics();
  const { routine, firstExercise, workoutCount } = offer;
  const [isKept, setIsKept] = useState(offer.isCurrent);
  const toggle = useAction(async (services) => {
    haptics.playSelection();
    await setRoutineKept(services, routine, !isKept);
    setIsKept(!isKept);
  }, 'The routine was not changed. Try again.');
  const tickStyle = isKept
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <Pressable role="checkbox" aria-checked={isKept} onPress={toggle.run}>
      <ListRow
        title={routine.name}
        subtitle={`${formatCount(routine.exercises.length, 'exercise')} · done ${workoutCount === 2 ? 'twice' : formatCount(workoutCount, 'time')}`}
        leading={!isLargeText && <ExerciseThumbnail exercise={firstExercise} size={44} />}
        trailing={
          <View style={[styles.tick, tickStyle]}>
            {isKept && <Icon icon={Check} size={18} strokeWidth={2.5} color="onPrimary" />}
          </View>
        }
      />
    </Pressable>
  );
}

interface ImportedViewProps {
  step: ImportedStep;
  onUndone(): void;
  onDone(): void;
}

export function ImportedView({ step, onUndone, onDone }: ImportedViewProps): ReactNode {
  const { isLargeText } = useTheme();
  const [isUndoSheetOpen, setIsUndoSheetOpen] = useState(false);
  const { outcome, isWholeFileNew } = step;
  const { record, firstDate, lastDate } = step.result;
  const offers = outcome?.routineOffers ?? [];

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Row align="stretch" gap={SPACING.sm}>
          <Button
            label={isLargeText ? 'Undo' : 'Undo import'}
            icon={Undo}
            variant="tonal"
            onPress={() => setIsUndoSheetOpen(true)}
          />
          <Button label="Done" style={styles.done} onPress={onDone} />
        </Row>
      }
    >
      <Column gap={SPACING.xs} style={styles.heading}>
        <Row gap={SPACING.xs}>
          <Icon icon={Check} size={14} strokeWidth={2.5} color="accent" />
          <Text preset="captionStrong" color="accent">
            Imported from {SOURCE_LABELS[record.source]}
          </Text>
        </Row>
        <Text preset="title1" role="heading">
          {isWholeFileNew
            ? formatHistoryTitle(firstDate, lastDate)
            : `${formatCount(record.setCount, 'set')} added`}
        </Text>
      </Column>
      {outcome && (
        <>
          <HistoryChart weeks={outcome.weeks} />
          <StatRow
            stats={[
              {
                value: record.workoutCount,
                label: selectPlural(
                  record.workoutCount,
                  isWholeFileNew ? 'workout' : 'new workout',
                ),
              },
              { value: outcome.streakWeekCount, label: 'week streak' },
              { value: outcome.bestStreakWeekCount, label: 'best streak' },
            ]}
          />
        </>
      )}
      {offers.length > 0 && (
        <>
          <SectionHeader
            title={`${formatCount(offers.length, 'routine')} found`}
            detail="Tick to keep"
            style={styles.sectionHeader}
          />
          <ListCard>
            {offers.map((offer) => (
              <OfferRow key={offer.routine.id} offer={offer} />
            ))}
          </ListCard>
        </>
      )}
      {isUndoSheetOpen && (
        <UndoImportSheet
          record={record}
          onUndone={onUndone}
          onClose={() => setIsUndoSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  sectionHeader: { marginTop: CARD_GAP, marginBottom: 0 },
  done: { flex: 1 },
  tick: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.round,
  },
});

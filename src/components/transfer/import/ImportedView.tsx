import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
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
import type { ImportResult } from '@/useCases/logImport/importLog';
import {
  getImportOutcome,
  keepRoutines,
  type RoutineOffer,
} from '@/useCases/logImport/importOutcome';
import type { ImportReview } from '@/useCases/logImport/reviewImport';
import { HistoryChart } from './HistoryChart';
import { formatHistoryTitle } from './historyYears';
import { StatRow } from './StatRow';
import { UndoImportSheet } from './UndoImportSheet';

interface OfferRowProps {
  offer: RoutineOffer;
  isKept: boolean;
  onToggle(): void;
}

function OfferRow({ offer, isKept, onToggle }: OfferRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const haptics = useHaptics();
  const { routine, firstExercise, workoutCount } = offer;
  const tickStyle = isKept
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <Pressable
      role="checkbox"
      aria-checked={isKept}
      onPress={() => {
        haptics.playSelection();
        onToggle();
      }}
    >
      <ListRow
        title={routine.name}
        subtitle={`${formatCount(routine.exercises.length, 'exercise')} · done ${formatCount(workoutCount, 'time')}`}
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
  review: ImportReview;
  result: ImportResult;
  onUndone(): void;
  onDone(): void;
}

export function ImportedView({ review, result, onUndone, onDone }: ImportedViewProps): ReactNode {
  const { isLargeText } = useTheme();
  const { record } = result;
  const { workouts } = review.log;
  const dates = { firstDate: workouts[0]!.localDate, lastDate: workouts.at(-1)!.localDate };
  const outcome = useAppQuery(
    ['importOutcome', record.id],
    (services) => getImportOutcome(services, { ...result, ...dates }),
    { isStatic: true },
  ).data;
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [isUndoSheetOpen, setIsUndoSheetOpen] = useState(false);
  const offers = outcome?.routineOffers ?? [];
  const isKept = ({ routine, isCurrent }: RoutineOffer): boolean =>
    choices[routine.id] ?? isCurrent;
  const finish = useAction(async (services) => {
    await keepRoutines(
      services,
      offers.filter(isKept).map(({ routine }) => routine),
    );
    onDone();
  }, 'The routines were not saved. Try again.');
  const isFirstImport = record.workoutCount === workouts.length;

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
          <Button label="Done" style={styles.done} onPress={finish.run} />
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
          {isFirstImport
            ? formatHistoryTitle(dates.firstDate, dates.lastDate)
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
                label: selectPlural(record.workoutCount, isFirstImport ? 'workout' : 'new workout'),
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
              <OfferRow
                key={offer.routine.id}
                offer={offer}
                isKept={isKept(offer)}
                onToggle={() => setChoices({ ...choices, [offer.routine.id]: !isKept(offer) })}
              />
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

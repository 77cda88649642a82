import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { StrengthCard } from '@/components/StrengthCard';
import type { LocalDate } from '@/domain/localDate';
import {
  RECORD_KINDS_BY_MODE,
  type ExerciseRecords,
  type RecordEntry,
} from '@/domain/progress/records';
import { measureEffort } from '@/domain/progress/strength';
import type { WeightUnit } from '@/domain/weight';
import type { Exercise, LoggingMode } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount } from '@/ui/format/formatCount';
import { formatShortDate } from '@/ui/format/formatDate';
import { formatEffort, getRecordLabel } from '@/ui/format/formatRecord';
import { formatLoad } from '@/ui/format/formatSet';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { NoSetsCard } from './NoSetsCard';

interface RecordLine {
  label: string;
  value: string;
  entry: RecordEntry;
}

function formatEntryLoad({ weight }: RecordEntry, mode: LoggingMode, unit: WeightUnit): string {
  return formatLoad(weight, mode, unit) ?? 'Bodyweight';
}

function listBestLines(
  { bests }: ExerciseRecords,
  mode: LoggingMode,
  unit: WeightUnit,
): RecordLine[] {
  return RECORD_KINDS_BY_MODE[mode].flatMap((kind) => {
    const entry = bests[kind];
    if (!entry || kind === 'repWeight') return [];
    const value =
      kind === 'weight' && mode === 'bodyweight'
        ? formatEntryLoad(entry, mode, unit)
        : formatEffort(kind, measureEffort(kind, entry, mode, unit) ?? 0, unit);
    return { label: getRecordLabel(kind, entry, mode), value, entry };
  });
}

interface RecordRowProps extends RecordLine {
  onOpenDate?(date: LocalDate): void;
}

function RecordRow({ label, value, entry, onOpenDate }: RecordRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const isStacked = useBreakpoints().isNarrow || isLargeText;
  const today = useToday();
  const isToday = entry.localDate === today;
  // A first attempt beat nothing, so it gets no trophy.
  const isNew = isToday && entry.marks.length > 0;
  const content = (
    <>
      <Row isFlexible style={isStacked && styles.stacked}>
        <Text color="textSecondary" style={!isStacked && styles.label}>
          {label}
        </Text>
        <Text preset="numeralS">{value}</Text>
      </Row>
      {isNew && <Icon icon={Trophy} size={14} color="accent" />}
      <Text
        preset={isNew ? 'captionStrong' : 'caption'}
        color={isNew ? 'accent' : 'textSecondary'}
        maxFontScale={1.4}
      >
        {isToday ? 'Today' : formatShortDate(entry.localDate, today)}
      </Text>
    </>
  );
  if (!onOpenDate)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      accessibilityHint="Opens its workout"
      onPress={() => onOpenDate(entry.localDate)}
      style={styles.row}
    >
      {content}
      <Chevron />
    </Pressable>
  );
}

interface RecordsTabProps {
  exercise: Exercise;
  records: ExerciseRecords;
  hasSets: boolean;
  /** Undefined where the page cannot be left for a workout. */
  onOpenDate?(date: LocalDate): void;
}

export function RecordsTab({ exercise, records, hasSets, onOpenDate }: RecordsTabProps): ReactNode {
  const { unit } = useSettings();
  const { loggingMode } = exercise;
  const bestLines = listBestLines(records, loggingMode, unit);
  const repLines = records.repBests.map((entry) => ({
    label: formatCount(entry.repCount ?? 0, 'rep'),
    value: formatEntryLoad(entry, loggingMode, unit),
    entry,
  }));
  const renderLines = (lines: RecordLine[]): ReactNode =>
    lines.length > 0 && (
      <ListCard>
        {lines.map((line) => (
          <RecordRow key={line.label} {...line} onOpenDate={onOpenDate} />
        ))}
      </ListCard>
    );

  if (!hasSets) return <NoSetsCard message="Log a set to start your chart and your records." />;
  if (bestLines.length + repLines.length === 0) {
    return (
      <NoSetsCard title="No records yet" message="Warm-ups do not count. Log a working set." />
    );
  }
  return (
    <Column gap={CARD_GAP}>
      <StrengthCard exercise={exercise} />
      {renderLines(bestLines)}
      {repLines.some(({ entry }) => entry.weight?.value) && (
        <View>
          <SectionHeader title="Best for each rep count" style={styles.header} />
          {renderLines(repLines)}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  label: { width: 124, paddingRight: SPACING.xs },
  header: { marginTop: SPACING.sm },
});

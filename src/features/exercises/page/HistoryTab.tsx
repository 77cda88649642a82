import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { SetStatusBadge } from '@/components/SetStatusBadge';
import type { LocalDate } from '@/domain/localDate';
import type { SetType } from '@/domain/log/setValues';
import type { WorkoutRow } from '@/domain/log/workoutView';
import type { LoggingMode } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { formatLongDate } from '@/ui/format/formatDate';
import { getRecordLabel } from '@/ui/format/formatRecord';
import { formatSetValues } from '@/ui/format/formatSet';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import type { ExerciseHistory } from '@/useCases/progress/exerciseHistory';
import { NoSetsCard } from './NoSetsCard';

const SET_TYPE_NAMES: Record<SetType, string | null> = {
  warmUp: 'Warm-up',
  working: null,
  drop: 'Drop set',
  failure: 'To failure',
};

function SetLine({ row, loggingMode }: { row: WorkoutRow; loggingMode: LoggingMode }): ReactNode {
  const { unit } = useSettings();
  const isWarmUp = row.type === 'warmUp';
  const [record] = row.records;
  const details = [SET_TYPE_NAMES[row.type], row.rpe && `RPE ${row.rpe}`].filter(Boolean);
  return (
    <Row accessible align="baseline" gap={SPACING.sm}>
      <Text preset="captionStrong" color="textSecondary" style={styles.setNumber}>
        {isWarmUp ? 'W' : row.setNumber}
      </Text>
      <Column isFlexible>
        <Row canWrap style={styles.values}>
          <Text preset="label" color={isWarmUp ? 'textSecondary' : 'textPrimary'}>
            {formatSetValues(row, loggingMode, unit)}
          </Text>
          <Text preset="caption" style={styles.details}>
            {details.join(' · ')}
          </Text>
          {record && (
            <Row gap={5}>
              <Icon icon={Trophy} size={14} color="accent" />
              <Text preset="captionStrong" color="accent">
                {getRecordLabel(record.kind, row, loggingMode)}
              </Text>
            </Row>
          )}
          {row.set && row.set.status !== 'logged' && <SetStatusBadge set={row.set} />}
        </Row>
        {row.note !== '' && <Text preset="caption">{row.note}</Text>}
      </Column>
    </Row>
  );
}

interface HistoryTabProps {
  history: ExerciseHistory;
  loggingMode: LoggingMode;
  onShowMore(): void;
  /** Undefined where the page cannot be left for a workout. */
  onOpenDate?(date: LocalDate): void;
}

export function HistoryTab(props: HistoryTabProps): ReactNode {
  const { history, loggingMode, onShowMore, onOpenDate } = props;
  const today = useToday();
  if (history.sessions.length === 0) {
    return <NoSetsCard message="Log a set to start its history." />;
  }
  return (
    <Column gap={CARD_GAP}>
      {history.sessions.map(({ session, rows }) => (
        <Card key={session.id} style={styles.card}>
          <ListRow
            title={formatLongDate(session.localDate, today)}
            subtitle={session.name || undefined}
            onPress={onOpenDate && (() => onOpenDate(session.localDate))}
          />
          <Column gap={6}>
            {rows.map((row) => (
              <SetLine key={row.id} row={row} loggingMode={loggingMode} />
            ))}
          </Column>
        </Card>
      ))}
      {history.hasMore && (
        <Button isSmall label="Show earlier workouts" variant="surface" onPress={onShowMore} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  setNumber: { minWidth: 20 },
  values: { columnGap: SPACING.sm },
  details: { flexGrow: 1 },
});

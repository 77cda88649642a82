import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LocalDate } from '../../domain/localDate';
import { ListCard } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { ExerciseThumbnail } from '../../ui/figure/ExerciseThumbnail';
import { formatRelativeDate } from '../../ui/format/formatDate';
import { formatSessionTitle, formatSessionTotals } from '../../ui/format/formatSession';
import type { SessionSummary } from '../../useCases/sessionSummary';

interface RecentSessionsProps {
  sessions: readonly SessionSummary[];
  today: LocalDate;
}

export function RecentSessions({ sessions, today }: RecentSessionsProps): ReactNode {
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent sessions" />
      <ListCard>
        {sessions.map(({ session, exerciseIds, setCount, durationMs }) => (
          <ListRow
            key={session.id}
            leading={exerciseIds[0] && <ExerciseThumbnail exerciseId={exerciseIds[0]} size={48} />}
            title={formatSessionTitle(exerciseIds)}
            subtitle={`${formatRelativeDate(session.localDate, today)} · ${formatSessionTotals(setCount, durationMs)}`}
            onPress={() => router.navigate(`/history?date=${session.localDate}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

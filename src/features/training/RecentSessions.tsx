import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import type { LocalDate } from '@/domain/localDate';
import { ListRow } from '@/ui/controls/ListRow';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { formatSessionTotals } from '@/ui/format/formatSession';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import type { SessionSummary } from '@/useCases/log/sessionSummary';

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
        {sessions.map(({ session, name, exercises, setCount, durationMs }) => (
          <ListRow
            key={session.id}
            leading={exercises[0] && <ExerciseThumbnail exercise={exercises[0]} size={48} />}
            title={name}
            subtitle={`${formatRelativeDate(session.localDate, today)} · ${formatSessionTotals(setCount, durationMs)}`}
            onPress={() => router.navigate(`/history?date=${session.localDate}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useTrainingSummary } from '@/components/hooks/useTrainingSummary';
import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';
import type { SessionExercise } from '@/useCases/log/getActiveSession';

/** Lists the remaining exercises of the latest recent session that shares one with entries. */
export function SuggestedExercises({
  entries,
}: {
  entries: readonly SessionExercise[];
}): ReactNode {
  const summary = useTrainingSummary().data;
  const loggedIds: string[] = entries.map(({ exerciseId }) => exerciseId);
  const matchingSession = summary?.recentSessions.find(({ exercises }) =>
    exercises.some(({ id }) => loggedIds.includes(id)),
  );
  const suggestions = matchingSession?.exercises.filter(({ id }) => !loggedIds.includes(id));
  if (!summary || !matchingSession || !suggestions?.length) return null;
  return (
    <View>
      <SectionHeader
        title="Also last time"
        detail={formatRelativeDate(matchingSession.session.localDate, summary.today)}
        style={{ marginTop: SPACING.md }}
      />
      <ListCard>
        {suggestions.map((exercise) => (
          <ListRow
            key={exercise.id}
            leading={<ExerciseThumbnail exercise={exercise} size={44} />}
            title={exercise.name}
            trailing={<Icon icon={Plus} color="textSecondary" />}
            onPress={() => router.push(`/set-entry?exerciseId=${exercise.id}`)}
          />
        ))}
      </ListCard>
    </View>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTrainingSummary } from '@/components/hooks/useTrainingSummary';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { ExerciseThumbnail } from '@/ui/figure/ExerciseThumbnail';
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
  const loggedIds = entries.map(({ exerciseId }) => exerciseId);
  const matchingSession = summary?.recentSessions.find(({ exerciseIds }) =>
    exerciseIds.some((exerciseId) => loggedIds.includes(exerciseId)),
  );
  const suggestedIds = matchingSession?.exerciseIds.filter(
    (exerciseId) => !loggedIds.includes(exerciseId),
  );
  if (!summary || !matchingSession || !suggestedIds?.length) return null;
  return (
    <View>
      <SectionHeader
        title="Also last time"
        detail={formatRelativeDate(matchingSession.session.localDate, summary.today)}
        style={{ marginTop: SPACING.md }}
      />
      <ListCard>
        {suggestedIds.map((exerciseId) => (
          <ListRow
            key={exerciseId}
            leading={<ExerciseThumbnail exerciseId={exerciseId} size={44} />}
            title={getProfileExercise(exerciseId).name}
            trailing={<Icon icon={Plus} color="textSecondary" />}
            onPress={() => router.push(`/set-entry?exerciseId=${exerciseId}`)}
          />
        ))}
      </ListCard>
    </View>
  );
}

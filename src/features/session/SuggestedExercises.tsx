import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getExercise } from '../../exercises/catalog';
import { ListCard } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { SectionHeader } from '../../ui/components/SectionHeader';
import { ExerciseThumbnail } from '../../ui/figure/ExerciseThumbnail';
import { formatRelativeDate } from '../../ui/format/formatDate';
import { useTrainingSummary } from '../../ui/hooks/useTrainingSummary';
import { SPACING } from '../../ui/theme/tokens';
import type { SessionExercise } from '../../useCases/getActiveSession';

/** Offers the rest of the latest recent session that had an exercise in common with this one. */
export function SuggestedExercises({
  entries,
}: {
  entries: readonly SessionExercise[];
}): ReactNode {
  const summary = useTrainingSummary().data;
  const doneIds = entries.map(({ exerciseId }) => exerciseId);
  const similar = summary?.recentSessions.find(({ exerciseIds }) =>
    exerciseIds.some((exerciseId) => doneIds.includes(exerciseId)),
  );
  const suggestedIds = similar?.exerciseIds.filter((exerciseId) => !doneIds.includes(exerciseId));
  if (!summary || !similar || !suggestedIds?.length) return null;
  return (
    <View>
      <SectionHeader
        title="Also last time"
        detail={formatRelativeDate(similar.session.localDate, summary.today)}
        style={{ marginTop: SPACING.md }}
      />
      <ListCard>
        {suggestedIds.map((exerciseId) => (
          <ListRow
            key={exerciseId}
            leading={<ExerciseThumbnail exerciseId={exerciseId} size={44} />}
            title={getExercise(exerciseId).name}
            trailing={<Icon icon={Plus} color="textSecondary" />}
            onPress={() => router.push(`/set-entry?exerciseId=${exerciseId}`)}
          />
        ))}
      </ListCard>
    </View>
  );
}

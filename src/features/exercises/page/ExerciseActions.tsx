import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { setExerciseArchived } from '@/useCases/exercises/exercises';

/** The footer of an exercise's page. */
export function ExerciseActions({ exercise }: { exercise: Exercise }): ReactNode {
  const { isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const params = { exerciseId: exercise.id };
  const openSetEntry = (): void => router.navigate({ pathname: '/set-entry', params });
  const restoreAction = useAction(
    (services) => setExerciseArchived(services, { ...params, isArchived: false }),
    'The exercise could not be restored. Try again.',
  );

  if (exercise.isArchived) {
    return (
      <>
        <Text preset="caption" align="center" maxFontScale={1.4}>
          Archived. Its sets stay in your history.
        </Text>
        <Button label="Restore" isLoading={restoreAction.isPending} onPress={restoreAction.run} />
      </>
    );
  }
  if (exercise.profileId === null) {
    return <Button label="Log a set" icon={Plus} onPress={openSetEntry} />;
  }
  return (
    <Row gap={CARD_GAP} align="stretch" style={isLargeText && styles.stacked}>
      <Button
        isSmall
        variant="tonal"
        label="Log without camera"
        onPress={openSetEntry}
        style={styles.action}
      />
      <Button
        label="Film a set"
        icon={isNarrow ? undefined : Video}
        onPress={() => router.navigate({ pathname: '/framing', params })}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse' },
  action: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACING.md },
});

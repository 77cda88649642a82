import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getBodyRegion } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { Text } from '@/ui/content/Text';
import { Button, IconButton } from '@/ui/controls/Button';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatSet } from '@/ui/format/formatSet';
import { DividedList } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { useExerciseParam } from '@/ui/routeParams';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { DemonstrationPanel } from './DemonstrationPanel';
import { useLatestSet } from './useLatestSet';

function ExerciseActions({ exercise }: { exercise: AnalysisProfile }): ReactNode {
  const { isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const params = { exerciseId: exercise.id };
  return (
    <Row gap={CARD_GAP} align="stretch" style={isLargeText && styles.stacked}>
      <Button
        isSmall
        variant="tonal"
        label="Log without camera"
        onPress={() => router.navigate({ pathname: '/set-entry', params })}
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

function ExerciseDetail({ exercise }: { exercise: AnalysisProfile }): ReactNode {
  const { colors } = useTheme();
  const { unit } = useSettings();
  const latestSet = useLatestSet(exercise.id).data;
  const area = BODY_AREA_LABELS[getBodyRegion(getProfileExercise(exercise.id).area)];

  return (
    <Screen
      header={
        <NavigationBar
          title={getProfileExercise(exercise.id).name}
          subtitle={latestSet ? `${area} · last time ${formatSet(latestSet, unit)}` : area}
          trailing={
            <IconButton
              label="Analyse a video from your library"
              icon={Images}
              onPress={() =>
                router.navigate({ pathname: '/import', params: { exerciseId: exercise.id } })
              }
            />
          }
        />
      }
      footer={<ExerciseActions exercise={exercise} />}
    >
      <DemonstrationPanel exercise={exercise} />
      <SectionHeader title="Focus points" style={styles.focusHeader} />
      <DividedList>
        {exercise.focusPoints.map(({ text, metric }) => (
          <Row key={text} accessible gap={SPACING.md} justify="space-between" style={styles.focus}>
            <Text style={styles.focusText}>{text}</Text>
            <StatusBadge status={metric ? 'checked' : 'reminder'} />
          </Row>
        ))}
      </DividedList>
      <Row accessible canWrap gap={6} style={styles.section}>
        <Text preset="headline" style={styles.anglesTitle}>
          {exercise.recommendedAngles.length > 1 ? 'Best angles' : 'Best angle'}
        </Text>
        {exercise.recommendedAngles.map((angle) => (
          <View key={angle} style={[styles.angle, { backgroundColor: colors.surfaceRaised }]}>
            <Text preset="captionStrong">{CAMERA_ANGLE_LABELS[angle]}</Text>
          </View>
        ))}
      </Row>
      <Text preset="caption" style={styles.section}>
        Checked points are compared between your own reps, from an angle that shows them. The camera
        cannot judge a reminder.
      </Text>
    </Screen>
  );
}

export function ExerciseDetailScreen(): ReactNode {
  const exerciseId = useExerciseParam();
  if (!exerciseId) return <NotFoundScreen />;
  return <ExerciseDetail key={exerciseId} exercise={getProfile(exerciseId)} />;
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse' },
  action: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACING.md },
  focusHeader: { marginTop: 18, marginBottom: 2 },
  focus: { paddingVertical: 9 },
  focusText: { flex: 1 },
  section: { marginTop: CARD_GAP },
  anglesTitle: { flexGrow: 1 },
  angle: { paddingHorizontal: CARD_GAP, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
});

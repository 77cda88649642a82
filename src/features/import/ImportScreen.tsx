import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { AnalysisProgress } from '@/components/AnalysisProgress';
import { ExerciseGrid } from '@/components/ExerciseGrid';
import { useExerciseLookup } from '@/components/hooks/useExercise';
import { isFilmable, type ExerciseId } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SPACING } from '@/ui/theme/tokens';
import { AngleConfirmation } from './AngleConfirmation';
import { describeRefusal, MAX_DURATION_TEXT } from './refusals';
import { useImportFlow } from './useImportFlow';

const TIPS = [
  { icon: Clock, text: `One set, up to ${MAX_DURATION_TEXT}` },
  { icon: TripodGlyph, text: 'A still camera, with you in frame' },
  { icon: Lock, text: 'No access to your other videos' },
];

function ImportHeader({ exerciseId }: { exerciseId?: ExerciseId }): ReactNode {
  const subtitle = useExerciseLookup(exerciseId ?? null)?.name;
  return <NavigationBar leading="close" title="Analyse a video" subtitle={subtitle} />;
}

export function ImportScreen(): ReactNode {
  const { exerciseId } = useLocalSearchParams();
  const linkedExercise = useExerciseLookup(typeof exerciseId === 'string' ? exerciseId : null);
  const presetExercise = linkedExercise && isFilmable(linkedExercise) ? linkedExercise : null;
  const { step, pickAction, confirmAction, startTracking, cancelTracking } =
    useImportFlow(presetExercise);
  const pickButton = (
    <Button
      label={step.name === 'pick' ? 'Choose a video' : 'Choose another video'}
      icon={Images}
      isLoading={pickAction.isPending}
      onPress={pickAction.run}
    />
  );

  switch (step.name) {
    case 'pick':
      return (
        <Screen header={<ImportHeader exerciseId={presetExercise?.id} />} footer={pickButton}>
          <MessageView
            icon={Film}
            title="Already filmed it?"
            message="Pick it from your library and get the same report. It stays on this phone."
            tips={TIPS}
            renderIllustration={(size) => (
              <StillFigure
                {...size}
                profileId={presetExercise?.profileId ?? 'bodyweight-squat'}
                padding={size.height * 0.1}
              />
            )}
          />
        </Screen>
      );
    case 'refused': {
      const { icon, title, reason } = describeRefusal(step.refusal);
      const storageButton = step.refusal.outcome === 'noSpace' && (
        <Button label="Free up space" variant="tonal" onPress={() => router.push('/storage')} />
      );
      return (
        <Screen
          header={<ImportHeader exerciseId={presetExercise?.id} />}
          footer={
            <>
              {pickButton}
              {storageButton}
            </>
          }
        >
          <MessageView
            icon={icon}
            iconColor="flagged"
            title={title}
            message={`${reason} No analysis was used.`}
          />
        </Screen>
      );
    }
    case 'exercise':
      return (
        <Screen key={step.name} header={<ImportHeader />}>
          <Text preset="title2" role="heading" style={{ marginTop: SPACING.sm }}>
            Which exercise is it?
          </Text>
          <Text color="textSecondary">
            Your video runs {formatClockDuration(step.video.durationMs)}.
          </Text>
          <ExerciseGrid onSelect={(exercise) => void startTracking(step.video, exercise)} />
        </Screen>
      );
    case 'tracking':
      return (
        <Screen
          header={<ImportHeader exerciseId={step.exercise.id} />}
          footer={<Button label="Cancel" variant="tonal" onPress={cancelTracking} />}
        >
          <AnalysisProgress
            exerciseId={step.exercise.profileId}
            percent={step.percent}
            steps={[
              { text: 'Opened your video', state: 'done' },
              { text: 'Following your movement', state: step.percent < 100 ? 'active' : 'done' },
              {
                text: 'Finding the camera angle',
                state: step.percent < 100 ? 'waiting' : 'active',
              },
            ]}
          />
        </Screen>
      );
    case 'angle':
      return (
        <AngleConfirmation
          header={<ImportHeader exerciseId={step.draft.exerciseId} />}
          draft={step.draft}
          detectedAngle={step.detectedAngle}
          isSaving={confirmAction.isPending}
          onConfirm={(cameraAngle) => void confirmAction.run(step.draft, cameraAngle)}
        />
      );
  }
}

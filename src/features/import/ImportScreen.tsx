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
import { useAndroidBack } from '@/ui/hooks/useAndroidBack';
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

function ImportHeader({
  exerciseId,
  onBack,
}: {
  exerciseId?: ExerciseId;
  onBack?(): void;
}): ReactNode {
  const subtitle = useExerciseLookup(exerciseId ?? null)?.name;
  useAndroidBack(onBack ?? null);
  return (
    <NavigationBar
      leading={onBack ? 'back' : 'close'}
      onLeadingPress={onBack}
      title="Analyse a video"
      subtitle={subtitle}
    />
  );
}

export function ImportScreen(): ReactNode {
  const { exerciseId } = useLocalSearchParams();
  const linkedExercise = useExerciseLookup(typeof exerciseId === 'string' ? exerciseId : null);
  const presetExercise = linkedExercise && isFilmable(linkedExercise) ? linkedExercise : null;
  const { step, pickAction, confirmAction, startTracking, cancelTracking, showExerciseStep } =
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
      const { refusal, request } = step;
      const { icon, title, reason } = describeRefusal(refusal);
      const isAboutSpace = refusal.outcome === 'noSpace' || refusal.outcome === 'storageFull';
      // A decoder that fails halfway, unlike a file that will not open, may succeed the next time.
      const isAboutContent =
        ['tooLong', 'noPerson', 'noReps'].includes(refusal.outcome) ||
        (refusal.outcome === 'unreadable' && !request);
      const footer = (
        <>
          {isAboutContent ? (
            pickButton
          ) : (
            <Button
              label="Try again"
              isLoading={pickAction.isPending}
              onPress={request ? () => void startTracking(request) : pickAction.run}
            />
          )}
          {isAboutSpace && (
            <Button label="Free up space" variant="tonal" onPress={() => router.push('/storage')} />
          )}
          {request && isAboutContent && (
            <Button
              label="Change exercise"
              variant="tonal"
              onPress={() => showExerciseStep(request.video)}
            />
          )}
          {request && !isAboutContent && !isAboutSpace && (
            <Button label="Choose another video" variant="tonal" onPress={pickAction.run} />
          )}
        </>
      );
      return (
        <Screen
          header={<ImportHeader exerciseId={(request?.exercise ?? presetExercise)?.id} />}
          footer={footer}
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
          <ExerciseGrid
            onSelect={(exercise) => void startTracking({ video: step.video, exercise })}
          />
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
          header={
            <ImportHeader
              exerciseId={step.trackedVideo.setup.exerciseId}
              onBack={() => showExerciseStep(step.trackedVideo.video)}
            />
          }
          trackedVideo={step.trackedVideo}
          isSaving={confirmAction.isPending}
          onConfirm={(choices) => void confirmAction.run(step.trackedVideo, choices)}
        />
      );
  }
}

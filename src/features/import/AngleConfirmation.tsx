import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraAngleTiles } from '@/components/CameraAngleTiles';
import { useToday } from '@/components/hooks/useToday';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import type { CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';

import { Text } from '@/ui/content/Text';
import { VideoThumbnail } from '@/ui/content/VideoThumbnail';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';

import { SPACING } from '@/ui/theme/tokens';
import type { TrackedVideo } from '@/useCases/filming/importVideo';
import { VideoDateRow } from './VideoDateRow';

interface AngleConfirmationProps {
  header: ReactNode;
  trackedVideo: TrackedVideo;
  isSaving: boolean;
  onConfirm(choices: { cameraAngle: CameraAngle; date: LocalDate }): void;
}

export function AngleConfirmation({
  header,
  trackedVideo: { video, setup, detectedAngle },
  isSaving,
  onConfirm,
}: AngleConfirmationProps): ReactNode {
  const today = useToday();
  const fileDate = video.createdAtMs === null ? null : toLocalDate(video.createdAtMs);
  const [cameraAngle, setCameraAngle] = useState(setup.cameraAngle);
  const [date, setDate] = useState(fileDate ?? today);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Continue"
          isLoading={isSaving}
          onPress={() => onConfirm({ cameraAngle, date })}
        />
      }
    >
      <Card accessible role="img" aria-label="A frame from your video" style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          <VideoThumbnail uri={video.uri} timeMs={video.durationMs / 2} contentFit="contain" />
        </View>
      </Card>
      <Text preset="title2" role="heading">
        {detectedAngle
          ? `Filmed from ${CAMERA_ANGLE_PHRASES[detectedAngle]}?`
          : 'Where was the camera?'}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {detectedAngle
          ? 'That is how it looks to us. The angle decides what can be measured.'
          : 'We could not tell from the video. Pick the closest view.'}
      </Text>
      <CameraAngleTiles
        profileId={setup.profileId}
        cameraAngle={cameraAngle}
        onChange={setCameraAngle}
      />
      <VideoDateRow date={date} fileDate={fileDate} onChange={setDate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 110, marginTop: SPACING.xs, marginBottom: SPACING.lg },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});

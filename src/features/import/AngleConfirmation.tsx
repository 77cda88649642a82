import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraAngleTiles } from '@/components/CameraAngleTiles';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { Draft } from '@/domain/draft';
import type { CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';

import { Text } from '@/ui/content/Text';
import { VideoThumbnail } from '@/ui/content/VideoThumbnail';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';

import { SPACING } from '@/ui/theme/tokens';

interface AngleConfirmationProps {
  header: ReactNode;
  draft: Draft;
  detectedAngle: CameraAngle | null;
  isSaving: boolean;
  onConfirm(cameraAngle: CameraAngle): void;
}

export function AngleConfirmation({
  header,
  draft: { profileId, cameraAngle: initialAngle, videoFileName, durationMs },
  detectedAngle,
  isSaving,
  onConfirm,
}: AngleConfirmationProps): ReactNode {
  const uri = useAppQuery(['videoUri', videoFileName], ({ videoStorage }) =>
    videoStorage.getUri(videoFileName),
  ).data;
  const [cameraAngle, setCameraAngle] = useState(initialAngle);

  return (
    <Screen
      header={header}
      footer={
        <Button label="Continue" isLoading={isSaving} onPress={() => onConfirm(cameraAngle)} />
      }
    >
      <Card accessible role="img" aria-label="A frame from your video" style={styles.picture}>
        <View style={StyleSheet.absoluteFill}>
          {uri && <VideoThumbnail uri={uri} timeMs={(durationMs ?? 0) / 2} contentFit="contain" />}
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
      <CameraAngleTiles profileId={profileId} cameraAngle={cameraAngle} onChange={setCameraAngle} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 110, marginTop: SPACING.xs, marginBottom: SPACING.lg },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});

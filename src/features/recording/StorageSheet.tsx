import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';

import { formatBytes, getStorageLevel, MIN_RECORDING_BYTES } from '@/domain/storage';
import type { ExerciseId } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Row } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { logWithoutCamera } from './logWithoutCamera';

const MIN_SPACE_TEXT = formatBytes(MIN_RECORDING_BYTES);

interface StorageSheetProps {
  freeBytes: number;
  exerciseId: ExerciseId;
  onWarningDismiss(): void;
}

/** Warns when space is low, and refuses when there is too little to record. */
export function StorageSheet({
  freeBytes,
  exerciseId,
  onWarningDismiss,
}: StorageSheetProps): ReactNode {
  const { action, ...content } =
    getStorageLevel(freeBytes) === 'full'
      ? {
          title: 'Not enough space to film',
          message: `Filming needs at least ${MIN_SPACE_TEXT}. Delete some older videos, or log this set without the camera.`,
          action: { label: 'Log without camera', onPress: () => logWithoutCamera(exerciseId) },
          onClose: navigateBack,
        }
      : {
          title: 'Space is running low',
          message: `You can still film. A recording stops and is saved when ${MIN_SPACE_TEXT} is left.`,
          action: { label: 'Film anyway', onPress: onWarningDismiss },
          onClose: onWarningDismiss,
        };
  return (
    <BottomSheet
      {...content}
      badge={
        <Row gap={5}>
          <Icon icon={HardDrive} size={16} color="flagged" />
          <Text preset="captionStrong" color="flagged">
            {formatBytes(freeBytes)} free
          </Text>
        </Row>
      }
      actions={
        <>
          <Button {...action} />
          <Button label="Free up space" variant="tonal" onPress={() => router.push('/storage')} />
        </>
      }
    />
  );
}

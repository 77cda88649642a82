import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Draft } from '../../domain/draft';
import type { CameraAngle } from '../../exercises/identifiers';
import { CAMERA_ANGLE_PHRASES } from '../../exercises/labels';
import { getCameraView } from '../../figure/views';
import { Button } from '../../ui/components/Button';
import { CameraAngleTiles } from '../../ui/components/CameraAngleTiles';
import { Screen } from '../../ui/components/Screen';
import { Column } from '../../ui/components/Stack';
import { Text } from '../../ui/components/Text';
import { StillFigure } from '../../ui/figure/StillFigure';
import { GUTTER, SPACING } from '../../ui/theme/tokens';

/** Height of the bars, text and tiles around the figure. */
const RESERVED_HEIGHT = 440;
const FIGURE_HEIGHT_RANGE = { min: 110, max: 320 };

interface AngleConfirmationProps {
  header: ReactNode;
  draft: Draft;
  detectedAngle: CameraAngle | null;
  isSaving: boolean;
  onConfirm(cameraAngle: CameraAngle): void;
}

export function AngleConfirmation({
  header,
  draft: { exerciseId, cameraAngle: initialAngle },
  detectedAngle,
  isSaving,
  onConfirm,
}: AngleConfirmationProps): ReactNode {
  const window = useWindowDimensions();
  const [cameraAngle, setCameraAngle] = useState(initialAngle);
  const { min, max } = FIGURE_HEIGHT_RANGE;
  return (
    <Screen
      header={header}
      footer={
        <Button label="Continue" isLoading={isSaving} onPress={() => onConfirm(cameraAngle)} />
      }
    >
      <Column isFlexible align="center" justify="center">
        <StillFigure
          exerciseId={exerciseId}
          view={getCameraView(exerciseId, cameraAngle)}
          width={window.width - 2 * GUTTER}
          height={Math.max(min, Math.min(max, window.height - RESERVED_HEIGHT))}
        />
      </Column>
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
        exerciseId={exerciseId}
        cameraAngle={cameraAngle}
        onChange={setCameraAngle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { marginTop: SPACING.xs, marginBottom: SPACING.lg } });

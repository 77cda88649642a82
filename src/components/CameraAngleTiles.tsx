import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AnalysisSetup, CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { getCameraView } from '@/figure/views';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { StillFigure } from '@/ui/figure/StillFigure';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MAX_ROW_WIDTH = 480;

interface CameraAngleTilesProps extends AnalysisSetup {
  onChange(cameraAngle: CameraAngle): void;
}

/** Shows the exercise from each camera angle, for comparison with an existing video. */
export function CameraAngleTiles({
  profileId,
  cameraAngle,
  onChange,
}: CameraAngleTilesProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const angles = getOfferedAngles(getProfile(profileId));
  const rowWidth = Math.min(MAX_ROW_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  const figureSize = Math.min(88, Math.floor(rowWidth / angles.length) - SPACING.lg);
  return (
    <Row role="radiogroup" aria-label="Camera angle" align="stretch" gap={SPACING.sm}>
      {angles.map((angle) => {
        const isSelected = angle === cameraAngle;
        const backgroundColor = isSelected ? colors.accentSurface : colors.surfaceRaised;
        return (
          <Pressable
            key={angle}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(angle);
            }}
            style={[styles.tile, { backgroundColor }, isSelected && { borderColor: colors.accent }]}
          >
            <StillFigure
              profileId={profileId}
              view={getCameraView(profileId, angle)}
              width={figureSize}
              height={figureSize}
              floor="none"
            />
            <Text
              preset="captionStrong"
              color={isSelected ? 'accent' : 'textPrimary'}
              align="center"
              maxFontScale={1.5}
            >
              {CAMERA_ANGLE_LABELS[angle]}
            </Text>
            <View style={styles.check}>
              {isSelected && <Icon icon={CircleCheck} size={16} color="accent" />}
            </View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.tile,
  },
  check: { position: 'absolute', top: 7, right: 7 },
});

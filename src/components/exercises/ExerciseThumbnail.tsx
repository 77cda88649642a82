import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/exercises/library/exercise';
import { AreaFigure } from '@/ui/figure/AreaFigure';
import { StillFigure } from '@/ui/figure/StillFigure';
import { RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface ExerciseThumbnailProps {
  exercise: Pick<Exercise, 'area' | 'profileId'>;
  /** The width, and the height unless that is given. */
  size?: number;
  height?: number;
}

/** The figure doing a filmable exercise, or else the figure with the worked area colored. */
export function ExerciseThumbnail({
  exercise: { area, profileId },
  size = 48,
  height = size,
}: ExerciseThumbnailProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      {profileId === null ? (
        <AreaFigure area={area} width={size} height={height} />
      ) : (
        <StillFigure profileId={profileId} width={size} height={height} floor="none" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.thumbnail, overflow: 'hidden' },
});

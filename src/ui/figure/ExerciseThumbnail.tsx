import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProfileId } from '@/exercises/identifiers';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { StillFigure } from './StillFigure';

interface ExerciseThumbnailProps {
  exerciseId: ProfileId;
  /** The width, and the height unless that is given. */
  size?: number;
  height?: number;
  /** Omits the tile behind the figure. */
  isBare?: boolean;
}

export function ExerciseThumbnail({
  exerciseId,
  size = 48,
  height = size,
  isBare = false,
}: ExerciseThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={!isBare && { backgroundColor: colors.surfaceRaised, borderRadius: RADII.thumbnail }}
    >
      <StillFigure profileId={exerciseId} width={size} height={height} floor="none" />
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PROFILE_IDS, type ProfileId } from '@/exercises/identifiers';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getBodyRegion, type BodyRegion } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { ExerciseThumbnail } from '@/ui/figure/ExerciseThumbnail';
import { formatCount } from '@/ui/format/formatCount';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export const FILMABLE_REGIONS: readonly BodyRegion[] = ['legs', 'chest', 'shoulders', 'back'];

const MIN_TILE_WIDTH = 100;
const FIGURE_SIZE = 98;

interface ExerciseGridProps {
  areas?: readonly BodyRegion[];
  onSelect(exerciseId: ProfileId): void;
}

export function ExerciseGrid({ areas = FILMABLE_REGIONS, onSelect }: ExerciseGridProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const [width, onLayout] = useMeasuredWidth(useWindowDimensions().width - 2 * GUTTER);
  const columnCount = isLargeText || width < 3 * MIN_TILE_WIDTH + 2 * CARD_GAP ? 2 : 3;
  const tileWidth = Math.floor((width - CARD_GAP * (columnCount - 1)) / columnCount);

  return areas.map((area) => {
    const exercises = PROFILE_IDS.filter(
      (id) => getBodyRegion(getProfileExercise(id).area) === area,
    ).map((id) => ({ id, name: getProfileExercise(id).name }));
    return (
      <View key={area} onLayout={onLayout}>
        <SectionHeader
          title={BODY_AREA_LABELS[area]}
          detail={formatCount(exercises.length, 'exercise')}
          style={styles.header}
        />
        <Row canWrap gap={CARD_GAP} align="stretch">
          {exercises.map(({ id, name }) => (
            <Pressable
              key={id}
              aria-label={name}
              onPress={() => onSelect(id)}
              style={[styles.tile, { width: tileWidth, backgroundColor: colors.surface }]}
            >
              <ExerciseThumbnail isBare exerciseId={id} size={FIGURE_SIZE} />
              <Text preset="captionStrong" align="center" style={styles.name}>
                {name}
              </Text>
            </Pressable>
          ))}
        </Row>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xl },
  tile: {
    minHeight: 152,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: CARD_GAP,
    paddingHorizontal: 3,
    borderRadius: RADII.tile,
  },
  name: { letterSpacing: -0.3 },
});

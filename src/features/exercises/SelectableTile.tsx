import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Pressable, type PressableProps } from '@/ui/controls/Pressable';
import { RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MIN_CAPTION_PRESET_WIDTH = 76;

interface SelectableTileProps extends Omit<PressableProps, 'style' | 'children'> {
  figure: Pick<Exercise, 'area' | 'profileId'>;
  caption: string;
  width: number;
  /** Shown on the corner. The tile is drawn as selected while it has one. */
  badge: ReactNode;
}

/** A thumbnail over a caption, outlined while it is selected. */
export function SelectableTile({
  figure,
  caption,
  width,
  badge,
  ...props
}: SelectableTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable style={[styles.tile, { width }]} {...props}>
      <View>
        <ExerciseThumbnail exercise={figure} size={width} height={Math.min(width, 78)} />
        {badge ? (
          <>
            <View
              style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.primary }]}
            />
            <View style={[styles.badge, { borderColor: colors.background }]}>{badge}</View>
          </>
        ) : null}
      </View>
      <View style={styles.caption}>
        <Text
          preset={width < MIN_CAPTION_PRESET_WIDTH ? 'footnote' : 'caption'}
          color="textPrimary"
          align="center"
          numberOfLines={2}
          maxFontScale={1.4}
        >
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  outline: { borderWidth: 2, borderRadius: RADII.thumbnail },
  badge: { position: 'absolute', top: -7, right: -7, borderWidth: 2, borderRadius: RADII.round },
  // A word that is slightly wider than the tile uses the gap beside it instead of breaking.
  caption: { marginHorizontal: -4 },
});

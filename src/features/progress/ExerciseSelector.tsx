import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { ListRow } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** Width of the gutters and of the title in the same row. */
const RESERVED_WIDTH = 184;
/** Width that fits the longest name on two lines. With less, the selector wraps below the title. */
const MIN_INLINE_WIDTH = 170;

interface ExerciseSelectorProps {
  exercises: readonly Exercise[];
  value: Exercise;
  onChange(exerciseId: ExerciseId): void;
}

export function ExerciseSelector({ exercises, value, onChange }: ExerciseSelectorProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const inlineWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const maxWidth = isLargeText || inlineWidth < MIN_INLINE_WIDTH ? '100%' : inlineWidth;
  const [isOpen, setIsOpen] = useState(false);
  const { name } = value;
  return (
    <>
      <Pressable
        aria-label={`Exercise: ${name}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceRaised, maxWidth }]}
      >
        <Text
          preset="label"
          numberOfLines={2}
          maxFontScale={1.4}
          style={!isLargeText && styles.name}
        >
          {name}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <BottomSheet isVisible={isOpen} title="Your exercises" onClose={() => setIsOpen(false)}>
        <View>
          <DividedList>
            {exercises.map((exercise) => (
              <ListRow
                key={exercise.id}
                leading={<ExerciseThumbnail exercise={exercise} size={44} />}
                title={exercise.name}
                trailing={exercise.id === value.id && <Icon icon={Check} color="accent" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(exercise.id);
                }}
              />
            ))}
          </DividedList>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.round,
  },
  name: { fontSize: 14, lineHeight: 17 },
});

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Exercise } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Pressable } from '@/ui/controls/Pressable';
import { Pill } from '@/ui/feedback/Pill';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { SelectionMark } from '../SelectionMark';

const DISC_SIZE = 28;

export interface ExerciseItemProps {
  exercise: Exercise;
  /** The 1-based position in the selection; 0 when it is not selected. */
  selectionNumber: number;
  onPress(exercise: Exercise): void;
  /** Undefined where only one exercise is picked. */
  onToggle?(exercise: Exercise): void;
}

export function getToggleLabel({ name }: Exercise, selectionNumber: number): string {
  return selectionNumber > 0 ? `Remove ${name}, number ${selectionNumber}` : `Add ${name}`;
}

export function AddButton({
  exercise,
  selectionNumber,
  onToggle,
  style,
}: Omit<ExerciseItemProps, 'onPress'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  if (!onToggle || exercise.isArchived) return null;
  return (
    <Pressable
      aria-label={getToggleLabel(exercise, selectionNumber)}
      onPress={() => onToggle(exercise)}
      style={[styles.button, style]}
    >
      {selectionNumber > 0 ? (
        <SelectionMark number={selectionNumber} size={DISC_SIZE} />
      ) : (
        <Pill
          style={[styles.disc, { borderColor: colors.outline, backgroundColor: colors.surface }]}
        >
          <Icon icon={Plus} size={16} />
        </Pill>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});

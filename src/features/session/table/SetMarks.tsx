import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkoutRow } from '@/domain/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pill } from '@/ui/feedback/Pill';
import { Row } from '@/ui/layout/Stack';
import { useTheme } from '@/ui/theme/useTheme';
import { useColumns } from './useColumns';

const TYPE_LETTERS = { warmUp: 'W', working: null, drop: 'D', failure: 'F' };

/** Shows a working set's number, and the letter of any other type. */
export function SetNumber({ row, isCurrent }: { row: WorkoutRow; isCurrent: boolean }): ReactNode {
  const { colors } = useTheme();
  const { valueScale } = useColumns();
  const letter = TYPE_LETTERS[row.type];
  const size = 22 * valueScale;
  return (
    <Pill
      style={[
        styles.centered,
        { width: size, height: size, borderColor: colors.outline },
        letter !== null && { borderWidth: 1 },
        row.type === 'warmUp' && { borderStyle: 'dashed' },
      ]}
    >
      <Text
        preset={letter === null ? 'label' : 'footnote'}
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        maxFontScale={valueScale}
      >
        {letter ?? row.setNumber}
      </Text>
    </Pill>
  );
}

export function TickMark({
  isLogged,
  isCurrent,
}: {
  isLogged: boolean;
  isCurrent: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const outlineColor = isCurrent ? 'textPrimary' : 'outline';
  return (
    <Pill
      style={[
        styles.centered,
        styles.tick,
        isLogged
          ? { backgroundColor: colors.accent }
          : { borderWidth: isCurrent ? 2 : 1, borderColor: colors[outlineColor] },
      ]}
    >
      <Icon
        icon={Check}
        size={18}
        strokeWidth={isLogged || isCurrent ? 2.75 : 2}
        color={isLogged ? 'onPrimary' : outlineColor}
      />
    </Pill>
  );
}

export function RecordBadge({ label }: { label: string }): ReactNode {
  return (
    <Row gap={4}>
      <Icon icon={Trophy} size={13} strokeWidth={2.25} color="accent" />
      <Text preset="captionStrong" color="accent" maxFontScale={useColumns().valueScale}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tick: { width: 34, height: 34 },
});

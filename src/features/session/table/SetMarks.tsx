import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openSet } from '@/components/openSet';
import { getSetBadge } from '@/components/SetStatusBadge';
import { countFlags, type WorkoutSet } from '@/domain/log/workoutSet';
import type { WorkoutRow } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Pill } from '@/ui/feedback/Pill';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCount } from '@/ui/format/formatCount';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useColumns } from './useColumns';

const LINK_LINE_HEIGHT = 32;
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
    <Row aria-hidden gap={4}>
      <Icon icon={Trophy} size={13} strokeWidth={2.25} color="accent" />
      <Text preset="captionStrong" color="accent" maxFontScale={useColumns().valueScale}>
        {label}
      </Text>
    </Row>
  );
}

interface ReportLinkProps {
  set: WorkoutSet;
  setName: string;
  /** Is false on a line of its own, under the values. */
  isInline: boolean;
}

export function ReportLink({ set, setName, isInline }: ReportLinkProps): ReactNode {
  const { status, label } = getSetBadge(set);
  const shortLabel = status === 'flagged' ? formatCount(countFlags(set), 'flag') : label;
  return (
    <Pressable
      aria-label={`Report of ${setName}: ${label}`}
      hitSlop={isInline ? 0 : (MIN_TOUCH_SIZE - LINK_LINE_HEIGHT) / 2}
      onPress={() => openSet(set)}
      style={isInline ? styles.inlineLink : styles.link}
    >
      <StatusBadge status={status} label={shortLabel} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  inlineLink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { minHeight: LINK_LINE_HEIGHT, justifyContent: 'center', alignSelf: 'flex-start' },
  tick: { width: 34, height: 34 },
});

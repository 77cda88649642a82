import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openSet } from '@/components/openSet';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { WorkoutExercise } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { formatSetName } from '@/ui/format/formatSet';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useLeadingFinding } from './useLeadingFinding';

const MAX_TEXT_SCALE = 1.3;

function SetCue({ set, setName }: { set: WorkoutSet; setName: string }): ReactNode {
  const { colors } = useTheme();
  const finding = useLeadingFinding(set);
  if (!finding) return null;
  return (
    <Pressable
      aria-label={`${finding.cue}, from ${setName.toLowerCase()}`}
      accessibilityHint="Opens the report"
      onPress={() => openSet(set)}
      style={[styles.banner, { backgroundColor: colors.flaggedSurface }]}
    >
      <Icon icon={Flag} size={16} color="flagged" />
      <Text preset="labelStrong" color="flagged" maxFontScale={MAX_TEXT_SCALE} style={styles.cue}>
        {finding.cue}
      </Text>
      <Text preset="caption" color="flagged" maxFontScale={MAX_TEXT_SCALE} style={styles.setName}>
        {setName}
      </Text>
      <Icon icon={ChevronRight} size={16} color="flagged" />
    </Pressable>
  );
}

/** Shows the cue of the exercise's latest analysed set, unless that set has no flag. */
export function CueBanner({ entry }: { entry: WorkoutExercise }): ReactNode {
  const row = entry.rows.findLast(({ set }) => set?.status === 'analysed');
  return row?.set && <SetCue set={row.set} setName={formatSetName(row)} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  cue: { flex: 1 },
  setName: { flexShrink: 0 },
});

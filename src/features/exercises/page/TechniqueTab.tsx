import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProfileId } from '@/exercises/identifiers';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import type { ExerciseId } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import { Text } from '@/ui/content/Text';
import { ChipSelector, type Option } from '@/ui/controls/Chip';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { DividedList } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface TechniqueTabProps {
  exerciseId: ExerciseId;
  profileId: ProfileId;
  faultIndex: number | null;
  onFaultChange(faultIndex: number | null): void;
}

export function TechniqueTab(props: TechniqueTabProps): ReactNode {
  const { exerciseId, profileId, faultIndex, onFaultChange } = props;
  const { colors } = useTheme();
  const { faults, focusPoints, recommendedAngles } = getProfile(profileId);
  const faultOptions: Option<number | null>[] = [
    { value: null, label: 'No fault' },
    ...faults.map(({ label }, index) => ({ value: index, label, icon: Flag })),
  ];
  return (
    <View>
      <ChipSelector
        label="Common faults"
        options={faultOptions}
        value={faultIndex}
        onChange={onFaultChange}
      />
      {exerciseId !== profileId && (
        <Text preset="caption" style={styles.section}>
          {`Shown and analysed as ${getProfileExercise(profileId).name}. Its records stay separate.`}
        </Text>
      )}
      <SectionHeader title="Focus points" style={styles.focusHeader} />
      <DividedList>
        {focusPoints.map(({ text, metric }) => (
          <Row key={text} accessible gap={SPACING.md} justify="space-between" style={styles.focus}>
            <Text style={styles.focusText}>{text}</Text>
            <StatusBadge status={metric ? 'checked' : 'reminder'} />
          </Row>
        ))}
      </DividedList>
      <Row accessible canWrap gap={6} style={styles.section}>
        <Text preset="headline" style={styles.anglesTitle}>
          {recommendedAngles.length > 1 ? 'Best angles' : 'Best angle'}
        </Text>
        {recommendedAngles.map((angle) => (
          <View key={angle} style={[styles.angle, { backgroundColor: colors.surfaceRaised }]}>
            <Text preset="captionStrong">{CAMERA_ANGLE_LABELS[angle]}</Text>
          </View>
        ))}
      </Row>
      <Text preset="caption" style={styles.section}>
        Checked points are compared between your own reps, from an angle that shows them. The camera
        cannot judge a reminder.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  focusHeader: { marginTop: 18, marginBottom: 2 },
  focus: { paddingVertical: 9 },
  focusText: { flex: 1 },
  section: { marginTop: CARD_GAP },
  anglesTitle: { flexGrow: 1 },
  angle: { paddingHorizontal: CARD_GAP, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
});

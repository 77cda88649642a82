import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useExercisePicker } from '@/components/exercises/useExercisePicker';
import type { ExerciseFields } from '@/domain/exerciseFields';
import type { ProfileId } from '@/exercises/identifiers';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { suggestProfile } from '@/exercises/library/suggestProfile';
import { BASE_PROFILE_IDS } from '@/exercises/profiles/catalog';
import { ListRow } from '@/ui/controls/ListRow';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { ListCard } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface ProfileCardProps {
  fields: ExerciseFields;
  onChange(profileId: ProfileId | null): void;
}

/** "Analyse as": offers a similar exercise's profile, switched off, and a choice of any other. */
export function ProfileCard({ fields, onChange }: ProfileCardProps): ReactNode {
  const { isLargeText } = useTheme();
  const pickExercises = useExercisePicker();
  const profileId = fields.profileId ?? suggestProfile(fields);
  const isOn = fields.profileId !== null;
  const chooseProfile = (): void =>
    pickExercises({
      title: 'Analyse as',
      isOffered: (exercise) => BASE_PROFILE_IDS.some((id) => id === exercise.id),
      onPick: (exercise) => onChange(exercise.profileId),
    });

  if (profileId === null) {
    return (
      <ListCard style={styles.card}>
        <ListRow
          title="Analyse as…"
          subtitle="Optional. Film it as an exercise that moves the same way."
          onPress={chooseProfile}
        />
      </ListCard>
    );
  }
  const profileExercise = getProfileExercise(profileId);
  return (
    <ListCard style={styles.card}>
      <Row gap={SPACING.md} style={styles.row}>
        {!isLargeText && <ExerciseThumbnail exercise={profileExercise} size={44} />}
        <View style={styles.switchRow}>
          <SwitchRow
            title={`Analyse as ${profileExercise.name}`}
            subtitle={isOn ? 'Its records stay separate' : 'Optional · adds the form check'}
            isOn={isOn}
            onChange={(isNowOn) => onChange(isNowOn ? profileId : null)}
          />
        </View>
      </Row>
      <ListRow title="Choose another exercise" onPress={chooseProfile} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xl },
  row: { paddingVertical: SPACING.xs },
  switchRow: { flex: 1 },
});

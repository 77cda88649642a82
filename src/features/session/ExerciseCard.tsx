import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import type { NumberedSet } from '@/domain/workoutSet';
import { CAMERA_ANGLE_PHRASES, LOAD_QUALIFIERS } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import { getProfile } from '@/exercises/profiles/catalog';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { ExerciseThumbnail } from '@/ui/figure/ExerciseThumbnail';
import { formatCount } from '@/ui/format/formatCount';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { SessionExercise } from '@/useCases/log/getActiveSession';
import { repeatSet } from '@/useCases/log/sets';
import { logNextSet } from './nextSet';
import { NextSetRow, SetRow, SetTableHeader } from './SetTableRows';

function describeExercise({ exerciseId, sets, cameraAngle }: SessionExercise): string {
  if (cameraAngle) return `Filming from ${CAMERA_ANGLE_PHRASES[cameraAngle]}`;
  const qualifier = LOAD_QUALIFIERS[getProfile(exerciseId).loadKind];
  const setText = formatCount(sets.length, 'set');
  return qualifier && sets.some(({ weight }) => weight) ? `${setText} · ${qualifier}` : setText;
}

interface ExerciseCardProps {
  entry: SessionExercise;
  /** True for the exercise that SessionPanel logs and films. */
  isCurrent: boolean;
  onSelect(): void;
  onOpenMenu(): void;
  onDeleteSet(numberedSet: NumberedSet): void;
  onLayout: ViewProps['onLayout'];
}

export function ExerciseCard({
  entry,
  isCurrent,
  onSelect,
  onOpenMenu,
  onDeleteSet,
  onLayout,
}: ExerciseCardProps): ReactNode {
  const haptics = useHaptics();
  const repeatAction = useAction(async (services, setId: string) => {
    await repeatSet(services, { setId });
    haptics.playSuccess();
  }, 'The set could not be saved. Try again.');
  const { exerciseId, sets, previousSets } = entry;
  const { name } = getProfileExercise(exerciseId);
  const latestSet = sets.at(-1);
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Row>
        <Pressable
          aria-label={name}
          accessibilityHint={isCurrent ? undefined : 'Makes this the current exercise'}
          aria-selected={isCurrent}
          onPress={onSelect}
          style={styles.heading}
        >
          <ExerciseThumbnail exerciseId={exerciseId} size={44} />
          <Column isFlexible>
            <Text preset="headline">{name}</Text>
            <Text preset="caption">{describeExercise(entry)}</Text>
          </Column>
        </Pressable>
        <IconButton
          label={`More for ${name}`}
          icon={Ellipsis}
          variant="plain"
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </Row>
      <SetTableHeader />
      {sets.map((set, index) => (
        <SetRow
          key={set.id}
          set={set}
          setNumber={index + 1}
          previousValues={previousSets[index]}
          onDelete={() => onDeleteSet({ set, setNumber: index + 1 })}
        />
      ))}
      {isCurrent && latestSet && (
        <NextSetRow
          setNumber={sets.length + 1}
          values={latestSet}
          previousValues={previousSets[sets.length]}
          onEdit={() => logNextSet(entry)}
          onRepeat={() => repeatAction.run(latestSet.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  menuButton: { marginRight: -10 },
});

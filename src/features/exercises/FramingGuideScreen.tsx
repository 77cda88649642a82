import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getExercise } from '../../exercises/catalog';
import type { Exercise } from '../../exercises/exercise';
import type { CameraAngle } from '../../exercises/identifiers';
import { CAMERA_ANGLE_LABELS } from '../../exercises/labels';
import { getFramingNotes, getOfferedAngles } from '../../exercises/visibility';
import { Button } from '../../ui/components/Button';
import { ListCard } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { NavigationBar } from '../../ui/components/NavigationBar';
import { NotFoundScreen } from '../../ui/components/NotFoundScreen';
import { Screen } from '../../ui/components/Screen';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { Row } from '../../ui/components/Stack';
import { Text } from '../../ui/components/Text';
import { TripodGlyph } from '../../ui/components/TripodGlyph';
import { useExerciseParam } from '../../ui/routeParams';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { AngleVisibility } from './AngleVisibility';
import { FramingDiagram } from './FramingDiagram';
import { useLatestSet } from './useLatestSet';

function FramingGuide({ exercise }: { exercise: Exercise }): ReactNode {
  const [pickedAngle, setPickedAngle] = useState<CameraAngle>();
  // Sets from one angle are comparable, so the last one comes before the recommended one.
  const latestAngle = useLatestSet(exercise.id).data?.cameraAngle;
  const cameraAngle = pickedAngle ?? latestAngle ?? exercise.recommendedAngles[0];
  const params = { exerciseId: exercise.id, cameraAngle };
  const options = getOfferedAngles(exercise).map((value) => ({
    value,
    label: CAMERA_ANGLE_LABELS[value],
  }));

  return (
    <Screen
      header={<NavigationBar title="Place your phone" subtitle={exercise.name} />}
      footer={
        <Button
          label="Open camera"
          icon={Video}
          onPress={() => router.navigate({ pathname: '/camera', params })}
        />
      }
    >
      <FramingDiagram exercise={exercise} cameraAngle={cameraAngle} />
      <SegmentedControl
        label="Camera angle"
        options={options}
        value={cameraAngle}
        onChange={setPickedAngle}
        style={styles.angles}
      />
      {getFramingNotes(exercise, cameraAngle).map((note) => (
        <Row key={note} gap={SPACING.sm} align="flex-start" style={styles.angles}>
          <Icon icon={Info} size={17} color="accent" />
          <Text preset="caption" color="textPrimary">
            {note}
          </Text>
        </Row>
      ))}
      <AngleVisibility exercise={exercise} cameraAngle={cameraAngle} />
      <ListCard style={styles.tripodCard}>
        <Row gap={SPACING.md} style={styles.tripodRow}>
          <Icon icon={TripodGlyph} size={24} strokeWidth={1.8} />
          <Text preset="caption">
            <Text preset="captionStrong">Use a phone tripod.</Text> A phone that stays put makes
            reps and sets comparable.
          </Text>
        </Row>
      </ListCard>
    </Screen>
  );
}

export function FramingGuideScreen(): ReactNode {
  const exerciseId = useExerciseParam();
  if (!exerciseId) return <NotFoundScreen />;
  return <FramingGuide key={exerciseId} exercise={getExercise(exerciseId)} />;
}

const styles = StyleSheet.create({
  angles: { marginTop: SPACING.md },
  tripodCard: { marginTop: SPACING.lg, borderRadius: RADII.tile },
  tripodRow: { paddingVertical: SPACING.md },
});

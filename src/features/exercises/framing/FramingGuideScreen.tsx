import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import type { Exercise } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getFramingNotes, getOfferedAngles } from '@/exercises/visibility';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import { Button } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useCameraAngleParam } from '@/ui/routeParams';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { getLastCameraAngle } from '@/useCases/log/getSetEntryDefaults';
import { useExerciseDetails } from '../useExerciseDetails';
import { AngleVisibility } from './AngleVisibility';
import { FramingDiagram } from './FramingDiagram';

interface FramingGuideProps {
  exercise: Exercise;
  profile: AnalysisProfile;
}

function FramingGuide({ exercise, profile }: FramingGuideProps): ReactNode {
  const [pickedAngle, setPickedAngle] = useState<CameraAngle>();
  const offeredAngles = getOfferedAngles(profile);
  const lastAngleQuery = useAppQuery(['lastCameraAngle', exercise.id], (services) =>
    getLastCameraAngle(services, { exerciseId: exercise.id }),
  );
  // Sets from one angle are comparable, so latestAngle takes precedence over the recommended one.
  // It may belong to a profile that the exercise no longer has.
  const latestAngle = offeredAngles.find((angle) => angle === lastAngleQuery.data);
  const linkedAngle = useCameraAngleParam(profile.id);
  const cameraAngle = pickedAngle ?? linkedAngle ?? latestAngle ?? profile.recommendedAngles[0];
  const params = { exerciseId: exercise.id, cameraAngle };
  const options = offeredAngles.map((value) => ({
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
      <FramingDiagram exercise={profile} cameraAngle={cameraAngle} />
      <SegmentedControl
        label="Camera angle"
        options={options}
        value={cameraAngle}
        onChange={setPickedAngle}
        style={styles.angles}
      />
      {getFramingNotes(profile, cameraAngle).map((note) => (
        <Row key={note} gap={SPACING.sm} align="flex-start" style={styles.angles}>
          <Icon icon={Info} size={17} color="accent" />
          <Text preset="caption" color="textPrimary">
            {note}
          </Text>
        </Row>
      ))}
      <AngleVisibility exercise={profile} cameraAngle={cameraAngle} />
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
  const query = useExerciseDetails();
  if (query.data === undefined) return <QueryFallback query={query} header={<NavigationBar />} />;
  const exercise = query.data?.exercise;
  if (!exercise?.profileId) return <NotFoundScreen />;
  return (
    <FramingGuide key={exercise.id} exercise={exercise} profile={getProfile(exercise.profileId)} />
  );
}

const styles = StyleSheet.create({
  angles: { marginTop: SPACING.md },
  tripodCard: { marginTop: SPACING.lg, borderRadius: RADII.tile },
  tripodRow: { paddingVertical: SPACING.md },
});

import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useExerciseLookup } from '@/components/hooks/useExercise';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { useCameraAngleParam } from '@/ui/routeParams';
import { DARK_COLORS } from '@/ui/theme/colors';
import { CameraProblemScreen } from './CameraProblemScreen';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

const BLANK_VIEW = <View style={{ flex: 1, backgroundColor: DARK_COLORS.background }} />;

function PermissionGate({ setup }: { setup: FilmingSetup }): ReactNode {
  const { permission, requestPermission } = useCameraPermission();
  const grantAccess = useAction(
    ({ camera }) => (permission === 'denied' ? camera.openSystemSettings() : requestPermission()),
    'Open your phone’s settings and allow Formline to use the camera.',
  );
  if (!permission) return BLANK_VIEW;
  if (permission === 'granted') return <Viewfinder setup={setup} />;
  return (
    <CameraProblemScreen problem={permission} setup={setup} onFix={() => void grantAccess.run()} />
  );
}

export function CameraScreen(): ReactNode {
  const params = useLocalSearchParams();
  const exerciseId = typeof params.exerciseId === 'string' ? params.exerciseId : null;
  const exercise = useExerciseLookup(exerciseId);
  const profileId = exercise?.profileId ?? null;
  const cameraAngle = useCameraAngleParam(profileId);
  // The camera builds its tracker for each new setup object.
  const setup = useMemo(
    () => exerciseId && profileId && cameraAngle && { exerciseId, profileId, cameraAngle },
    [exerciseId, profileId, cameraAngle],
  );
  if (exercise === undefined) return BLANK_VIEW;
  if (!setup) return <NotFoundScreen />;
  return <PermissionGate key={`${exerciseId}/${cameraAngle}`} setup={setup} />;
}

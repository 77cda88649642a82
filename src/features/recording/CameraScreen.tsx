import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { NotFoundScreen } from '@/ui/feedback/NotFoundScreen';
import { useCameraAngleParam, useExerciseParam } from '@/ui/routeParams';
import { DARK_COLORS } from '@/ui/theme/colors';
import { CameraProblemScreen } from './CameraProblemScreen';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

function PermissionGate({ setup }: { setup: FilmingSetup }): ReactNode {
  const { permission, requestPermission } = useCameraPermission();
  const grantAccess = useAction(
    ({ camera }) => (permission === 'denied' ? camera.openSystemSettings() : requestPermission()),
    'Open your phone’s settings and allow Formline to use the camera.',
  );
  if (!permission) return <View style={{ flex: 1, backgroundColor: DARK_COLORS.background }} />;
  if (permission === 'granted') return <Viewfinder setup={setup} />;
  return (
    <CameraProblemScreen
      problem={permission}
      exerciseId={setup.exerciseId}
      onFix={() => void grantAccess.run()}
    />
  );
}

export function CameraScreen(): ReactNode {
  const exerciseId = useExerciseParam();
  const cameraAngle = useCameraAngleParam(exerciseId);
  // The camera builds its tracker for each new setup object.
  const setup = useMemo(
    () => exerciseId && cameraAngle && { exerciseId, cameraAngle },
    [exerciseId, cameraAngle],
  );
  if (!setup) return <NotFoundScreen />;
  return <PermissionGate key={`${exerciseId}/${cameraAngle}`} setup={setup} />;
}

import CameraOff from 'lucide-react-native/icons/camera-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactNode } from 'react';

import { useExercise } from '@/components/hooks/useExercise';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { Button } from '@/ui/controls/Button';
import { MessageView, type Tip } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { logWithoutCamera } from './logWithoutCamera';

const LOGGING_TIP = { icon: NotebookPen, text: 'Logging works without it' };

const PERMISSION_EXPLANATION = {
  title: 'Camera access is off',
  message: 'Formline needs the camera to film your set and measure how you moved.',
  tips: [
    { icon: Lock, text: 'Video never leaves this phone' },
    { icon: EyeOff, text: 'No face recognition' },
    LOGGING_TIP,
  ],
};

const PROBLEMS = {
  denied: { ...PERMISSION_EXPLANATION, fixLabel: 'Open system settings' },
  // Android allows a second prompt after the first refusal.
  undetermined: { ...PERMISSION_EXPLANATION, fixLabel: 'Allow camera' },
  noCamera: {
    title: 'No camera found',
    message: 'This phone did not offer a camera to film with.',
    tips: [LOGGING_TIP],
    fixLabel: 'Try the other camera',
  },
  cameraUnavailable: {
    title: 'The camera is busy',
    message: 'It did not start. Another app may be using it, or the phone may be too hot.',
    tips: [{ icon: PhoneOff, text: 'End any video call' }, LOGGING_TIP],
    fixLabel: 'Try again',
  },
} satisfies Record<string, { title: string; message: string; tips: Tip[]; fixLabel: string }>;

interface CameraProblemScreenProps {
  problem: keyof typeof PROBLEMS;
  setup: FilmingSetup;
  onFix(): void;
}

/** Shows why the camera is unavailable, with a recovery action and logging without the camera. */
export function CameraProblemScreen({
  problem,
  setup: { exerciseId, profileId },
  onFix,
}: CameraProblemScreenProps): ReactNode {
  const { name } = useExercise(exerciseId);
  const { fixLabel, ...explanation } = PROBLEMS[problem];
  return (
    <Screen
      header={<NavigationBar title={name} />}
      footer={
        <>
          <Button label={fixLabel} onPress={onFix} />
          <Button
            label="Log without camera"
            variant="tonal"
            onPress={() => logWithoutCamera(exerciseId)}
          />
        </>
      }
    >
      <MessageView
        icon={CameraOff}
        renderIllustration={(size) => (
          <StillFigure {...size} profileId={profileId} padding={size.height * 0.07} />
        )}
        {...explanation}
      />
    </Screen>
  );
}

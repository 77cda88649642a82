import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';

import type { CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { getCameraView } from '@/figure/views';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Screen } from '@/ui/layout/Screen';
import type { FilmedSet } from '../filmedSet';
import { ReportHeader } from '../ReportHeader';
import { VideoSection } from '../video/VideoSection';

interface WrongAngleQuestionProps {
  filmedSet: FilmedSet;
  detectedAngle: CameraAngle;
  onAnswer(cameraAngle: CameraAngle): void;
}

export function WrongAngleQuestion({
  filmedSet,
  detectedAngle,
  onAnswer,
}: WrongAngleQuestionProps): ReactNode {
  const { profileId, cameraAngle } = filmedSet.setup;
  const detectedPhrase = CAMERA_ANGLE_PHRASES[detectedAngle];
  const pickedPhrase = CAMERA_ANGLE_PHRASES[cameraAngle];
  return (
    <Screen
      header={<ReportHeader filmedSet={filmedSet} />}
      footer={
        <>
          <Button label={`Yes, from ${detectedPhrase}`} onPress={() => onAnswer(detectedAngle)} />
          <Button
            label={`No, from ${pickedPhrase}`}
            variant="tonal"
            onPress={() => onAnswer(cameraAngle)}
          />
        </>
      }
    >
      <MessageView
        icon={SwitchCamera}
        title={`Filmed from ${detectedPhrase}?`}
        message={`You picked ${pickedPhrase}, but you seem to be filmed from ${detectedPhrase}. The angle decides what can be measured. No analysis has been used yet.`}
        renderIllustration={(size) => (
          <StillFigure
            {...size}
            profileId={profileId}
            view={getCameraView(profileId, detectedAngle)}
            padding={size.height * 0.1}
          />
        )}
      />
      {filmedSet.videoUri !== null && <VideoSection filmedSet={filmedSet} />}
    </Screen>
  );
}

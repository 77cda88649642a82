import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeSettings } from '@/components/hooks/useChangeSettings';
import { useSettings } from '@/components/hooks/useSettings';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { Row } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { isRecording, type RecordingState } from '../controller/recordingState';
import { FadeView } from './FadeView';
import { ShutterButton } from './ShutterButton';

const SIDE_BUTTON_SIZE = 52;

export interface CameraControlsProps {
  state: RecordingState;
  isReady: boolean;
  onRecord(): void;
  onStop(): void;
}

function ElapsedTime({ elapsedSec }: { elapsedSec: number }): ReactNode {
  const { colors } = useTheme();
  const time = formatClockDuration(elapsedSec * 1000);
  return (
    <Row accessible role="timer" aria-label={`Recording time ${time}`} gap={SPACING.sm}>
      <View style={[styles.recordingDot, { backgroundColor: colors.danger }]} />
      <Text preset="numeralM" maxFontScale={1.15}>
        {time}
      </Text>
    </Row>
  );
}

function CueGivenLabel(): ReactNode {
  const { isVoiceCueEnabled } = useSettings();
  return (
    <Row gap={5}>
      <Icon icon={isVoiceCueEnabled ? Volume2 : Vibrate} size={18} />
      <Text preset="captionStrong" maxFontScale={1.3}>
        Cue given
      </Text>
    </Row>
  );
}

function SwitchCameraButton({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const cameraFacing = useSettings().cameraFacing === 'back' ? 'front' : 'back';
  const changeSettings = useChangeSettings();
  return (
    <IconButton
      label={`Use the ${cameraFacing} camera`}
      icon={SwitchCamera}
      size={SIDE_BUTTON_SIZE}
      isDisabled={isDisabled}
      onPress={() => changeSettings({ cameraFacing })}
    />
  );
}

/** Lays out the shutter and its two side controls: a row in portrait, a column in landscape. */
export function CameraControls({
  state,
  isReady,
  isLandscape,
  isTextHidden,
  hasTime,
  onRecord,
  onStop,
}: CameraControlsProps & {
  isLandscape: boolean;
  isTextHidden: boolean;
  hasTime: boolean;
}): ReactNode {
  const hasStarted = state.phase !== 'idle' && state.phase !== 'starting';
  const canRecord = state.phase === 'idle' && isReady;
  const canStop = isRecording(state);
  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <View style={styles.side}>
        {hasStarted ? (
          <FadeView isVisible={!isTextHidden}>
            {hasTime && <ElapsedTime elapsedSec={state.elapsedSec} />}
          </FadeView>
        ) : (
          <IconButton label="Close" icon={X} size={SIDE_BUTTON_SIZE} onPress={navigateBack} />
        )}
      </View>
      <ShutterButton
        mode={canStop ? 'stop' : hasStarted ? 'saving' : 'record'}
        isDisabled={!canRecord && !canStop}
        onPress={canStop ? onStop : onRecord}
      />
      <View style={styles.side}>
        {hasStarted ? (
          <FadeView isVisible={!isTextHidden}>{state.cue && <CueGivenLabel />}</FadeView>
        ) : (
          <SwitchCameraButton isDisabled={state.phase === 'starting'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  column: { flex: 1, alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  recordingDot: { width: 12, height: 12, borderRadius: RADII.round },
});

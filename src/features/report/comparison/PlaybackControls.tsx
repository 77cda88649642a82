import Pause from 'lucide-react-native/icons/pause';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { Button, IconButton } from '@/ui/controls/Button';
import { Row } from '@/ui/layout/Stack';
import { PhaseScrubber } from './PhaseScrubber';
import type { PhaseControl } from './usePhaseControl';
import { useStageLayout } from './useStageLayout';

interface PlaybackControlsProps {
  profile: AnalysisProfile;
  control: PhaseControl;
  isVideoShown: boolean;
  /** Switches between the figure and the video. Without it, the switch is omitted. */
  onSwitch?(): void;
}

export function PlaybackControls({
  profile,
  control,
  isVideoShown,
  onSwitch,
}: PlaybackControlsProps): ReactNode {
  const { isWide } = useStageLayout();
  const { isPlaying } = control;
  const switchIcon = isVideoShown ? PersonStanding : Video;
  const switchLabel = isVideoShown ? 'Show the figure' : 'Show both reps on video';
  return (
    <Row gap={14}>
      <IconButton
        label={isPlaying ? 'Pause the rep' : 'Play the rep'}
        icon={isPlaying ? Pause : Play}
        onPress={isPlaying ? control.pause : control.play}
      />
      <PhaseScrubber profile={profile} control={control} />
      {onSwitch &&
        (isWide ? (
          <Button
            icon={switchIcon}
            onPress={onSwitch}
            isSmall
            variant="tonal"
            label={isVideoShown ? 'Figure' : 'Video'}
            aria-label={switchLabel}
            style={styles.switch}
          />
        ) : (
          <IconButton icon={switchIcon} onPress={onSwitch} label={switchLabel} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ switch: { minWidth: 104 } });

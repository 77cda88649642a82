import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rep } from '@/analysis/setReport';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { Pressable, type PressableProps } from '@/ui/controls/Pressable';
import { StepIconButton } from '@/ui/controls/StepButton';
import { Pill } from '@/ui/feedback/Pill';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { PlayerContent, PlayerOptions } from './playerContent';
import { RepTimeline } from './RepTimeline';
import type { Playback } from './usePlayback';
import { findNextRep, findPreviousRep } from './videoTimeline';

const SPEEDS = [
  { rate: 1, text: '1×', name: 'normal' },
  { rate: 0.5, text: '½×', name: 'half' },
  { rate: 0.25, text: '¼×', name: 'quarter' },
] as const;

/** The fill is smaller than the touch target, so that adjacent active buttons do not merge. */
function OptionButton({
  isActive,
  children,
  ...props
}: PressableProps & { isActive: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable style={styles.option} {...props}>
      <Pill style={[styles.optionFill, isActive && { backgroundColor: colors.primary }]}>
        {children}
      </Pill>
    </Pressable>
  );
}

interface PlayerControlsProps {
  content: PlayerContent;
  playback: Playback;
  options: PlayerOptions;
  onOptionsChange(options: PlayerOptions): void;
  isFullScreen: boolean;

  isSingleRow: boolean;
  onToggleFullScreen(): void;
}

export function PlayerControls({
  content,
  playback,
  options,
  onOptionsChange,
  isFullScreen,
  isSingleRow,
  onToggleFullScreen,
}: PlayerControlsProps): ReactNode {
  const { hasSkeleton } = options;
  const { reps, sequence } = content;
  const { isPlaying } = playback;
  const speedIndex = SPEEDS.findIndex(({ rate }) => rate === options.playbackRate);
  const speed = SPEEDS[speedIndex] ?? SPEEDS[0];
  const nextSpeed = SPEEDS[speedIndex + 1] ?? SPEEDS[0];
  const isSlow = speed.rate < 1;

  function seekToRep(rep: Rep | undefined): void {
    if (rep) playback.seek(rep.startMs);
  }

  const timeline = <RepTimeline {...content} playback={playback} />;
  return (
    <View style={[styles.controls, isSingleRow && styles.singleRow]}>
      {!isSingleRow && <Row style={styles.timelineRow}>{timeline}</Row>}
      <Row justify="space-between" gap={isSingleRow ? SPACING.md : 0}>
        <Row>
          {reps.length > 1 && (
            <StepIconButton
              variant="plain"
              label="Previous rep"
              icon={SkipBack}
              onPress={() => seekToRep(findPreviousRep(reps, playback.getTimeMs()) ?? reps[0])}
            />
          )}
          <IconButton
            label={isPlaying ? 'Pause video' : 'Play video'}
            icon={isPlaying ? Pause : Play}
            onPress={playback.togglePlaying}
          />
          {reps.length > 1 && (
            <StepIconButton
              variant="plain"
              label="Next rep"
              icon={SkipForward}
              onPress={() => seekToRep(findNextRep(reps, playback.getTimeMs()))}
            />
          )}
        </Row>
        {isSingleRow && timeline}
        <Row>
          <OptionButton
            aria-label={`Speed: ${speed.name}`}
            isActive={isSlow}
            onPress={() => onOptionsChange({ ...options, playbackRate: nextSpeed.rate })}
          >
            <Text
              preset="labelStrong"
              color={isSlow ? 'onPrimary' : 'textPrimary'}
              maxFontScale={1.2}
            >
              {speed.text}
            </Text>
          </OptionButton>
          {sequence && (
            <OptionButton
              role="switch"
              aria-label="Skeleton"
              aria-checked={hasSkeleton}
              isActive={hasSkeleton}
              onPress={() => onOptionsChange({ ...options, hasSkeleton: !hasSkeleton })}
            >
              <Icon icon={PersonStanding} color={hasSkeleton ? 'onPrimary' : 'textPrimary'} />
            </OptionButton>
          )}
          <IconButton
            variant="plain"
            label={isFullScreen ? 'Exit full screen' : 'Full screen'}
            icon={isFullScreen ? Minimize : Maximize}
            onPress={onToggleFullScreen}
          />
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  singleRow: { paddingTop: SPACING.sm },
  timelineRow: { paddingHorizontal: SPACING.sm },
  option: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  optionFill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

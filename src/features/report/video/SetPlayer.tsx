import { VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useBreakpoints } from '@/ui/theme/breakpoints';
import type { PlayerContent, PlayerOptions } from './playerContent';
import { PlayerControls } from './PlayerControls';
import { SkeletonLayer } from './SkeletonLayer';
import type { Playback } from './usePlayback';

export interface SetPlayerProps {
  content: PlayerContent;
  playback: Playback;
  options: PlayerOptions;
  onOptionsChange(options: PlayerOptions): void;
  /** The picture's height in a card. Without it, the player fills the screen. */
  stageHeight?: number;
  onToggleFullScreen(): void;
}

export function SetPlayer({ stageHeight, ...props }: SetPlayerProps): ReactNode {
  const { content, playback, options } = props;
  const { isWide, isCompactWidth } = useBreakpoints();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const isFullScreen = stageHeight === undefined;
  // The rep buttons and the rep label need a wider window for the timeline to fit in their row.
  const isSingleRow = content.reps.length > 0 ? isWide : !isCompactWidth;
  const tap = Gesture.Tap().runOnJS(true).onStart(playback.togglePlaying);

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={isFullScreen ? styles.fill : { height: stageHeight }}
      >
        <VideoView
          playsInline
          player={playback.player}
          nativeControls={false}
          contentFit="contain"
          allowsVideoFrameAnalysis={false}
          // Android's default SurfaceView ignores rounded corners and screen transitions.
          surfaceType="textureView"
          style={styles.video}
        />
        {options.hasSkeleton && content.sequence && (
          <SkeletonLayer sequence={content.sequence} playback={playback} stage={stage} />
        )}
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      </View>
      <PlayerControls {...props} isFullScreen={isFullScreen} isSingleRow={isSingleRow} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

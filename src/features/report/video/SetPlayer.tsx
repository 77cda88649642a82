import { VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PlayerContent, PlayerOptions } from './playerContent';
import { PlayerControls } from './PlayerControls';
import { SkeletonLayer } from './SkeletonLayer';
import type { Playback } from './usePlayback';

/** The window widths from which the timeline fits between the buttons. */
const SINGLE_ROW_WIDTHS = { withReps: 560, withoutReps: 375 };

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
  const { width } = useWindowDimensions();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const isFullScreen = stageHeight === undefined;
  const singleRowWidth = SINGLE_ROW_WIDTHS[content.reps.length > 0 ? 'withReps' : 'withoutReps'];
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
      <PlayerControls
        {...props}
        isFullScreen={isFullScreen}
        isSingleRow={width >= singleRowWidth}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

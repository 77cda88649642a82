import { VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../../ui/theme/useTheme';
import type { PlayerContent, PlayerOptions } from './playerContent';
import { PlayerControls } from './PlayerControls';
import { SkeletonLayer } from './SkeletonLayer';
import { usePlayback, type SeekRequest } from './usePlayback';
import { VideoNotice } from './VideoNotice';

export interface SetPlayerProps {
  content: PlayerContent;
  seekRequest: SeekRequest;
  options: PlayerOptions;
  onOptionsChange(options: PlayerOptions): void;
  /** The picture's height in a card. Without it, the player fills the screen. */
  stageHeight?: number;
  onToggleFullScreen(timeMs: number): void;
}

export function SetPlayer({
  content,
  seekRequest,
  stageHeight,
  onToggleFullScreen,
  ...optionProps
}: SetPlayerProps): ReactNode {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const { playbackRate, hasSkeleton } = optionProps.options;
  const playback = usePlayback(content.uri, seekRequest, playbackRate);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const isFullScreen = stageHeight === undefined;

  if (playback.hasFailed && !isFullScreen) {
    return (
      <VideoNotice
        title="This video will not play"
        message="Its file may be damaged. The set itself is safe."
      />
    );
  }
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={[
          isFullScreen ? styles.fill : { height: stageHeight },
          { backgroundColor: colors.background },
        ]}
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
        {hasSkeleton && content.sequence && (
          <SkeletonLayer sequence={content.sequence} playback={playback} stage={stage} />
        )}
      </View>
      <PlayerControls
        {...optionProps}
        content={content}
        playback={playback}
        isFullScreen={isFullScreen}
        isSingleRow={isFullScreen && window.width > window.height}
        onToggleFullScreen={() => {
          playback.player.pause();
          onToggleFullScreen(playback.getTimeMs());
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});

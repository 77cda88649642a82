import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the video's frame at timeMs. */
export function VideoThumbnail({ uri, timeMs }: { uri: string; timeMs: number }): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.currentTime = timeMs / 1000;
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      allowsVideoFrameAnalysis={false}
      // Android cannot clip its default SurfaceView to rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

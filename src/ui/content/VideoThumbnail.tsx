import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface VideoThumbnailProps {
  uri: string;
  timeMs: number;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with the video's frame at timeMs. */
export function VideoThumbnail({
  uri,
  timeMs,
  contentFit = 'cover',
}: VideoThumbnailProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.currentTime = timeMs / 1000;
  });
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit={contentFit}
      allowsVideoFrameAnalysis={false}
      // Android cannot clip its default SurfaceView to rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });

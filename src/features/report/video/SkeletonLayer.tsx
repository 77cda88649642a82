import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/math/size';
import type { PoseSequence } from '@/pose/poseSequence';
import { useTheme } from '@/ui/theme/useTheme';
import { createSkeletonPathBuilder, computeContainedSize } from './skeletonPath';
import type { Playback } from './usePlayback';

interface SkeletonLayerProps {
  sequence: PoseSequence;
  playback: Playback;
  /** Size of the video view, in which the picture is centered. */
  stage: Size;
}

export function SkeletonLayer({ sequence, playback, stage }: SkeletonLayerProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = computeContainedSize(sequence, stage);
  const buildSkeletonPaths = useMemo(
    () => createSkeletonPathBuilder(sequence, { width, height }),
    [sequence, width, height],
  );
  const { bones, joints } = buildSkeletonPaths(
    useSyncExternalStore(playback.subscribeToTime, playback.getTimeMs),
  );
  return (
    <View aria-hidden testID="skeleton" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={width} height={height} fill="none" strokeLinecap="round">
        <Path d={bones} stroke={colors.scrim} strokeWidth={4.5} />
        <Path d={bones} stroke={colors.accent} strokeWidth={2} />
        <Path d={joints} stroke={colors.scrim} strokeWidth={8.5} />
        <Path d={joints} stroke={colors.textPrimary} strokeWidth={6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

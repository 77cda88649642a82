import { Canvas, Picture } from '@shopify/react-native-skia';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { RepComparison } from '@/figure/overlay/comparison';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { getKeyStep, PHASE_STEP_COUNT } from '@/figure/overlay/phaseMap';
import { getItem } from '@/math/arrays';
import type { Size } from '@/math/size';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { getFigureRenderer } from '@/ui/figure/getFigureRenderer';
import { recordPicture } from '@/ui/figure/recordPicture';
import { Column, Row } from '@/ui/layout/Stack';
import { getSubjectColor } from '@/ui/overlay/overlayStyle';
import type { ColorName } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { describeComparison } from './describeComparison';
import { drawFrameBlend, type BlendLayer } from './drawFrameBlend';
import { listFrameSamples, computeFrameBounds } from './frameSamples';
import { Legend } from './Legend';
import { useDecodedFrames } from './useDecodedFrames';

const LEGEND_HEIGHT = 34;

interface FrameBlendProps extends Size {
  uri: string;
  source: OverlaySource;
  comparison: RepComparison;
  phase: SharedValue<number>;
  focus: SharedValue<number>;
  hasLegend: boolean;
  subjectColor?: ColorName;
  /** The text alternative, without the mention of video. */
  description?: string;
  failureMessage?: string;
}

/** Blends the video frames of both reps at the same phase, and draws the measured segments. */
export function FrameBlend({
  uri,
  source,
  comparison,
  phase,
  focus,
  hasLegend,
  subjectColor = getSubjectColor(comparison),
  description = describeComparison(source.profile, comparison),
  failureMessage = 'These frames could not be read from the video. The figure shows the same reps.',
  width,
  height: totalHeight,
}: FrameBlendProps): ReactNode {
  const { colors } = useTheme();
  const renderer = getFigureRenderer();
  const height = totalHeight - (hasLegend ? LEGEND_HEIGHT : 0);
  const keyStep = useMemo(() => getKeyStep(source, comparison.subject), [source, comparison]);

  const layers = useMemo(() => {
    const { subject, reference } = comparison;
    const subjectLayer: BlendLayer = {
      samples: listFrameSamples(source, comparison, subject),
      color: colors[subjectColor],
      isDashed: false,
    };
    if (!reference) return [subjectLayer];
    const samples = listFrameSamples(source, comparison, reference);
    return [{ samples, color: colors.accent, isDashed: true }, subjectLayer];
  }, [source, comparison, colors, subjectColor]);
  const request = useMemo(() => {
    const timesMs = layers.map(({ samples }) => samples.map(({ timeMs }) => timeMs));
    const keyTimesMs = timesMs.flatMap((repTimesMs) => repTimesMs.slice(keyStep, keyStep + 1));
    return { uri, batchesMs: [keyTimesMs, timesMs.flat()] };
  }, [uri, layers, keyStep]);
  const blend = useMemo(() => {
    const allSamples = layers.flatMap(({ samples }) => samples);
    const keySamples = layers.map(({ samples }) => getItem(samples, keyStep));
    const keyFrameBounds = computeFrameBounds(source, keySamples, { width, height });
    return {
      layers,
      keyStep,
      keyFrameBounds,
      fullRepBounds: computeFrameBounds(source, allSamples, { width, height }),
    };
  }, [layers, keyStep, source, width, height]);

  const { images, progress, hasFailed } = useDecodedFrames(request);
  const step = useDerivedValue(() => Math.round(phase.get() * PHASE_STEP_COUNT));
  const picture = useDerivedValue(() => {
    const decodedImages = images.get();
    const motion = { step: step.get(), focus: focus.get() };
    return recordPicture(renderer, { width, height }, (canvas) =>
      drawFrameBlend(canvas, renderer.skia, blend, decodedImages, motion),
    );
  });

  const cardStyle = [styles.card, { width, height: totalHeight, backgroundColor: colors.surface }];
  if (hasFailed) {
    return (
      <Column role="alert" align="center" justify="center" gap={SPACING.sm} style={cardStyle}>
        <Icon icon={VideoOff} size={28} color="textSecondary" />
        <Text color="textSecondary" align="center" style={styles.message}>
          {failureMessage}
        </Text>
      </Column>
    );
  }
  return (
    <View style={cardStyle}>
      <View accessible role="img" aria-label={`On video. ${description}`} aria-busy={progress < 1}>
        <Canvas style={{ width, height }}>
          <Picture picture={picture} />
        </Canvas>
      </View>
      {hasLegend && <Legend isInline comparison={comparison} style={styles.legend} />}
      {progress < 1 && (
        <Row gap={SPACING.sm} style={[styles.progress, { backgroundColor: colors.scrim }]}>
          <ActivityIndicator aria-hidden size="small" color={colors.accent} />
          <Text preset="captionStrong">Reading frames {Math.round(progress * 100)}%</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  message: { paddingHorizontal: SPACING.md },
  legend: { height: LEGEND_HEIGHT, alignContent: 'center', justifyContent: 'center' },
  progress: {
    position: 'absolute',
    top: SPACING.md,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.round,
  },
});

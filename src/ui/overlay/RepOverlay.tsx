import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { AnnotationLabel } from '@/figure/overlay/annotation';
import type { RepComparison } from '@/figure/overlay/comparison';
import { layOutOverlay } from '@/figure/overlay/overlayLayout';
import type { OverlayScene } from '@/figure/overlay/overlayScene';
import { clamp } from '@/math/clamp';
import { smoothstep } from '@/math/interpolation';
import type { Size } from '@/math/size';
import { Text } from '../content/Text';
import { getFigureRenderer } from '../figure/getFigureRenderer';
import { recordPicture } from '../figure/recordPicture';
import { useFigurePalette } from '../figure/useFigurePalette';
import { getTextStyle, type TextPresetName } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { drawOverlay } from './drawOverlay';
import { createAnnotationStyle, formatLabel, getLabelColor, getSubjectColor } from './overlayStyle';

const SEPARATION_DURATION_MS = 600;
const SWEEP_DURATION_MS = 350;
/** Below this width the values use the smaller numerals. */
const MIN_LARGE_LABEL_WIDTH = 350;
/** Advance widths of the display typeface, in ems. Digits and the minus sign take the default. */
const GLYPH_WIDTHS: Record<string, number> = { '%': 0.8, '°': 0.38, '.': 0.25, ' ': 0.2, s: 0.44 };
const DEFAULT_GLYPH_WIDTH = 0.5;
const LABEL_PADDING = 3;
/** A label's box is wider than its estimated text by this much on each side, so that it never wraps. */
const LABEL_BOX_MARGIN = 12;

type LabelRole = AnnotationLabel['role'];

function getLabelPreset(role: LabelRole, width: number): TextPresetName {
  if (role === 'zero') return 'footnote';
  return width < MIN_LARGE_LABEL_WIDTH ? 'numeralS' : 'numeralM';
}

function estimateLabelSize(text: string, preset: TextPresetName): Size {
  const { fontSize = 0, lineHeight = 0 } = getTextStyle(preset, 1);
  const ems = [...text].reduce(
    (sum, glyph) => sum + (GLYPH_WIDTHS[glyph] ?? DEFAULT_GLYPH_WIDTH),
    0,
  );
  return { width: ems * fontSize + 2 * LABEL_PADDING, height: lineHeight };
}

interface RepOverlayProps extends Size {
  scene: OverlayScene;
  comparison: RepComparison;
  /** The top left corner to keep clear. */
  legendSize?: Size;
  phase: SharedValue<number>;
  focus: SharedValue<number>;
}

/** Both reps with their annotation. It animates on the UI thread, with no render per frame. */
export function RepOverlay({
  scene,
  comparison,
  width,
  height,
  legendSize,
  phase,
  focus,
}: RepOverlayProps): ReactNode {
  const renderer = getFigureRenderer();
  const palette = useFigurePalette();
  const { colors } = useTheme();
  const subjectColor = getSubjectColor(comparison);
  const drawing = useMemo(() => {
    const getLabelSize = (role: LabelRole): Size =>
      estimateLabelSize(formatLabel(comparison, role), getLabelPreset(role, width));
    const layout = layOutOverlay(scene, { width, height, legendSize, getLabelSize });
    return { scene, layout, palette, style: createAnnotationStyle(colors, subjectColor) };
  }, [scene, comparison, width, height, legendSize, palette, colors, subjectColor]);

  // Under Reduce Motion, Reanimated jumps to the end.
  const entranceMs = useSharedValue(0);
  useEffect(() => {
    const duration = SEPARATION_DURATION_MS + SWEEP_DURATION_MS;
    entranceMs.set(0);
    entranceMs.set(withTiming(duration, { duration, easing: Easing.linear }));
  }, [entranceMs, scene]);
  const sweep = useDerivedValue(() =>
    clamp((entranceMs.get() - SEPARATION_DURATION_MS) / SWEEP_DURATION_MS, 0, 1),
  );

  const picture = useDerivedValue(() => {
    const motion = {
      phase: phase.get(),
      focus: focus.get(),
      separation: smoothstep(0, SEPARATION_DURATION_MS, entranceMs.get()),
      sweep: sweep.get(),
    };
    return recordPicture(renderer, { width, height }, (canvas) =>
      drawOverlay(canvas, renderer, drawing, motion),
    );
  });
  const labelStyle = useAnimatedStyle(() => ({
    opacity: sweep.get() * smoothstep(0.8, 1, focus.get()),
  }));

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
      <Animated.View style={[StyleSheet.absoluteFill, labelStyle]}>
        {drawing.layout.labels.map(({ role, left, top, width: labelWidth }) => (
          <View
            key={role}
            style={[
              styles.labelBox,
              { top, left: left - LABEL_BOX_MARGIN, width: labelWidth + 2 * LABEL_BOX_MARGIN },
            ]}
          >
            <Text
              preset={getLabelPreset(role, width)}
              color={getLabelColor(comparison, role)}
              maxFontScale={1}
            >
              {formatLabel(comparison, role)}
            </Text>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelBox: { position: 'absolute', alignItems: 'center' },
});

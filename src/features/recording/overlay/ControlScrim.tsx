import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { OpacityGradient } from '@/ui/layout/OpacityGradient';
import { useTheme } from '@/ui/theme/useTheme';

const FADE_LENGTH = 36;
/** Opacity at which text keeps its contrast over a white background. */
const OPACITY = 0.92;

const EDGES = {
  top: {
    direction: 'down',
    position: { top: -FADE_LENGTH, left: 0, right: 0, height: FADE_LENGTH },
  },
  left: {
    direction: 'right',
    position: { left: -FADE_LENGTH, top: 0, bottom: 0, width: FADE_LENGTH },
  },
} as const;

/** Darkens the picture behind its parent, and fades out beyond one edge. */
export function ControlScrim({ fadingEdge }: { fadingEdge: keyof typeof EDGES }): ReactNode {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const { direction, position } = EDGES[fadingEdge];
  return (
    <>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: background, opacity: OPACITY }]} />
      <View style={{ position: 'absolute', ...position }}>
        <Svg width="100%" height="100%">
          <OpacityGradient
            id={gradientId}
            direction={direction}
            color={background}
            startOpacity={0}
            endOpacity={OPACITY}
          />
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </>
  );
}

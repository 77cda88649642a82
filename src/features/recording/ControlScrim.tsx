import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/theme/useTheme';

const FADE_LENGTH = 36;
/** Text keeps its contrast over a white wall. */
const OPACITY = 0.92;

const EDGES = {
  top: {
    direction: { x2: 0, y2: 1 },
    position: { top: -FADE_LENGTH, left: 0, right: 0, height: FADE_LENGTH },
  },
  left: {
    direction: { x2: 1, y2: 0 },
    position: { left: -FADE_LENGTH, top: 0, bottom: 0, width: FADE_LENGTH },
  },
};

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
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} {...direction}>
              <Stop offset={0} stopColor={background} stopOpacity={0} />
              <Stop offset={1} stopColor={background} stopOpacity={OPACITY} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </>
  );
}

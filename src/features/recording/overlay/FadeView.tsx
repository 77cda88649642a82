import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

const FADE_DURATION_MS = 200;

interface FadeViewProps {
  isVisible: boolean;
  /** When false, touches pass through to the view below. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Keeps its space while hidden, so that the guide figure does not move. */
export function FadeView({ isVisible, isInteractive, style, children }: FadeViewProps): ReactNode {
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        style,
        {
          pointerEvents: isVisible && isInteractive ? 'auto' : 'none',
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: FADE_DURATION_MS,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

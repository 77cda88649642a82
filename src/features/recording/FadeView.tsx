import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

const FADE_DURATION_MS = 200;

/** Keeps its space while hidden, so that the guide figure does not move. */
export function FadeView({
  isVisible,
  style,
  ...props
}: ViewProps & { isVisible: boolean }): ReactNode {
  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[
        style,
        {
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: FADE_DURATION_MS,
        },
      ]}
      {...props}
    />
  );
}

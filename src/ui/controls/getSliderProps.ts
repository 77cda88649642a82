import type { ViewProps } from 'react-native';

/** Returns props that let a screen reader step a View's value. onStep receives 1 or -1. */
export function getSliderProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS maps role="slider" to no trait, and VoiceOver then offers no swipe up or down.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

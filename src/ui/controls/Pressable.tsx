import { useRef, useState, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export const DOUBLE_TAP_INTERVAL_MS = 400;
const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 100;

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'disabled' | 'onPress' | 'children' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void;
  isDisabled?: boolean;
  /** Accepts rapid taps, as a stepper does. Otherwise the second tap of a double tap is ignored. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...props
}: PressableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const lastPressTimeMs = useRef(-Infinity);

  function handlePress(): void {
    const timeMs = performance.now();
    if (!isRepeatable && timeMs - lastPressTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMs.current = timeMs;
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isDisabled ? 0.4 : isPressed ? 0.75 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: PRESS_DURATION_MS,
        },
      ]}
      {...props}
    />
  );
}

import { createContext, use, useState, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTapHandlers } from './doubleTap';

const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 100;

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

/** True inside a StepButton. */
export const IsStepContext = createContext(false);

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'disabled' | 'onPress' | 'children' | 'onPressIn' | 'onPressOut' | 'onTouchStart'
> {
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  onPress,
  isDisabled = false,
  style,
  ...props
}: PressableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const tapHandlers = useTapHandlers(onPress, use(IsStepContext));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      {...tapHandlers}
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

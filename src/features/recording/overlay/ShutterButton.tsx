import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Pressable } from '@/ui/controls/Pressable';
import { RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const SHUTTER_SIZE = 80;
const MORPH_DURATION_MS = 200;

const MODES = {
  record: { label: 'Record', shape: { width: 62, height: 62, borderRadius: 31 } },
  stop: { label: 'Stop', shape: { width: 32, height: 32, borderRadius: 8 } },
  saving: { label: 'Saving', shape: null },
};

interface ShutterButtonProps {
  mode: keyof typeof MODES;
  isDisabled: boolean;
  onPress(): void;
}

export function ShutterButton({ mode, isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { label, shape } = MODES[mode];
  return (
    <Pressable
      aria-label={label}
      aria-busy={!shape}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.primary }]}
    >
      {shape ? (
        <Animated.View
          style={{
            ...shape,
            backgroundColor: colors.danger,
            transitionProperty: ['width', 'height', 'borderRadius'],
            transitionDuration: isMotionReduced ? 0 : MORPH_DURATION_MS,
          }}
        />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.round,
  },
});

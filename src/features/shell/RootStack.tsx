import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '../../ui/hooks/useSettings';
import { useTheme } from '../../ui/theme/useTheme';
import { useEntitlementRefresh } from './useEntitlementRefresh';

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const { isOnboarded } = useSettings();
  const isMotionReduced = useReducedMotion();
  useEntitlementRefresh();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}

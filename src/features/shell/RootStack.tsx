import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '@/components/hooks/useSettings';
import { useTheme } from '@/ui/theme/useTheme';
import { ReportRecomputation } from './ReportRecomputation';
import { RestEndHaptic } from './RestEndHaptic';
import { RestEndNotification } from './RestEndNotification';
import { useEntitlementRefresh } from './useEntitlementRefresh';

const PUSHED_ROUTES = [
  'backup',
  'error-log',
  'camera',
  'compare/[setId]/index',
  'compare/[setId]/[referenceSetId]',
  'exercise-editor',
  'exercises/index',
  'exercises/[exerciseId]',
  'framing',
  'import',
  'import-history',
  'legal/[document]',
  'report/[setId]',
  'routine',
  'set-entry',
  'storage',
];
const SLIDE_UP_ROUTES = ['paywall', 'session'];

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  const { isOnboarded } = useSettings();
  const isMotionReduced = useReducedMotion();
  useEntitlementRefresh();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // On iOS 26 a swipe anywhere goes back, which would take drags from rulers and the figure.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          {PUSHED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {SLIDE_UP_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <ReportRecomputation />
      <RestEndHaptic />
      <RestEndNotification />
    </>
  );
}

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ExercisePickerProvider } from '@/components/exercises/useExercisePicker';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { SettingsContext } from '@/components/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';
import { ToastProvider } from '@/ui/feedback/Toast';
import { IsHapticsEnabledContext } from '@/ui/hooks/useHaptics';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { useTheme } from '@/ui/theme/useTheme';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { getSettings } from '@/useCases/settings';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { QueryProvider } from './QueryProvider';
import { RootStack } from './RootStack';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen visible until the fonts and the settings are loaded. */
function LaunchGate(): ReactNode {
  const areFontsReady = useAppFonts();
  const launch = useAppQuery(
    ['launch'],
    // A query's result cannot be undefined.
    (services) => prepareLaunch(services).then(() => true),
    { isStatic: true },
  );
  const settings = useAppQuery(['settings'], getSettings, { isEnabled: launch.isSuccess });
  const failedQuery = [launch, settings].find((query) => !query.data && query.errorUpdateCount > 0);
  const isReady = areFontsReady && (settings.data !== undefined || failedQuery !== undefined);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (failedQuery) return <DatabaseErrorScreen query={failedQuery} />;
  return (
    settings.data && (
      <SettingsContext value={settings.data}>
        <IsHapticsEnabledContext value={settings.data.isHapticsEnabled}>
          <ExercisePickerProvider>
            <RootStack />
          </ExercisePickerProvider>
        </IsHapticsEnabledContext>
      </SettingsContext>
    )
  );
}

function AppWindow({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const { display } = useServices();
  useEffect(() => display.setOrientationMode('portrait'), [display]);
  // The native window shows through during a rotation.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ToastProvider>{children}</ToastProvider>
    </GestureHandlerRootView>
  );
}

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <QueryProvider>
        <AppWindow>
          <LaunchGate />
        </AppWindow>
      </QueryProvider>
    </ThemeProvider>
  );
}

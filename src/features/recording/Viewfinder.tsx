import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useChangeSettings } from '@/components/hooks/useChangeSettings';
import { useSettings } from '@/components/hooks/useSettings';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/ServicesContext';
import { DARK_COLORS } from '@/ui/theme/colors';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { getStorageStatus } from '@/useCases/filming/storage';
import { CameraProblemScreen } from './CameraProblemScreen';
import { RecordingController } from './controller/RecordingController';
import { CameraOverlay } from './overlay/CameraOverlay';
import { RecordingExit } from './RecordingExit';
import { StorageSheet } from './StorageSheet';
import { useCameraConnection } from './useCameraConnection';
import { useFilmingDisplay } from './useFilmingDisplay';
import { useIsUnsteady } from './useIsUnsteady';

/** The Camera screen once the permission is granted. */
export function Viewfinder({ setup }: { setup: FilmingSetup }): ReactNode {
  const analysisSetup = useMemo(() => getAnalysisSetup(setup), [setup]);
  const services = useServices();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const cameraRef = useRef<CameraHandle>(null);
  const [controller] = useState(() => new RecordingController(services, setup));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const connection = useCameraConnection(controller, settings.cameraFacing);
  const { isFocused, canTrack } = connection;
  const isIdle = state.phase === 'idle';
  const problem = isIdle ? connection.failure : null;
  useFilmingDisplay(isFocused && !problem, isIdle);

  const isUnsteady = useIsUnsteady(connection.isActive && !state.hasRep);

  const storageQuery = useAppQuery(['storageStatus'], getStorageStatus);
  const storage = storageQuery.data;
  const [isWarningDismissed, setIsWarningDismissed] = useState(false);
  const hasStorageMessage =
    storage?.level === 'full' || (storage?.level === 'low' && !isWarningDismissed);

  const recordAction = useAction(async () => {
    // Space may have run out since the screen opened; the new status shows the refusal.
    const { data: currentStorage } = await storageQuery.refetch();
    if (currentStorage?.level === 'full' || !cameraRef.current) return;
    const isHandsFreeEnabled = settings.isHandsFreeEnabled && canTrack;
    await controller.start(cameraRef.current, { ...settings, isHandsFreeEnabled });
  }, 'Recording did not start. Try again.');

  function resolveProblem(): void {
    if (problem === 'noCamera') {
      changeSettings({ cameraFacing: settings.cameraFacing === 'back' ? 'front' : 'back' });
    }
    connection.reconnect();
  }

  return (
    <View style={styles.screen}>
      {/* It stays mounted behind a problem, to report when the camera is free again. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <services.camera.View
          key={connection.viewKey}
          ref={cameraRef}
          setup={analysisSetup}
          facing={settings.cameraFacing}
          isActive={connection.isActive}
          onReady={connection.handleReady}
          onFrame={connection.handleFrame}
          onFailure={connection.handleFailure}
        />
      </View>
      {problem ? (
        <CameraProblemScreen problem={problem} setup={setup} onFix={resolveProblem} />
      ) : (
        <ThemeProvider isAlwaysDark>
          {isFocused && <StatusBar style="light" />}
          <CameraOverlay
            setup={setup}
            state={state}
            canTrack={canTrack}
            isUnsteady={isUnsteady}
            isReady={connection.isReady}
            onRecord={() => void recordAction.run()}
            onStop={() => controller.stop('lifter')}
          />
          <RecordingExit controller={controller} state={state} />
          {isFocused && isIdle && hasStorageMessage && (
            <StorageSheet
              freeBytes={storage.freeBytes}
              exerciseId={setup.exerciseId}
              onWarningDismiss={() => setIsWarningDismissed(true)}
            />
          )}
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
});
